import { missingToConfirm, partyOf, type MissingPart, type PartyField } from '@tutanak/domain';
import { ownSection, shownReport, type ReportDocument } from '../sync/document.ts';

const STEPS = [
  'scene',
  'photos',
  'invite',
  'details',
  'scenario',
  'circumstances',
  'damage',
  'sketch',
  'review',
] as const;
export type Step = (typeof STEPS)[number];

const ONLY_FOR_A: Step[] = ['scene', 'invite'];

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
  const { myRole } = shownReport(document);
  return STEPS.filter((step) => myRole === 'A' || !ONLY_FOR_A.includes(step));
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
  if (step === 'review') return Boolean(partyOf(report, report.myRole)?.confirmedAt);
  const { scenario, circumstances, car } = ownSection(document);
  if (step === 'scenario') return scenario !== null || circumstances.length > 0;
  // Everyone is led to the sketch, though a report can do without it.
  if (step === 'sketch' && car === null) return false;
  return !needsMending(document, step);
}

/** Whether something in this step would keep its driver from confirming. */
export function needsMending(document: ReportDocument, step: Step): boolean {
  const report = shownReport(document);
  const lacking = missingToConfirm(report).filter(({ role }) => role === report.myRole);
  return [...lacking.map(({ part }) => STEP_FOR[part]), ...halfTypedSteps(document)].includes(step);
}

/** The first unfinished step that follows `after`. Review comes last, finished or not. */
export function nextStep(document: ReportDocument, after?: Step): Step {
  const steps = stepsOf(document);
  const following = after ? steps.slice(steps.indexOf(after) + 1) : steps;
  return following.find((step) => !isDone(document, step)) ?? 'review';
}
