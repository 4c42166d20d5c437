import { formatPhone, inLanguage, type Bilingual, type Language } from '@tutanak/domain';
import type { Mail } from '../mail/mailer.ts';
import type { Settings } from '../services.ts';

export interface Letter {
  subject: Bilingual;
  paragraphs: Bilingual[];
}

const SUPPORT = { tr: 'Tutanak destek', en: 'Tutanak support' };

/** Plain text, so that nothing a driver or an insurer wrote can become markup. */
export function asMail(
  letter: Letter,
  language: Language,
  { support }: Settings,
): Pick<Mail, 'subject' | 'text'> {
  const { subject, paragraphs } = inLanguage(letter, language);
  const signature = `${SUPPORT[language]}: ${formatPhone(support.phone)}, ${support.email}`;
  return { subject, text: [...paragraphs, signature].join('\n\n') };
}
