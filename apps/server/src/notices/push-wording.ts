import type { Language } from '@tutanak/domain';
import type { PushEvent } from './events.ts';

/** A push passes through Expo and Apple or Google, and shows on a locked phone. So it names nobody. */
export const PUSH_WORDING: Record<Language, Record<PushEvent, { title: string; body: string }>> = {
  tr: {
    confirmation_needed: {
      title: 'Onayınız bekleniyor',
      body: 'Diğer sürücü tutanağı onayladı. Okuyup siz de onaylayın.',
    },
    submission_overdue: {
      title: 'Tutanak henüz iletilemedi',
      body: 'Denemeye devam ediyoruz. PDF’i sigorta şirketinize kendiniz de verebilirsiniz.',
    },
    verdict: { title: 'Sigorta şirketi yanıt verdi', body: 'Sonucu görmek için tutanağı açın.' },
  },
  en: {
    confirmation_needed: {
      title: 'Your confirmation is needed',
      body: 'The other driver has confirmed the report. Read it and confirm.',
    },
    submission_overdue: {
      title: 'Your report has not been delivered yet',
      body: 'We keep trying. You can also hand the PDF to your insurer yourself.',
    },
    verdict: { title: 'The insurer has answered', body: 'Open the report to see the answer.' },
  },
};
