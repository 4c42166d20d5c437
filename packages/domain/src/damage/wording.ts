import type { InOneLanguage } from '../wording.ts';

/** Shared by the result screen and its PDF, so that buyer and seller read the same words. */
export const DAMAGE_WORDING = {
  title: { tr: 'Araç hasar geçmişi', en: 'Vehicle damage history' },
  plate: { tr: 'Plaka', en: 'Plate' },
  chassis: { tr: 'Şasi numarası', en: 'Chassis number' },
  queriedAt: { tr: 'Sorgu zamanı', en: 'Queried' },
  heavyDamage: { tr: 'Ağır hasar kaydı var', en: 'Heavy damage on record' },
  heavyDamageHint: {
    tr: 'Araç, sigorta kayıtlarında ağır hasarlı görünüyor. Almadan önce ekspertiz yaptırın.',
    en: 'An insurer classed this vehicle as heavily damaged. Have it inspected before you buy.',
  },
  noDamage: { tr: 'Hasar kaydı bulunamadı', en: 'No damage records found' },
  noDamageHint: {
    tr: 'Sigortaya bildirilmeden yaptırılan onarımlar kayıtlarda görünmez.',
    en: 'Repairs that nobody claimed for leave no record.',
  },
  neverInsured: { tr: 'Sigorta kaydı bulunamadı', en: 'No insurance on record' },
  neverInsuredHint: {
    tr: 'Bu numarayla hiç poliçe görünmüyor. Numarayı kontrol edin; plaka değiştiyse şasi numarasıyla sorgulayın.',
    en: 'No policy is known under this number. Check it; if the plate has changed, query by chassis number.',
  },
  eventCount: { tr: 'Hasar kaydı', en: 'Damage records' },
  total: { tr: 'Bilinen hasar tutarı', en: 'Known total' },
  eventsWithoutAmount: {
    tr: 'Tutarı bildirilmeyen kayıt (toplama dahil değil)',
    en: 'With no amount (not in the total)',
  },
  partCount: { tr: 'Değişen parça', en: 'Parts replaced' },
  gapCount: { tr: 'Kaskosuz dönem', en: 'Gaps in comprehensive cover' },
  events: { tr: 'Hasarlar', en: 'Damage events' },
  noAmount: { tr: 'Tutar bildirilmemiş', en: 'Amount not reported' },
  heavyEvent: { tr: 'Ağır hasar', en: 'Heavy damage' },
  untypedEvent: { tr: 'Hasar', en: 'Damage' },
  parts: { tr: 'Değişen parçalar', en: 'Replaced parts' },
  noParts: { tr: 'Kayıtlarda değişen parça yok.', en: 'No replaced parts are on record.' },
  otherParts: { tr: 'Diğer parçalar', en: 'Other parts' },
  cover: { tr: 'Sigorta geçmişi', en: 'Insurance history' },
  gap: { tr: 'Kasko yok', en: 'No comprehensive cover' },
  gapHint: {
    tr: 'Kaskosuz dönemlerde oluşan hasarlar kayda geçmemiş olabilir.',
    en: 'Damage in a period without comprehensive cover may have gone unrecorded.',
  },
  insurerCode: { tr: 'Şirket kodu', en: 'Insurer code' },
  source: {
    tr: 'Sigorta kayıtlarını sorgu zamanındaki haliyle gösterir. Resmî belge değildir.',
    en: 'Shows the insurance records as they stood when queried. Not an official document.',
  },
  side: {
    front: { tr: 'ÖN', en: 'FRONT' },
    rear: { tr: 'ARKA', en: 'REAR' },
    left: { tr: 'SOL', en: 'LEFT' },
    right: { tr: 'SAĞ', en: 'RIGHT' },
  },
  chartKey: {
    covered: { tr: 'Kasko var', en: 'Comprehensive' },
    gap: { tr: 'Kasko yok', en: 'Gap' },
    event: { tr: 'Hasar', en: 'Damage' },
  },
  branch: {
    traffic: { tr: 'Trafik', en: 'Traffic' },
    comprehensive: { tr: 'Kasko', en: 'Comprehensive' },
    home: { tr: 'Konut', en: 'Home' },
    health: { tr: 'Sağlık', en: 'Health' },
    other: { tr: 'Diğer', en: 'Other' },
  },
  eventKind: {
    collision: { tr: 'Çarpma, çarpışma', en: 'Collision' },
    rollover: { tr: 'Devrilme', en: 'Rollover' },
    glass: { tr: 'Cam kırılması', en: 'Glass breakage' },
    fire: { tr: 'Yangın', en: 'Fire' },
    theft: { tr: 'Hırsızlık', en: 'Theft' },
    flood: { tr: 'Sel, su baskını', en: 'Flood' },
    hail: { tr: 'Dolu', en: 'Hail' },
  },
  panel: {
    front_bumper: { tr: 'Ön tampon', en: 'Front bumper' },
    bonnet: { tr: 'Motor kaputu', en: 'Bonnet' },
    front_left_wing: { tr: 'Sol ön çamurluk', en: 'Left front wing' },
    front_right_wing: { tr: 'Sağ ön çamurluk', en: 'Right front wing' },
    front_left_door: { tr: 'Sol ön kapı', en: 'Left front door' },
    front_right_door: { tr: 'Sağ ön kapı', en: 'Right front door' },
    roof: { tr: 'Tavan', en: 'Roof' },
    rear_left_door: { tr: 'Sol arka kapı', en: 'Left rear door' },
    rear_right_door: { tr: 'Sağ arka kapı', en: 'Right rear door' },
    rear_left_wing: { tr: 'Sol arka çamurluk', en: 'Left rear wing' },
    rear_right_wing: { tr: 'Sağ arka çamurluk', en: 'Right rear wing' },
    boot_lid: { tr: 'Bagaj kapağı', en: 'Boot lid' },
    rear_bumper: { tr: 'Arka tampon', en: 'Rear bumper' },
  },
};

export type DamageWords = InOneLanguage<typeof DAMAGE_WORDING>;
