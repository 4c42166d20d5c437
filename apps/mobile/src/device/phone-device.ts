import { nativeApplicationVersion, nativeBuildVersion } from 'expo-application';
import { getRandomValues } from 'expo-crypto';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { PhoneCamera } from './camera.tsx';
import { PhoneDateTimePicker } from './date-time-picker.tsx';
import type { Device } from './device.ts';
import { phoneDialogs } from './dialogs.ts';
import { phoneDisplay } from './display.ts';
import { phoneFiles } from './files.ts';
import { phoneGallery } from './gallery.ts';
import { phoneHaptics } from './haptics.ts';
import { phoneKeychain } from './keychain.ts';
import { phoneLocation } from './location.ts';
import { phoneNetwork } from './network.ts';
import { phoneNotifications } from './notifications.ts';
import { phoneOtherApps } from './other-apps.ts';
import { PhoneQrScanner } from './qr-scanner.tsx';
import { reencodePhonePhoto } from './reencode-photo.ts';
import { phoneScreenLock } from './screen-lock.ts';
import { phoneSignInSheet } from './sign-in-sheet.ts';
import { phoneStorage } from './storage.ts';
import { onPhoneUncaughtError } from './uncaught-errors.ts';
import { PhoneVideoPlayer, PhoneVideoThumbnail } from './video-player.tsx';

export function phoneDevice(): Device {
  return {
    platform: Platform.OS === 'ios' ? 'ios' : 'android',
    appVersion: nativeApplicationVersion ?? '',
    buildNumber: nativeBuildVersion ?? '',
    now: Date.now,
    languageCode: getLocales()[0].languageCode ?? 'tr',
    randomBytes: (count) => getRandomValues(new Uint8Array(count)),
    storage: phoneStorage,
    files: phoneFiles,
    gallery: phoneGallery,
    reencodePhoto: reencodePhonePhoto,
    keychain: phoneKeychain,
    network: phoneNetwork,
    signInSheet: phoneSignInSheet,
    location: phoneLocation,
    dialogs: phoneDialogs,
    haptics: phoneHaptics,
    otherApps: phoneOtherApps,
    notifications: phoneNotifications,
    screenLock: phoneScreenLock,
    display: phoneDisplay,
    onUncaughtError: onPhoneUncaughtError,
    Camera: PhoneCamera,
    VideoPlayer: PhoneVideoPlayer,
    VideoThumbnail: PhoneVideoThumbnail,
    QrScanner: PhoneQrScanner,
    DateTimePicker: PhoneDateTimePicker,
  };
}
