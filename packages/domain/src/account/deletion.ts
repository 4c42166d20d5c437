import { DAY, dayInIstanbul, instantAfter, type Day, type Instant } from '../time.ts';

/** The law allows 30 days. The rest of them are for backups to roll over. */
export const DAYS_UNTIL_ERASURE = 14;

export function erasureDay(deletionRequestedAt: Instant): Day {
  return dayInIstanbul(instantAfter(deletionRequestedAt, DAYS_UNTIL_ERASURE * DAY));
}
