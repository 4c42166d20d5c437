export const APP_VERSION_HEADER = 'app-version';

/** Raise it with any release that changes the shape of a request or an answer. */
export const OLDEST_APP_VERSION = '2.0.0';

/** Version 1 sends no version at all. */
export function isAppOutdated(version: string | undefined): boolean {
  return version === undefined || rankOf(version) < rankOf(OLDEST_APP_VERSION);
}

function rankOf(version: string): number {
  const [, major = 0, minor = 0, patch = 0] =
    /^(\d{1,3})\.(\d{1,3})\.(\d{1,3})$/.exec(version) ?? [];
  return Number(major) * 1_000_000 + Number(minor) * 1000 + Number(patch);
}
