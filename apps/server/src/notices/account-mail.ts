import {
  EMAIL_CODE,
  erasureDay,
  formatDay,
  type Instant,
  type Language,
  type ServiceInfo,
} from '@tutanak/domain';
import type { AccountEvent } from './events.ts';
import { letter, type Letter } from './letter.ts';

const TURKISH = {
  subject: {
    code: 'Tutanak doğrulama kodunuz',
    deletion_requested: 'Silme talebinizi aldık',
    account_erased: 'Hesabınız silindi',
  },
  code: (code: string): string => `Kodunuz: ${code}. ${EMAIL_CODE.minutes} dakika geçerlidir.`,
  notYou: 'Bu kodu siz istemediyseniz bir şey yapmanız gerekmez.',
  deletion_requested: (day: string): string =>
    `Tüm oturumlarınız kapatıldı. Hesabınız ve verileriniz ${day} tarihinde silinecek. Vazgeçerseniz o güne kadar uygulamaya giriş yapın.`,
  account_erased: 'Talebiniz üzerine hesabınız ve verileriniz silindi. Bu son e-postamızdır.',
  kept: (years: number): string =>
    `Gönderilmiş veya iki sürücünün imzaladığı tutanaklar ${years} yıl saklanır, sonra onlar da silinir.`,
};

const ENGLISH: typeof TURKISH = {
  subject: {
    code: 'Your Tutanak verification code',
    deletion_requested: 'We have your deletion request',
    account_erased: 'Your account has been erased',
  },
  code: (code) => `Your code is ${code}. It is valid for ${EMAIL_CODE.minutes} minutes.`,
  notYou: 'If you did not ask for it, you need do nothing.',
  deletion_requested: (day) =>
    `You have been signed out everywhere. Your account and data will be erased on ${day}. If you change your mind, sign in to the app before then.`,
  account_erased: 'As you asked, your account and data have been erased. This is our last e-mail.',
  kept: (years) =>
    `Reports that were submitted, or signed by both drivers, are kept for ${years} years and then erased too.`,
};

const WORDING = { tr: TURKISH, en: ENGLISH };

export function codeMail(language: Language, code: string, service: ServiceInfo): Letter {
  const words = WORDING[language];
  return letter(language, service, words.subject.code, [words.code(code), words.notYou]);
}

export function accountMail(
  language: Language,
  event: AccountEvent,
  happenedAt: Instant,
  service: ServiceInfo,
): Letter {
  const words = WORDING[language];
  const news =
    event === 'deletion_requested'
      ? words.deletion_requested(formatDay(erasureDay(happenedAt)))
      : words.account_erased;
  return letter(language, service, words.subject[event], [
    news,
    words.kept(service.retentionYears),
  ]);
}
