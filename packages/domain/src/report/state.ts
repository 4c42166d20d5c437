import type { Instant } from '../time.ts';
import { hasCertificate } from './media.ts';
import { missingDetails } from './party-fields.ts';
import type { Report } from './report.ts';

export const REPORT_STATES = [
  'draft',
  'awaiting_party_b',
  'awaiting_confirm',
  'submitting',
  'submitted',
  'accepted',
  'rejected',
  'withdrawn',
] as const;
export type ReportState = (typeof REPORT_STATES)[number];

export interface TimelineEntry {
  state: ReportState;
  at: Instant;
}

/** The only place where a report's state is decided. */
export function deriveState({
  outcome,
  parties,
  media,
}: Pick<Report, 'outcome' | 'parties' | 'media'>): ReportState {
  if (outcome.kind === 'decided') return outcome.verdict.status;
  if (outcome.kind !== 'open') return outcome.kind;

  if (parties.length < 2) {
    const hasDetails = parties.every(
      ({ role, section }) => missingDetails(section, hasCertificate(media, role)).length === 0,
    );
    return hasDetails ? 'awaiting_party_b' : 'draft';
  }
  const bothTold = parties.every(
    ({ verified, section }) => verified && section.circumstances.length > 0,
  );
  return bothTold ? 'awaiting_confirm' : 'awaiting_party_b';
}

/** The path that led to `state`. A report that falls back drops the states it has left. */
export function timelineUpTo(
  timeline: TimelineEntry[],
  state: ReportState,
  at: Instant,
): TimelineEntry[] {
  const rank = REPORT_STATES.indexOf(state);
  const earlier = timeline.filter((entry) => REPORT_STATES.indexOf(entry.state) < rank);
  return [...earlier, timeline.find((entry) => entry.state === state) ?? { state, at }];
}
