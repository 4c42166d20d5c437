import type { DamageEvent } from './damage-record.ts';
import { plainLetters } from './plain-letters.ts';

const EVENT_KINDS = ['collision', 'rollover', 'glass', 'fire', 'theft', 'flood', 'hail'] as const;
type EventKind = (typeof EVENT_KINDS)[number];

const NAMES: Record<EventKind, string[]> = {
  collision: ['collision', 'crash', 'carpma', 'carpisma', 'carpmacarpisma'],
  rollover: ['rollover', 'devrilme'],
  glass: ['glass', 'glassbreakage', 'cam', 'camkirilmasi'],
  fire: ['fire', 'yangin', 'yanma'],
  theft: ['theft', 'hirsizlik', 'calinma'],
  flood: ['flood', 'sel', 'subaskini', 'selsubaskini'],
  hail: ['hail', 'dolu'],
};

/** Null for a type that we have no word for. */
export function eventKind(type: string): EventKind | null {
  return EVENT_KINDS.find((kind) => NAMES[kind].includes(plainLetters(type))) ?? null;
}

export function eventsByDate(events: DamageEvent[]): DamageEvent[] {
  return [...events].sort((one, other) => other.date.localeCompare(one.date));
}
