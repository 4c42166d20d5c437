import {
  hasCertificate,
  hasConfirmed,
  missingToConfirm,
  partyOf,
  requiredDetails,
  summarise,
  type MissingPart,
  type PartyField,
  type Role,
} from '@tutanak/domain';
import {
  guestOf,
  halfTypedOf,
  isLent,
  isSignedOutDraft,
  ownerRole,
  type ReportDocument,
} from './document.ts';
import { ownSection, shownReport } from './shown-report.ts';

const STEPS = [
  'scene',
  'photos',
  'other-driver',
  'identity',
  'details',
  'scenario',
  'circumstances',
  'damage',
  'sketch',
  'review',
  'own-record',
] as const;
export type Step = (typeof STEPS)[number];

/** A guest is driver B on driver A's phone. */
const NOT_FOR: Record<Role | 'guest', Step[]> = {
  A: [],
  B: ['scene', 'other-driver'],
  guest: ['scene', 'other-driver', 'photos'],
};

/** Where each thing that a report can lack is mended. */
export const STEP_FOR: Record<MissingPart, Step> = {
  place: 'scene',
  second_driver: 'other-driver',
  details: 'details',
  circumstances: 'circumstances',
  damage: 'damage',
  sketch: 'sketch',
  photo: 'photos',
  video: 'photos',
  confirmation: 'review',
};

const CIRCUMSTANCE_FIELDS: string[] = [
  'statement',
  'speedKmh',
  'brakeMarkMetres',
] satisfies PartyField[];

export function stepsOf(document: ReportDocument): Step[] {
  const writer = isLent(document) ? 'guest' : ownerRole(document);
  const steps: Step[] = isOwnRecord(document)
    ? ['scene', 'photos', 'identity', 'own-record']
    : STEPS.filter((step) => step !== 'own-record');
  return steps.filter((step) =>
    step === 'identity' ? typesIdentity(document) : !NOT_FOR[writer].includes(step),
  );
}

export function isOwnRecord(document: ReportDocument): boolean {
  return summarise(shownReport(document)).isOwnRecord;
}

/** Of whoever is holding the phone. A record of one's own can do without any. */
export function requiredFields(document: ReportDocument): PartyField[] {
  if (isOwnRecord(document)) return [];
  const { media, holderRole } = shownReport(document);
  return ['phone', ...requiredDetails(ownSection(document), hasCertificate(media, holderRole))];
}

/** The steps that hold text which does not parse. */
export function mistypedSteps(document: ReportDocument): ('details' | 'circumstances')[] {
  const fields = Object.keys(halfTypedOf(document)).filter(
    (field) => field !== 'fullName' && field !== 'otherPlate',
  );
  return fields.map((field) => (CIRCUMSTANCE_FIELDS.includes(field) ? 'circumstances' : 'details'));
}

/** How many of the steps up to this one, and of them all, a driver usually stops at. */
export function positionOf(
  document: ReportDocument,
  step: Step,
): { number: number; total: number } {
  // A scenario fills in these three, so they count as parts of it.
  const stops = stepsOf(document).filter(
    (each) => !['circumstances', 'damage', 'sketch'].includes(each),
  );
  return {
    number: stops.filter((each) => STEPS.indexOf(each) <= STEPS.indexOf(step)).length,
    total: stops.length,
  };
}

function typesIdentity(document: ReportDocument): boolean {
  return isLent(document) ? guestOf(document)?.idKind !== 'account' : isSignedOutDraft(document);
}

export function isDone(document: ReportDocument, step: Step): boolean {
  const report = shownReport(document);
  if (step === 'photos') return report.media.length > 0;
  if (step === 'other-driver')
    return guestOf(document) !== null || partyOf(report, 'B')?.verified === true;
  if (step === 'own-record') return false;
  if (step === 'review') return hasConfirmed(report, report.holderRole);
  const { scenario, circumstances, car } = ownSection(document);
  if (step === 'scenario') return scenario !== null || circumstances.length > 0;
  // Everyone is led to the sketch, though a report can do without it.
  if (step === 'sketch' && car === null) return false;
  return !needsMending(document, step);
}

/** Whether something in this step would keep its driver from confirming. */
export function needsMending(document: ReportDocument, step: Step): boolean {
  const report = shownReport(document);
  if (step === 'identity') {
    const holder = partyOf(report, report.holderRole);
    return !holder?.fullName || !holder.maskedId;
  }
  const missing = missingToConfirm(report).filter(
    ({ role, part }) => role === report.holderRole && (part === 'place' || !isOwnRecord(document)),
  );
  return [...missing.map(({ part }) => STEP_FOR[part]), ...mistypedSteps(document)].includes(step);
}

/** The first unfinished step that follows `after`. Review comes last, finished or not. */
export function nextStep(document: ReportDocument, after?: Step): Step {
  const following = stepsOf(document).filter(
    (step) => !after || STEPS.indexOf(step) > STEPS.indexOf(after),
  );
  return following.find((step) => !isDone(document, step)) ?? 'review';
}

/** A driver who went on past the photos, or without waiting for the other, finishes their own part first. */
export function stepToResume(document: ReportDocument): Step {
  if (!isDone(document, 'scene') && ownerRole(document) === 'A') return 'scene';
  const hasGoneOn =
    isOwnRecord(document) || ownerRole(document) === 'B' || isDone(document, 'scenario');
  const step = nextStep(document, hasGoneOn ? 'other-driver' : undefined);
  return step === 'review' && !isDone(document, 'other-driver') ? 'other-driver' : step;
}
