import { DAMAGE_WORDING, inLanguage, type DamageWords, type Language } from '@tutanak/domain';
import { useLanguage } from '../../i18n/use-language.ts';

/** A result's words come from the domain, which gives the PDF the same ones. */
export function useDamageWording(): {
  language: Language;
  words: DamageWords;
} {
  const language = useLanguage();
  return { language, words: inLanguage(DAMAGE_WORDING, language) };
}
