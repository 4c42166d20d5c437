import type { Bilingual } from '@tutanak/domain';
import type { PushEvent } from '../db/schema/notice-events.ts';

/** A push passes through Expo and Apple or Google, and shows on a locked phone. So it names nobody. */
export const PUSH_WORDING: Record<PushEvent, { title: Bilingual; body: Bilingual }> = {
  confirmation_needed: {
    title: { tr: 'Onayınız bekleniyor', en: 'Your confirmation is needed' },
    body: {
      tr: 'Diğer sürücü tutanağı onayladı. Okuyup siz de onaylayın.',
      en: 'The other driver has confirmed the report. Read it and confirm.',
    },
  },
  submission_overdue: {
    title: { tr: 'Tutanak henüz iletilemedi', en: 'Your report has not been delivered yet' },
    body: {
      tr: 'Denemeye devam ediyoruz. PDF’i sigorta şirketinize kendiniz de verebilirsiniz.',
      en: 'We keep trying. You can also hand the PDF to your insurer yourself.',
    },
  },
  verdict: {
    title: { tr: 'Sigorta şirketi yanıt verdi', en: 'The insurer has answered' },
    body: { tr: 'Sonucu görmek için tutanağı açın.', en: 'Open the report to see the answer.' },
  },
};
