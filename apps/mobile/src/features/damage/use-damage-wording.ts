import { DAMAGE_WORDING, type Language } from '@tutanak/domain';
import { useTranslation } from 'react-i18next';

/** A result's words come from the domain, which gives the PDF the same ones. */
export function useDamageWording(): {
  language: Language;
  words: (typeof DAMAGE_WORDING)[Language];
} {
  const language = useTranslation().i18n.language as Language;
  return { language, words: DAMAGE_WORDING[language] };
}
