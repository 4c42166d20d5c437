import type { DamageRecord } from './damage-record.ts';

interface DamageSummary {
  eventCount: number;
  /** The sum of the reported amounts. Null when none was reported, which is not the same as zero. */
  totalKurus: number | null;
  eventsWithoutAmount: number;
  heavyDamage: boolean;
  /** No event and no replaced part. */
  noDamage: boolean;
  /** Not one policy is on record, which says more about the number than about the car. */
  neverInsured: boolean;
}

export function summariseDamage(record: DamageRecord): DamageSummary {
  const { events, replacedParts, insuranceHistory } = record;
  const amounts = events.map(({ amountKurus }) => amountKurus).filter(isReportedAmount);
  return {
    eventCount: events.length,
    totalKurus: amounts.length > 0 ? amounts.reduce((sum, amount) => sum + amount) : null,
    eventsWithoutAmount: events.length - amounts.length,
    heavyDamage: events.some(({ heavyDamage }) => heavyDamage),
    noDamage: events.length === 0 && replacedParts.length === 0,
    neverInsured: insuranceHistory.length === 0,
  };
}

/** No repair is free, so a zero stands for an amount that was never entered. */
export function isReportedAmount(amountKurus: number | null): amountKurus is number {
  return amountKurus !== null && amountKurus > 0;
}
