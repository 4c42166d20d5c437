import type { Page } from '../http/page.ts';

// Anyone may open these, so they repeat what the link holds and never look at the report.

export const JOIN_PAGE: Page = {
  title: { tr: 'Kaza tutanağına katılın', en: 'Join the accident report' },
  paragraphs: [
    {
      tr: 'Tutanak uygulamasını yükleyip e-Devlet ile giriş yapın. Ardından bu kodu yazın veya QR kodu yeniden okutun.',
      en: 'Install Tutanak and sign in with e-Government. Then type this code or scan the QR code again.',
    },
    {
      tr: 'Şu an yükleyemiyorsanız tutanağı diğer sürücünün telefonunda birlikte doldurabilirsiniz.',
      en: 'If you cannot install it now, you can both fill in the report on the other driver’s phone.',
    },
  ],
};

export const CLAIM_PAGE: Page = {
  title: { tr: 'İmzaladığınız tutanağı açın', en: 'Open the report that you signed' },
  paragraphs: [
    {
      tr: 'Tutanak uygulamasını yükleyip e-Devlet ile giriş yapın. İmzalarken yazdığınız ad ve T.C. kimlik numarası sizinse tutanak, Tutanaklarım’da görünür.',
      en: 'Install Tutanak and sign in with e-Government. If the name and identity number that you gave are yours, the report is under My reports.',
    },
    {
      tr: 'Bu bağlantıyla tutanağı sizden başka kimse açamaz.',
      en: 'Nobody but you can open the report with this link.',
    },
  ],
};

export const BROKEN_LINK_PAGE: Page = {
  title: { tr: 'Bağlantı eksik veya hatalı', en: 'This link is incomplete' },
  paragraphs: [
    {
      tr: 'QR kodu yeniden okutun veya diğer sürücüden bağlantıyı tekrar isteyin.',
      en: 'Scan the QR code again, or ask the other driver to send the link once more.',
    },
  ],
};
