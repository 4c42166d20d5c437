import { CRASH_LIMITS, redact, toError, type Crash } from '@tutanak/domain';
import Constants from 'expo-constants';
import { Platform } from 'react-native';
import type { Api } from '../api/api.ts';
import { isTemporary } from '../api/failure.ts';
import type { Storage } from '../device/storage.ts';
import { stored, type Stored } from '../storage/stored.ts';

// The first errors of a run say most: the rest tend to follow from them.
const MOST_WAITING = 10;

/** Errors that nothing caught. They are stored first, since the app may be about to end. */
export class CrashReports {
  readonly waiting: Stored<Crash[]>;
  #sending = false;

  constructor(storage: Storage) {
    this.waiting = stored<Crash[]>(storage, 'crashes', []);
  }

  record(thrown: unknown): void {
    const { name, message, stack = '' } = toError(thrown);
    const crash = {
      name: name.slice(0, CRASH_LIMITS.name),
      message: redact(message).slice(0, CRASH_LIMITS.message),
      stack: redact(stack).slice(0, CRASH_LIMITS.stack),
      release: `${Constants.expoConfig?.version} ${Platform.OS}`,
      occurredAt: new Date().toISOString(),
    };
    this.waiting.save([...this.waiting.getState(), crash].slice(0, MOST_WAITING));
  }

  async send(api: Api): Promise<void> {
    if (this.#sending) return;
    this.#sending = true;
    let [crash] = this.waiting.getState();
    while (crash && (await isDoneWith(crash, api))) {
      this.waiting.save(this.waiting.getState().slice(1));
      [crash] = this.waiting.getState();
    }
    this.#sending = false;
  }
}

function isDoneWith(crash: Crash, api: Api): Promise<boolean> {
  return api.send('POST', '/v1/crashes', crash).then(
    () => true,
    (failure: unknown) => !isTemporary(failure),
  );
}
