import type { Bilingual, Report, ReportContent } from '@tutanak/domain';
import { printable } from '../fonts.ts';

// What a reader must know before the form itself. Each gives no note when it does not apply.

export function correctionNote({ origin }: Report): Bilingual | null {
  if (origin?.kind !== 'correction') return null;
  return {
    tr: `Bu tutanak, daha önce gönderilen ${origin.reportId} numaralı tutanağı düzeltir.`,
    en: `This report corrects an earlier report, number ${origin.reportId}.`,
  };
}

export function withdrawalNote({ outcome }: Report): Bilingual | null {
  if (outcome.kind !== 'withdrawn') return null;
  return {
    tr: `Tutanak, sürücü ${outcome.by} tarafından geri çekilmiştir.`,
    en: `Driver ${outcome.by} has withdrawn the report.`,
  };
}

export function lateVideoNote({ media, parties }: Report): Bilingual | null {
  const arrivedAt = media.find(({ kind }) => kind === 'video')?.uploadedAt;
  if (!arrivedAt) return null;
  const roles = parties
    .filter(({ confirmedAt }) => confirmedAt !== null && confirmedAt < arrivedAt)
    .map(({ role }) => role);
  if (roles.length === 0) return null;
  return {
    tr: `Video, sürücü ${roles.join(' ve ')} tutanağı onayladıktan sonra ulaşmıştır.`,
    en: `The video arrived after confirmation by driver ${roles.join(' and driver ')}.`,
  };
}

export function codePointNote(content: ReportContent): Bilingual | null {
  if (!printable(JSON.stringify(content)).includes('[U+')) return null;
  return {
    tr: 'Bu belgenin yazı tipinde bulunmayan karakterler Unicode kodlarıyla, [U+…] biçiminde yazılmıştır.',
    en: 'Characters that this document’s font lacks are written as their Unicode code points: [U+…].',
  };
}
