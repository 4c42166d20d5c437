import type { ConfigContext } from 'expo/config';
import { requireApiUrl } from './src/api/api-url.ts';

const LINK_PATHS = ['/join/', '/claim/'];
const RELEASE_PROFILES = ['preview', 'production'];

/** Adds to app.json what follows from the server that the app is built for. */
export default function appConfig({ config }: ConfigContext): ConfigContext['config'] {
  const apiUrl = process.env.EXPO_PUBLIC_API_URL;
  // Better a build that fails than an app that will not open.
  if (RELEASE_PROFILES.includes(process.env.EAS_BUILD_PROFILE ?? '')) {
    requireApiUrl(apiUrl, { release: true });
  }

  const android = { ...config.android, googleServicesFile: process.env.GOOGLE_SERVICES_JSON };
  // Neither system hands plain HTTP links to an app.
  if (!apiUrl?.startsWith('https://')) return { ...config, android };

  const host = new URL(apiUrl).hostname;
  const links = {
    action: 'VIEW',
    autoVerify: true,
    category: ['BROWSABLE', 'DEFAULT'],
    data: LINK_PATHS.map((pathPrefix) => ({ scheme: 'https', host, pathPrefix })),
  };
  return {
    ...config,
    ios: { ...config.ios, associatedDomains: [`applinks:${host}`] },
    android: { ...android, intentFilters: [links] },
  };
}
