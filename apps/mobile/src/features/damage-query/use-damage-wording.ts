import { DAMAGE_WORDING, type Language } from '@tutanak/domain';
import { useLanguage } from '../../i18n/use-language.ts';

/** A result's words come from the domain, which gives the PDF the same ones. */
export function useDamageWording(): {
  language: Language;
  words: (typeof DAMAGE_WORDING)[Language];
} {
  const language = useLanguage();
  return { language, words: DAMAGE_WORDING[language] };
}
