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
  other_driver_gone: {
    title: { tr: 'Diğer sürücü tutanaktan ayrıldı', en: 'The other driver has left the report' },
    body: {
      tr: 'Beyanınız ve fotoğraflarınız duruyor. Devam etmek için açın.',
      en: 'Your account and photos are kept. Open the report to go on.',
    },
  },
  signed_on_other_phone: {
    title: { tr: 'Adınıza bir tutanak imzalandı', en: 'A report was signed in your name' },
    body: {
      tr: 'Diğer sürücünün telefonunda imzalandı. Açıp kontrol edin.',
      en: 'It was signed on the other driver’s phone. Open it to check.',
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
