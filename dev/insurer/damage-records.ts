import {
  addDays,
  type Branch,
  type CoverPeriod,
  type DamageEvent,
  type DamageRecord,
  type DamageSubject,
  type Day,
} from '@tutanak/domain';

/** The cars that the stand-in knows, by either number. Of any other it has no record at all. */
export const USED_CARS = {
  repaired: { plate: '34ABC12', chassis: 'WVWZZZAUZKW012012' },
  clean: { plate: '06TMZ06', chassis: 'NM435600006B06006' },
  wrecked: { plate: '35AGR35', chassis: 'VF1RFB00X63035035' },
  justInsured: { plate: '16YNI01', chassis: 'VR7BFZKXCTE016001' },
};

/** Dates count back from today, so that every car is still insured on any day. */
export function sampleDamageRecord(subject: DamageSubject, today: Day): DamageRecord {
  function event(daysAgo: number, type: string, amountKurus: number | null): DamageEvent {
    return { date: addDays(today, -daysAgo), type, amountKurus, heavyDamage: false };
  }

  /** Yearly policies, back to back. */
  function cover(
    branch: Branch,
    insurerCode: string,
    daysAgo: number,
    years: number,
  ): CoverPeriod[] {
    return Array.from({ length: years }, (_, year) => {
      const from = addDays(today, year * 365 - daysAgo);
      return { branch, insurerCode, from, to: addDays(from, 365) };
    });
  }

  switch (subject.inputValue) {
    case USED_CARS.repaired[subject.inputType]:
      return {
        vehicle: { make: 'Volkswagen', model: 'Golf', year: 2019 },
        events: [
          event(1367, 'collision', 1_850_000),
          event(150, 'ERP-Carpma', 4_275_050),
          event(1020, 'glass', null),
        ],
        replacedParts: [
          'front bumper',
          'SOL ÖN ÇAMURLUK',
          'Motor kaputu (orjinal)',
          'Sol far',
          'SOL FAR',
          'Arka tampon kapağı',
        ],
        insuranceHistory: [
          ...cover('traffic', '007', 1600, 5),
          ...cover('comprehensive', '007', 1600, 2),
          ...cover('comprehensive', '040', 300, 1),
        ],
      };
    case USED_CARS.clean[subject.inputType]:
      return {
        vehicle: { make: 'Fiat', model: 'Egea' },
        events: [],
        replacedParts: [],
        insuranceHistory: [
          ...cover('traffic', '045', 600, 2),
          ...cover('comprehensive', '045', 600, 2),
        ],
      };
    case USED_CARS.wrecked[subject.inputType]:
      return {
        vehicle: { chassisNo: USED_CARS.wrecked.chassis },
        events: [
          { ...event(640, 'Devrilme', 61_200_000), heavyDamage: true },
          event(930, 'Dolu', 3_400_000),
        ],
        replacedParts: [
          'Tavan sacı',
          'Sağ ön kapı',
          'Sağ arka kapı',
          'right quarter panel',
          'Bagaj kapağı',
          'ARKA TAMPON',
          'Ön cam',
          'Sürücü hava yastığı',
        ],
        insuranceHistory: [
          ...cover('traffic', '061', 1250, 4),
          ...cover('comprehensive', '054', 1250, 2),
        ],
      };
    case USED_CARS.justInsured[subject.inputType]:
      return { events: [], replacedParts: [], insuranceHistory: cover('traffic', '040', 0, 1) };
    default:
      return { events: [], replacedParts: [], insuranceHistory: [] };
  }
}
