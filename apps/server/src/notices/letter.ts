import { formatPhone, type Language, type ServiceInfo } from '@tutanak/domain';
import type { Mail } from '../mail/mailer.ts';

export type Letter = Pick<Mail, 'subject' | 'text'>;

const SUPPORT = { tr: 'Tutanak destek', en: 'Tutanak support' };

/** Plain text, so that nothing a driver or an insurer wrote can become markup. */
export function letter(
  language: Language,
  { support }: ServiceInfo,
  subject: string,
  paragraphs: string[],
): Letter {
  const signature = `${SUPPORT[language]}: ${formatPhone(support.phone)}, ${support.email}`;
  return { subject, text: [...paragraphs, signature].join('\n\n') };
}
