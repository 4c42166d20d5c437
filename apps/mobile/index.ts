// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { requireApiUrl } from './src/api/api-url.ts';
import { phoneDevice } from './src/device/phone-device.ts';
import { start } from './src/start.tsx';

start(phoneDevice(), requireApiUrl(process.env.EXPO_PUBLIC_API_URL, { release: !__DEV__ }));
