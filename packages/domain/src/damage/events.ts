import type { DamageEvent } from './damage-record.ts';
import { plainWords } from './plain-words.ts';

const EVENT_KINDS = ['collision', 'rollover', 'glass', 'fire', 'theft', 'flood', 'hail'] as const;
type EventKind = (typeof EVENT_KINDS)[number];

/** A pattern that is open at its end also takes Turkish suffixes, as in "çarpması". */
const NAMES: Record<EventKind, RegExp> = {
  collision: /\b(collision|crash|carpma|carpisma|carpilma)/,
  rollover: /\b(roll ?over|devrilme|takla)/,
  glass: /\b(glass|cami?\b|camkirilma)/,
  fire: /\b(fire\b|yangin|yanma)/,
  theft: /\b(theft|hirsizli|calinma)/,
  flood: /\b(flood|sel\b|seylap|su ?baskini)/,
  hail: /\b(hail|dolu\b)/,
};

const NEGATION = /\b(no|non|not|without|other than|disi|disinda|haric|harici|olmadan)\b/;

/** Null for a type that names no kind, several kinds, or what the event was not. */
export function eventKind(type: string): EventKind | null {
  const words = plainWords(type);
  const [kind = null, another] = EVENT_KINDS.filter((each) => NAMES[each].test(words));
  return another || NEGATION.test(words) ? null : kind;
}

export function eventsByDate(events: DamageEvent[]): DamageEvent[] {
  return [...events].sort((one, other) => other.date.localeCompare(one.date));
}
