import { CRASH_LIMITS, redact, toError, type Crash } from '@tutanak/domain';
import type { Api } from '../api/api.ts';
import { Failure, isTemporary } from '../api/failure.ts';
import type { Device } from '../device/device.ts';
import type { Storage } from '../device/storage.ts';
import { stored, type Stored } from '../storage/stored.ts';

// The first errors of a run say most: the rest tend to follow from them.
const MOST_WAITING = 10;

/** The app's own bugs. They are stored first, since the app may be about to end. */
export class CrashReports {
  readonly #waiting: Stored<Crash[]>;
  /** A bug in the sync loop comes back with every round, and is reported once. */
  readonly #seen = new Set<string>();
  readonly #release: string;

  constructor(storage: Storage, { appVersion, buildNumber, platform }: Device) {
    this.#waiting = stored<Crash[]>(storage, 'crashes', []);
    this.#release = `${appVersion} (${buildNumber}) ${platform}`;
  }

  readonly recordIfBug = (thrown: unknown): void => {
    if (!(thrown instanceof Failure)) this.record(thrown);
  };

  record(thrown: unknown): void {
    const { name, message, stack = '' } = toError(thrown);
    if (this.#seen.has(message)) return;
    this.#seen.add(message);
    const crash = {
      name: name.slice(0, CRASH_LIMITS.name),
      message: redact(message).slice(0, CRASH_LIMITS.message),
      stack: redact(stack).slice(0, CRASH_LIMITS.stack),
      release: this.#release,
      occurredAt: new Date().toISOString(),
    };
    this.#waiting.save([...this.#waiting.getState(), crash].slice(0, MOST_WAITING));
  }

  async sync(api: Api): Promise<void> {
    for (const crash of this.#waiting.getState()) {
      try {
        await api.reportCrash(crash);
      } catch (error) {
        if (isTemporary(error)) throw error;
      }
      this.#waiting.save(this.#waiting.getState().filter((other) => other !== crash));
    }
  }
}
