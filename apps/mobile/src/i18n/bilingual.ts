import type { Language } from '@tutanak/domain';

/** The type checker holds the English to exactly the Turkish keys. */
export function bilingual<Words>(tr: Words, en: NoInfer<Words>): Record<Language, Words> {
  return { tr, en };
}
