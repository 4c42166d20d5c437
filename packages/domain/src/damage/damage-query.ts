import { DAY, type Instant } from '../time.ts';
import type { DamageRecord, DamageSubject } from './damage-record.ts';

/** A buyer sees a handful of cars in a day. This is here to stop harvesting. */
export const DAMAGE_QUERIES_A_DAY = 50;
export const UNSAVED_QUERY_KEPT_FOR = DAY;
export const MAX_QUERY_NOTE_LENGTH = 200;

/** What a chassis number itself says. Whatever is not certain is null. */
export interface DecodedChassis {
  make: string | null;
  model: string | null;
  year: number | null;
}

/** The insurer's answer as of `queriedAt`. It never changes: asking again makes a new query. */
export interface DamageQuery extends DamageSubject {
  id: string;
  /** The vehicle, as the insurer or else its chassis number names it. Null if neither does. */
  decoded: DecodedChassis | null;
  result: DamageRecord;
  queriedAt: Instant;
  saved: boolean;
  /** The buyer's own words. No PDF holds them. */
  note: string;
  /** Comes with an unsaved query, which can be saved from it after the server has erased its own. */
  sealedCopy?: string;
}
