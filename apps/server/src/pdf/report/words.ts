import type { Bilingual, Role } from '@tutanak/domain';

export function driverName(role: Role): Bilingual {
  return { tr: `Sürücü ${role}`, en: `Driver ${role}` };
}

export const REPORT_TITLE = {
  tr: 'Maddi Hasarlı Kaza Tutanağı',
  en: 'Report of a damage-only traffic accident',
};

export const ON_ITS_WAY = {
  tr: 'Bu dosya sürücünün telefonundan henüz yüklenmedi.',
  en: 'This file is still on its way from the driver’s phone.',
};

/** What a photo is called, both above it and beside its hash. */
export function photoName(index: number): Bilingual {
  return { tr: `Fotoğraf ${index + 1}`, en: `Photo ${index + 1}` };
}
