import { EMAIL_CODE, erasureDay, formatDay, type Bilingual, type Instant } from '@tutanak/domain';
import type { AccountEvent } from '../db/schema/notice-events.ts';
import type { Letter } from './letter.ts';

const WORDING = {
  subject: {
    code: { tr: 'Tutanak doğrulama kodunuz', en: 'Your Tutanak verification code' },
    deletion_requested: { tr: 'Silme talebinizi aldık', en: 'We have your deletion request' },
    account_erased: { tr: 'Hesabınız silindi', en: 'Your account has been erased' },
  },
  code: (code: string): Bilingual => ({
    tr: `Kodunuz: ${code}. ${EMAIL_CODE.minutes} dakika geçerlidir.`,
    en: `Your code is ${code}. It is valid for ${EMAIL_CODE.minutes} minutes.`,
  }),
  notYou: {
    tr: 'Bu kodu siz istemediyseniz bir şey yapmanız gerekmez.',
    en: 'If you did not ask for it, you need do nothing.',
  },
  deletion_requested: (day: string): Bilingual => ({
    tr: `Tüm oturumlarınız kapatıldı. Hesabınız ve verileriniz ${day} tarihinde silinecek. Vazgeçerseniz o güne kadar uygulamaya giriş yapın.`,
    en: `You have been signed out everywhere. Your account and data will be erased on ${day}. If you change your mind, sign in to the app before then.`,
  }),
  account_erased: {
    tr: 'Talebiniz üzerine hesabınız ve verileriniz silindi. Bu son e-postamızdır.',
    en: 'As you asked, your account and data have been erased. This is our last e-mail.',
  },
  kept: (years: number): Bilingual => ({
    tr: `Gönderilmiş veya iki sürücünün imzaladığı tutanaklar ${years} yıl saklanır, sonra onlar da silinir.`,
    en: `Reports that were submitted, or signed by both drivers, are kept for ${years} years and then erased too.`,
  }),
};

export function codeLetter(code: string): Letter {
  return { subject: WORDING.subject.code, paragraphs: [WORDING.code(code), WORDING.notYou] };
}

export function accountLetter(
  event: AccountEvent,
  happenedAt: Instant,
  retentionYears: number,
): Letter {
  const news =
    event === 'deletion_requested'
      ? WORDING.deletion_requested(formatDay(erasureDay(happenedAt)))
      : WORDING.account_erased;
  return { subject: WORDING.subject[event], paragraphs: [news, WORDING.kept(retentionYears)] };
}
