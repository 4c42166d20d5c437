import { join } from 'node:path';
import { createI18n } from '../../apps/mobile/src/i18n/i18n.ts';

const name = process.env.LOOK || 'tr-light-390';
const [language, scheme, width] = name.split('-');

/** The language, colour scheme and width of the phones, as in `LOOK=en-dark-320 npm run tour`. */
export const LOOK = {
  language,
  scheme,
  viewport: { width: Number(width), height: Number(width) * 2 },
  folder: join(import.meta.dirname, '../../tour', name),
};

/** The app's own words, so that one script drives it in either language. */
export const { t } = createI18n(language);
