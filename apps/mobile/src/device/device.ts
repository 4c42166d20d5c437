import type { ComponentType } from 'react';
import type { CameraProps } from './camera.tsx';
import type { DateTimePickerProps } from './date-time-picker.tsx';
import type { Dialogs } from './dialogs.ts';
import type { Display } from './display.ts';
import type { Files } from './files.ts';
import type { Gallery } from './gallery.ts';
import type { Haptics } from './haptics.ts';
import type { Keychain } from './keychain.ts';
import type { Location } from './location.ts';
import type { Network } from './network.ts';
import type { Notifications } from './notifications.ts';
import type { OtherApps } from './other-apps.ts';
import type { QrScannerProps } from './qr-scanner.tsx';
import type { ReencodePhoto } from './reencode-photo.ts';
import type { ScreenLock } from './screen-lock.ts';
import type { SignInSheet } from './sign-in-sheet.ts';
import type { Storage } from './storage.ts';
import type { OnUncaughtError } from './uncaught-errors.ts';
import type { VideoPlayerProps, VideoSource } from './video-player.tsx';

/** The app's whole outside world. An entry point decides what to hand in. */
export interface Device {
  platform: 'ios' | 'android';
  appVersion: string;
  buildNumber: string;
  /** The phone's own clock, in milliseconds. It may be wrong: `Clock` corrects it. */
  now: () => number;
  /** The phone's language, such as `tr`. */
  languageCode: string;
  /** From a secure generator. */
  randomBytes: (count: number) => Uint8Array;
  storage: Storage;
  files: Files;
  gallery: Gallery;
  reencodePhoto: ReencodePhoto;
  keychain: Keychain;
  network: Network;
  signInSheet: SignInSheet;
  location: Location;
  dialogs: Dialogs;
  haptics: Haptics;
  otherApps: OtherApps;
  notifications: Notifications;
  screenLock: ScreenLock;
  display: Display;
  onUncaughtError: OnUncaughtError;
  Camera: ComponentType<CameraProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
  VideoThumbnail: ComponentType<{ source: VideoSource }>;
  QrScanner: ComponentType<QrScannerProps>;
  DateTimePicker: ComponentType<DateTimePickerProps>;
}
