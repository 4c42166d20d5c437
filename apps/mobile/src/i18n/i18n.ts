import { inLanguage, type Language } from '@tutanak/domain';
import { createInstance, type i18n } from 'i18next';
import type { Storage } from '../device/storage.ts';
import { stored } from '../storage/stored.ts';
import { APP_WORDING, type Words } from './words.ts';

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Words };
  }
}

export function createI18n(language: Language): i18n {
  const instance = createInstance();
  void instance.init({
    lng: language,
    resources: {
      tr: { translation: inLanguage(APP_WORDING, 'tr') },
      en: { translation: inLanguage(APP_WORDING, 'en') },
    },
    initAsync: false,
    // Nothing here is rendered as HTML.
    interpolation: { escapeValue: false },
  });
  return instance;
}

/** Follows the phone's language until the user chooses one. */
export function startI18n(storage: Storage, languageCode: string): i18n {
  const chosen = stored<Language>(storage, 'language', languageCode === 'tr' ? 'tr' : 'en');
  const instance = createI18n(chosen.getState());
  instance.on('languageChanged', (language: Language) => chosen.save(language));
  return instance;
}
