import { DAY, type Instant } from '../time.ts';
import type { DamageRecord, DamageSubject } from './damage-record.ts';

/** A buyer sees a handful of cars in a day. This is here to stop harvesting. */
export const DAMAGE_QUERIES_A_DAY = 50;
export const UNSAVED_QUERY_KEPT_FOR = DAY;

/** What a chassis number itself says. Whatever is not certain is null. */
export interface DecodedChassis {
  make: string | null;
  model: string | null;
  year: number | null;
}

/** The insurer's answer as of `queriedAt`. It never changes: asking again makes a new query. */
export interface DamageQuery extends DamageSubject {
  id: string;
  /** Null for a plate. */
  decoded: DecodedChassis | null;
  result: DamageRecord;
  queriedAt: Instant;
  saved: boolean;
}
