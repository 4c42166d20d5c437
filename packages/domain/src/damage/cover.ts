import { addDays, dayInIstanbul, type Day } from '../time.ts';
import type { DamageQuery } from './damage-query.ts';
import type { CoverPeriod } from './damage-record.ts';

/** Both days are included. */
export interface DayRange {
  from: Day;
  to: Day;
}

export type CoverEntry = ({ kind: 'policy' } & CoverPeriod) | ({ kind: 'gap' } & DayRange);

export type AnsweredQuery = Pick<DamageQuery, 'result' | 'queriedAt'>;

/** From the first day that the record mentions to the day of the query. */
export function recordedRange({ result, queriedAt }: AnsweredQuery): DayRange {
  const to = dayInIstanbul(queriedAt);
  const days = [
    ...result.insuranceHistory.map(({ from }) => from),
    ...result.events.map(({ date }) => date),
  ];
  return { from: days.reduce((first, day) => (day < first ? day : first), to), to };
}

/**
 * When the car had no comprehensive cover, oldest first. Traffic insurance pays only for the other
 * car, so damage that the owner caused in these periods left no record.
 */
export function coverGaps(query: AnsweredQuery): DayRange[] {
  const recorded = recordedRange(query);
  const policies = query.result.insuranceHistory
    .filter(({ branch, from }) => branch === 'comprehensive' && from <= recorded.to)
    .sort((one, other) => one.from.localeCompare(other.from));

  const gaps: DayRange[] = [];
  let uncoveredFrom = recorded.from;
  for (const { from, to } of policies) {
    if (from > uncoveredFrom) gaps.push({ from: uncoveredFrom, to: addDays(from, -1) });
    if (to >= uncoveredFrom) uncoveredFrom = addDays(to, 1);
  }
  if (uncoveredFrom <= recorded.to) gaps.push({ from: uncoveredFrom, to: recorded.to });
  return gaps;
}

/** The policies and the gaps between them, newest first. */
export function coverTimeline(query: AnsweredQuery): CoverEntry[] {
  const entries: CoverEntry[] = [
    ...coverGaps(query).map((gap) => ({ kind: 'gap' as const, ...gap })),
    ...query.result.insuranceHistory.map((policy) => ({ kind: 'policy' as const, ...policy })),
  ];
  return entries.sort((one, other) => other.from.localeCompare(one.from));
}
