import { agreedFingerprint, formatFingerprint, formatInstant, sentSigning } from '@tutanak/domain';
import { eq } from 'drizzle-orm';
import { agreements } from '../db/schema/reports.ts';
import type { Page } from '../http/page.ts';
import { loadReport } from '../report-store/load.ts';
import type { Services } from '../services.ts';

export const NO_AGREEMENT_PAGE: Page = {
  title: { tr: 'Onay kaydı bulunamadı', en: 'No confirmation found' },
  paragraphs: [
    {
      tr: 'Bu parmak izini iki sürücünün onayladığına dair bir kayıt yok. Adresi kontrol edin veya QR kodu yeniden okutun.',
      en: 'There is no record that two drivers confirmed this fingerprint. Check the address, or scan the QR code again.',
    },
  ],
};

const CHANGED_PAGE: Page = {
  title: { tr: 'Bu belge artık geçerli değil', en: 'This document no longer stands' },
  paragraphs: [
    {
      tr: 'Tutanak, bu belge alındıktan sonra değiştirildi. Güncel PDF’i isteyin.',
      en: 'The report was changed after this document was made. Ask for the current PDF.',
    },
  ],
};

const WITHDRAWN_PAGE: Page = {
  title: { tr: 'Bu tutanak geri çekildi', en: 'This report was withdrawn' },
  paragraphs: [{ tr: 'Sigorta şirketine gönderilmedi.', en: 'It was not sent to the insurer.' }],
};

/** Anyone who has seen the PDF can open it, so it says nothing of the drivers or the accident. */
export function agreementPage(services: Services, fingerprint: string): Page | null {
  const agreement = services.db
    .select()
    .from(agreements)
    .where(eq(agreements.fingerprint, fingerprint))
    .get();
  if (!agreement) return null;
  const report = loadReport(services, agreement.reportId);
  if (report.state === 'withdrawn') return WITHDRAWN_PAGE;
  if (agreedFingerprint(report) !== fingerprint) return CHANGED_PAGE;

  const time = formatInstant(agreement.agreedAt);
  if (sentSigning(report)) {
    return {
      title: { tr: `Tek telefonda imzalandı: ${time}`, en: 'Signed on one phone' },
      code: formatFingerprint(fingerprint),
      paragraphs: [
        {
          tr: 'Sürücü B’nin kimliği doğrulanmamıştır.',
          en: 'Driver B’s identity was not verified.',
        },
      ],
    };
  }
  return {
    title: { tr: `İki sürücü de onayladı: ${time}`, en: 'Confirmed by both drivers' },
    code: formatFingerprint(fingerprint),
    paragraphs: [
      {
        tr: `Bu parmak izi iki sürücü tarafından onaylanmıştır. Onay zamanı: ${time} (Türkiye saati).`,
        en: `This fingerprint was confirmed by both drivers on ${time} (Türkiye time).`,
      },
    ],
  };
}
