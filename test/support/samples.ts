import {
  BLANK_SECTION,
  instantAfter,
  MINUTE,
  scenarioDraft,
  type PartySection,
  type Scene,
} from '@tutanak/domain';

export function sampleScene(): Scene {
  return {
    occurredAt: instantAfter(new Date(), -10 * MINUTE),
    coordinates: { lat: 40.97712, lng: 29.05231 },
    addressText: 'Bağdat Caddesi, Caddebostan, Kadıköy, İstanbul',
    layout: 'straight',
  };
}

/** Complete sections for a rear-end collision, in which B ran into A. */
export const SECTION_A: PartySection = {
  ...BLANK_SECTION,
  licenceNo: '104512',
  licenceClass: 'B',
  licenceDate: '2015-05-12',
  plate: '34DNM101',
  make: 'Fiat',
  model: 'Egea',
  insurerCode: '007',
  insurerName: 'Anadolu Sigorta',
  policyNo: '700100101',
  ...scenarioDraft({ id: 'rear_end', car: 'second', mirrored: false }, 'tr'),
  statement: 'Kırmızı ışıkta bekliyordum.',
};

export const SECTION_B: PartySection = {
  ...SECTION_A,
  licenceNo: '208833',
  licenceDate: '2019-09-03',
  plate: '06ORN202',
  make: 'Renault',
  model: 'Clio',
  insurerCode: '045',
  insurerName: 'Allianz Sigorta',
  policyNo: '450200201',
  ...scenarioDraft({ id: 'rear_end', car: 'first', mirrored: false }, 'tr'),
  statement: 'Öndeki araç durduğunda fren yaptım.',
};
