import type { ServiceInfo } from '@tutanak/domain';

export const APP_SCHEME = 'tutanak://';

/** How the stores know the phone app. All but `id` come with publishing it. */
export interface AppIdentity {
  /** The iOS bundle identifier and the Android package name. */
  id: string;
  appleTeamId: string | null;
  appStoreUrl: string | null;
  /** SHA-256, of each certificate that signs the Android app. */
  androidFingerprints: string[];
}

export function storesOf({ id, appStoreUrl }: AppIdentity): ServiceInfo['stores'] {
  return { ios: appStoreUrl, android: `https://play.google.com/store/apps/details?id=${id}` };
}
