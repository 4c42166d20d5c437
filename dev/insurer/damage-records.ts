import type { DamageRecord, DamageSubject, Day } from '@tutanak/domain';

export function sampleDamageRecord(_subject: DamageSubject, _today: Day): DamageRecord {
  return { events: [], replacedParts: [], insuranceHistory: [] };
}
