import {
  hasConfirmed,
  missingToConfirm,
  type MissingPart,
  type PartyField,
  type Role,
} from '@tutanak/domain';
import { isLent, ownerRole, type ReportDocument } from './document.ts';
import { ownSection, shownReport } from './shown-report.ts';

const STEPS = [
  'scene',
  'photos',
  'invite',
  'identity',
  'details',
  'scenario',
  'circumstances',
  'damage',
  'sketch',
  'review',
] as const;
export type Step = (typeof STEPS)[number];

/** A guest is driver B on driver A's phone. */
const NOT_FOR: Record<Role | 'guest', Step[]> = {
  A: ['identity'],
  B: ['scene', 'invite', 'identity'],
  guest: ['scene', 'invite', 'photos'],
};

/** Where each thing that a report can lack is mended. */
export const STEP_FOR: Record<MissingPart, Step> = {
  place: 'scene',
  second_driver: 'invite',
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
  return STEPS.filter((step) => !NOT_FOR[writer].includes(step));
}

/** The steps that hold text which does not parse. */
export function halfTypedSteps({ halfTyped }: ReportDocument): ('details' | 'circumstances')[] {
  return Object.keys(halfTyped).map((field) =>
    CIRCUMSTANCE_FIELDS.includes(field) ? 'circumstances' : 'details',
  );
}

export function isDone(document: ReportDocument, step: Step): boolean {
  const report = shownReport(document);
  if (step === 'photos') return report.media.length > 0;
  if (step === 'invite') return report.parties.length === 2;
  if (step === 'review') return hasConfirmed(report, report.holderRole);
  const { scenario, circumstances, car } = ownSection(document);
  if (step === 'scenario') return scenario !== null || circumstances.length > 0;
  // Everyone is led to the sketch, though a report can do without it.
  if (step === 'sketch' && car === null) return false;
  return !needsMending(document, step);
}

/** Whether something in this step would keep its driver from confirming. */
export function needsMending(document: ReportDocument, step: Step): boolean {
  if (step === 'identity') {
    const guest = document.handover?.guest;
    return !guest?.fullName || !guest.maskedId || !guest.section.phone;
  }
  const report = shownReport(document);
  const missing = missingToConfirm(report).filter(({ role }) => role === report.holderRole);
  return [...missing.map(({ part }) => STEP_FOR[part]), ...halfTypedSteps(document)].includes(step);
}

/** The first unfinished step that follows `after`. Review comes last, finished or not. */
export function nextStep(document: ReportDocument, after?: Step): Step {
  const steps = stepsOf(document);
  const following = after ? steps.slice(steps.indexOf(after) + 1) : steps;
  return following.find((step) => !isDone(document, step)) ?? 'review';
}

/** A driver who skipped the photos and went on to tell what happened is not sent back to them. */
export function stepToResume(document: ReportDocument): Step {
  const step = nextStep(document);
  return step === 'photos' && isDone(document, 'scenario') ? nextStep(document, step) : step;
}
