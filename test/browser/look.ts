import { join } from 'node:path';
import { createI18n } from '../../apps/mobile/src/i18n/i18n.ts';

const name = process.env.LOOK || 'tr-light-390';
const [language, scheme, width, textSize = '100'] = name.split('-');

/** The phones' language, colour scheme, width and text size, as in `LOOK=en-dark-320-200 npm run tour`. */
export const LOOK = {
  language,
  scheme,
  viewport: { width: Number(width), height: Math.round((Number(width) * 844) / 390) },
  insets: { top: 47, bottom: 34 },
  textScale: Number(textSize) / 100,
  folder: join(import.meta.dirname, '../../tour', name),
};

/** The app's own words, so that one script drives it in either language. */
export const { t } = createI18n(language);
