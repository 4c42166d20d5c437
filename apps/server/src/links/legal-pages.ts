import {
  DAYS_UNTIL_ERASURE,
  formatPhone,
  PRIVACY_WORDING,
  type Bilingual,
  type Language,
} from '@tutanak/domain';
import type { Page } from '../http/page.ts';
import type { Settings } from '../services.ts';

// The app stores ask for both pages, at addresses that need no app.

const { privacy } = PRIVACY_WORDING;

export function privacyPage(settings: Settings): Page {
  return {
    title: { tr: 'Aydınlatma metni', en: 'Privacy notice' },
    paragraphs: [privacy.summary],
    sections: privacy.parts.map(({ title, paragraphs }) => ({
      title,
      paragraphs: paragraphs.map((text) => withPeriods(text, settings)),
    })),
    links: supportLinks(settings),
  };
}

export function deletionPage(settings: Settings): Page {
  const paragraphs = [
    {
      tr: 'Tutanak uygulamasında Profil’i açın ve “Verilerimi sil”i seçin. Uygulama artık telefonunuzda değilse destek ekibine yazın ya da arayın; kimliğinizi doğruladıktan sonra talebi sizin adınıza oluştururuz.',
      en: 'In the Tutanak app, open Profile and choose “Delete my data”. If you no longer have the app, write to or call support. We make the request for you once we know that it is you.',
    },
    {
      tr: 'Hesabınız, fotoğraflarıyla birlikte taslaklarınız, poliçe kopyalarınız ve sorgularınız {{days}} gün sonra silinir. O güne kadar giriş yaparak vazgeçebilirsiniz.',
      en: 'Your account, drafts and their photos, copies of policies, and queries are erased after {{days}} days. Until then you can sign in and change your mind.',
    },
    {
      tr: 'Gönderilmiş veya iki sürücünün imzaladığı tutanaklar {{period}} saklanır, sonra silinir.',
      en: 'Reports that were submitted, or signed by both drivers, are kept {{period}} and then erased.',
    },
  ];
  return {
    title: { tr: 'Hesabınızı ve verilerinizi silin', en: 'Delete your account and data' },
    paragraphs: paragraphs.map((text) => withPeriods(text, settings)),
    links: supportLinks(settings),
  };
}

function withPeriods(text: Bilingual, { retentionYears }: Settings): Bilingual {
  const filled = (language: Language): string =>
    text[language]
      .replace('{{period}}', privacy.years[language])
      .replace('{{years}}', String(retentionYears))
      .replace('{{days}}', String(DAYS_UNTIL_ERASURE));
  return { tr: filled('tr'), en: filled('en') };
}

function supportLinks({ support: { email, phone } }: Settings): Page['links'] {
  return [
    { label: email, href: `mailto:${email}` },
    { label: formatPhone(phone), href: `tel:${phone}` },
  ];
}
