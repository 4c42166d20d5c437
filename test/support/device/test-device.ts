import { randomBytes } from 'node:crypto';
import { OLDEST_APP_VERSION } from '@tutanak/domain';
import type { Device } from '../../../apps/mobile/src/device/device.ts';
import type { World } from '../world.ts';
import { TestCamera } from './camera.ts';
import { TestFiles } from './files.ts';
import { TestNotifications } from './notifications.ts';

export const HERE = { lat: 40.96634, lng: 29.06291 };

/** A phone in memory. Tests set what it will do, and read what the app did to it. */
export class TestDevice implements Device {
  /** Who signs in when the sheet opens. Null closes the sheet. */
  identity: string | null = null;
  /** The answer to every "are you sure?". */
  agrees = true;
  stored = new Map<string, string>();
  readonly secrets = new Map<string, string>();
  readonly requests: string[] = [];
  readonly questions = [];
  /** Every address, text and file that went to another app. */
  readonly handedOut = [];
  /** The props of the scanner and the date picker, once they are on screen. */
  scanner = null;
  datePicker = null;
  #online = true;
  #listeners = new Set<() => void>();
  #world: Pick<World, 'chooseIdentity'>;

  constructor(world: Pick<World, 'chooseIdentity'>) {
    this.#world = world;
  }

  goOffline() {
    this.#online = false;
  }

  goOnline() {
    this.#online = true;
    this.#listeners.forEach((listener) => listener());
  }

  /** Another phone with the same disk. */
  copy() {
    const copy = new TestDevice(this.#world);
    this.stored.forEach((value, key) => copy.stored.set(key, value));
    this.secrets.forEach((secret, name) => copy.secrets.set(name, secret));
    this.files.kept.forEach((bytes, path) => copy.files.kept.set(path, bytes));
    copy.now = this.now;
    return copy;
  }

  platform = 'ios';
  appVersion = OLDEST_APP_VERSION;
  buildNumber = '7';
  clockAhead = 0;
  now = () => Date.now() + this.clockAhead;
  languageCode = 'en';

  randomBytes = (count) => new Uint8Array(randomBytes(count));

  storage = {
    get: (key) => this.stored.get(key) ?? null,
    set: (key, value) => void this.stored.set(key, value),
    remove: (key) => void this.stored.delete(key),
    keys: () => [...this.stored.keys()],
  };

  files = new TestFiles();

  /** The sample files that the driver chooses when the gallery opens. */
  picks = [];

  gallery = {
    pick: async () => this.picks.map((file) => this.files.capture(file)),
    recover: async () => [],
  };

  reencodePhoto = async (uri) => uri;

  keychain = {
    get: async (name) => this.secrets.get(name) ?? null,
    set: async (name, secret) => void this.secrets.set(name, secret),
    remove: async (name) => void this.secrets.delete(name),
  };

  network = {
    fetch: async (input, init) => {
      if (!this.#online) throw new TypeError('Network request failed');
      const request = new Request(input, init);
      this.requests.push(`${request.method} ${new URL(request.url).pathname}`);
      return fetch(request);
    },
    onLeaving: (listener) => {
      this.leaveApp = listener;
      return () => undefined;
    },
    onChanceToSync: (listener) => {
      this.#listeners.add(listener);
      return () => this.#listeners.delete(listener);
    },
  };

  signInSheet = {
    redirectUri: 'tutanak://welcome',
    open: async (url) => this.identity && this.#world.chooseIdentity(url, this.identity),
  };

  location = {
    requestPermission: async () => true,
    current: async () => HERE,
    recent: async () => null,
    addressAt: async () => ({
      addressText: 'Bağdat Caddesi',
      district: 'Kadıköy',
      province: 'İstanbul',
    }),
  };

  dialogs = {
    confirm: async (question) => {
      this.questions.push(question);
      return this.agrees;
    },
  };

  haptics = { tap() {}, success() {} };

  otherApps = {
    open: async (url) => void this.handedOut.push(url),
    openSettings: async () => void this.handedOut.push('settings'),
    copy: async (text) => void this.handedOut.push(text),
    shareText: async (text) => void this.handedOut.push(text),
    shareFile: async (file) => void this.handedOut.push(file),
    shareKeptFile: async (uri) => void this.handedOut.push(uri),
    forgetSharedFiles() {},
  };

  notifications = new TestNotifications();

  screenLock = { isOwner: async () => true };

  /** How many parts of the app are keeping the screen awake, and bright. */
  holds = { awake: 0, bright: 0 };
  display = { keepAwake: () => this.#hold('awake'), brighten: () => this.#hold('bright') };

  #hold(kind) {
    this.holds[kind] += 1;
    return () => void (this.holds[kind] -= 1);
  }

  /** Call this to play an error that nothing caught. */
  throwUncaught = null;

  onUncaughtError = (listener) => {
    this.throwUncaught = listener;
  };

  camera = new TestCamera(this.files);

  Camera = this.camera.View;

  /** The source of the video that is on screen. */
  playing = null;

  VideoPlayer = ({ source }) => {
    this.playing = source;
    return null;
  };

  VideoThumbnail = () => null;

  QrScanner = (props) => {
    this.scanner = props;
    return null;
  };

  DateTimePicker = (props) => {
    this.datePicker = props;
    return null;
  };
}
