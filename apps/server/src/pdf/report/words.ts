import type { Bilingual, Role } from '@tutanak/domain';

export function driverName(role: Role): Bilingual {
  return { tr: `Sürücü ${role}`, en: `Driver ${role}` };
}

export const REPORT_TITLE = {
  tr: 'Maddi Hasarlı Kaza Tutanağı',
  en: 'Report of a damage-only traffic accident',
};

/** The paper form's boxes, with its numbers. */
export const BOXES = {
  time: { tr: '1  Tarih ve saat', en: 'Date and time' },
  place: { tr: '2  Kaza yeri', en: 'Place' },
  witnesses: { tr: '3  Görgü tanıkları', en: 'Witnesses' },
  driver: { tr: '4  Sürücü', en: 'Driver' },
  vehicle: { tr: '5  Araç', en: 'Vehicle' },
  policy: { tr: '6  Trafik sigortası', en: 'Policy' },
  circumstances: { tr: '7  Kazanın oluşu', en: 'Circumstances' },
  greenCard: { tr: '8  Yeşil Kart', en: 'Green Card' },
  impact: { tr: '9  Hasar', en: 'Damage' },
  sketch: { tr: '10  Kaza krokisi', en: 'Sketch' },
  statements: { tr: '11  Sürücü beyanları', en: 'Statements' },
  confirmations: { tr: '12  Onaylar', en: 'Confirmations' },
  signatures: { tr: '12  İmzalar', en: 'Signatures' },
} satisfies Record<string, Bilingual>;
