import { agreedFingerprint, type Bilingual, type ReportState } from '@tutanak/domain';
import { place } from './document.ts';
import { GAP } from './form.ts';
import { confirmations } from './report/assent.ts';
import type { Source } from './report/attachments.ts';
import { renderEdition } from './report/edition.ts';
import { insurerAnswer, placeVerdictReason, referenceOf } from './report/insurer.ts';
import { lateVideoNote } from './report/notes.ts';
import { REPORT_TITLE } from './report/words.ts';

const NOT_SUBMITTED = {
  tr: 'TASLAK: sigorta şirketine gönderilmedi',
  en: 'Draft: not submitted to the insurer',
};

const STAMPS: Partial<Record<ReportState, Bilingual>> = {
  draft: NOT_SUBMITTED,
  awaiting_party_b: NOT_SUBMITTED,
  awaiting_confirm: NOT_SUBMITTED,
  withdrawn: {
    tr: 'GERİ ÇEKİLDİ: sigorta şirketine gönderilmedi',
    en: 'Withdrawn: not submitted to the insurer',
  },
  rejected: { tr: 'Sigorta şirketi tarafından REDDEDİLDİ', en: 'Rejected by the insurer' },
};

export function drawReport({
  publicUrl,
  ...source
}: Source & { publicUrl: string }): Promise<Buffer> {
  const { report } = source;
  const fingerprint = agreedFingerprint(report);
  const answer = insurerAnswer(report);

  return renderEdition(source, {
    title: REPORT_TITLE,
    stamp: STAMPS[report.state],
    reference: referenceOf(report),
    content: report,
    fingerprint,
    verifyUrl: fingerprint ? `${publicUrl}/verify/${fingerprint}` : undefined,
    notes: [lateVideoNote(report)],
    placeClosing(pdf) {
      place(pdf, confirmations(report.parties), GAP);
      if (answer) place(pdf, answer, GAP);
      placeVerdictReason(pdf, report);
    },
  });
}
