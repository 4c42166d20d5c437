import { fingerprintOf, insurerRefOf, type Report, type ReportState } from '@tutanak/domain';
import type { Services } from '../services.ts';
import { row } from './blocks.ts';
import { place } from './document.ts';
import { GAP } from './form.ts';
import { confirmations, verification } from './report/assent.ts';
import { renderEdition } from './report/edition.ts';
import { insurerAnswer, placeVerdictReason } from './report/insurer.ts';
import { lateVideoNote } from './report/notes.ts';
import { REPORT_TITLE } from './report/words.ts';
import { readStoredPdf, storePdf } from './stored-pdf.ts';
import type { Bilingual } from './text.ts';
import { verificationLink } from './verification.ts';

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

/** The report as it stands. Once submitted, it is drawn again only when the insurer answers. */
export async function reportPdf(services: Services, report: Report): Promise<Buffer> {
  const { id, outcome } = report;
  if (!('submittedAt' in outcome)) return render(services, report);

  const stored = await readStoredPdf(services, id, outcome.kind);
  if (stored) return stored;
  const pdf = await render(services, report);
  await storePdf(services, id, outcome.kind, pdf).catch((error: unknown) => {
    // A full disk must not keep a report from its insurer.
    services.log.warn({ err: error, reportId: id }, 'PDF not stored');
  });
  return pdf;
}

function render(services: Services, report: Report): Promise<Buffer> {
  const bothConfirmed = report.parties.filter(({ confirmedAt }) => confirmedAt).length === 2;
  const fingerprint = bothConfirmed ? fingerprintOf(report) : null;
  const insurerRef = insurerRefOf(report);
  const label = { tr: 'Sigorta referans no', en: 'Insurer’s reference' };
  const closing = [
    insurerAnswer(report),
    fingerprint ? verification(fingerprint, verificationLink(services, fingerprint)) : null,
  ].filter((block) => block !== null);

  return renderEdition(services, report, {
    title: REPORT_TITLE,
    stamp: STAMPS[report.state],
    reference: insurerRef ? { label, value: insurerRef } : undefined,
    content: report,
    fingerprint,
    notes: [lateVideoNote(report)],
    placeClosing(pdf) {
      place(pdf, confirmations(report.parties), GAP);
      if (closing.length > 0) place(pdf, row(closing, { gap: GAP }), GAP);
      placeVerdictReason(pdf, report);
    },
  });
}
