import { OLDEST_APP_VERSION } from '@tutanak/domain';
import type { Device } from '../../../apps/mobile/src/device/device.ts';
import { BrowserCamera } from './camera.tsx';
import { BrowserDateTimePicker } from './date-time-picker.tsx';
import { browserFiles } from './files.ts';
import { browserGallery } from './gallery.ts';
import { browserOtherApps } from './other-apps.ts';
import { BrowserQrScanner } from './qr-scanner.tsx';
import { reencodeBrowserPhoto } from './reencode-photo.ts';
import { BrowserVideoPlayer, BrowserVideoThumbnail } from './video-player.tsx';

const KADIKOY = { lat: 40.96634, lng: 29.06291 };

export function browserDevice(): Device {
  return {
    platform: 'android',
    appVersion: OLDEST_APP_VERSION,
    buildNumber: 'preview',
    now: () => Date.now(),
    languageCode: navigator.language.slice(0, 2),
    randomBytes: (count) => crypto.getRandomValues(new Uint8Array(count)),
    storage: {
      get: (key) => localStorage.getItem(key),
      set: (key, value) => localStorage.setItem(key, value),
      remove: (key) => localStorage.removeItem(key),
      keys: () => Object.keys(localStorage),
    },
    files: browserFiles,
    gallery: browserGallery,
    reencodePhoto: reencodeBrowserPhoto,
    keychain: {
      get: async (name) => localStorage.getItem(`keychain/${name}`),
      set: async (name, secret) => localStorage.setItem(`keychain/${name}`, secret),
      remove: async (name) => localStorage.removeItem(`keychain/${name}`),
    },
    network: {
      fetch: (input, init) => fetch(input, init),
      onLeaving: () => () => undefined,
      onChanceToSync(listener) {
        addEventListener('online', listener);
        return () => removeEventListener('online', listener);
      },
    },
    signInSheet: {
      redirectUri: `${location.origin}/welcome`,
      // The page is left for good, and the sign-in finishes from the link that leads back.
      open: (url) => new Promise(() => location.assign(url)),
    },
    location: {
      requestPermission: async () => true,
      current: async () => KADIKOY,
      recent: async () => KADIKOY,
      addressAt: async () => ({
        addressText: 'Bağdat Caddesi, Caddebostan',
        district: 'Kadıköy',
        province: 'İstanbul',
      }),
    },
    dialogs: { confirm: async ({ title, message }) => confirm(`${title}\n\n${message}`) },
    haptics: { tap: () => undefined, success: () => undefined },
    otherApps: browserOtherApps,
    notifications: {
      permission: async () =>
        localStorage.getItem('preview/notifications') === 'denied' ? 'denied' : 'granted',
      requestPermission: async () => 'granted',
      replaceReminders: async (group, reminders) =>
        console.info('A phone would schedule', group, reminders),
      pushToken: async () => 'ExponentPushToken[preview]',
      stopPushes: async () => undefined,
      onTap: () => () => undefined,
    },
    display: { keepAwake: () => () => undefined, brighten: () => () => undefined },
    screenLock: { isOwner: async (prompt) => confirm(prompt) },
    onUncaughtError(listener) {
      addEventListener('error', ({ error }) => listener(error));
      addEventListener('unhandledrejection', ({ reason }) => listener(reason));
    },
    Camera: BrowserCamera,
    VideoPlayer: BrowserVideoPlayer,
    VideoThumbnail: BrowserVideoThumbnail,
    QrScanner: BrowserQrScanner,
    DateTimePicker: BrowserDateTimePicker,
  };
}
