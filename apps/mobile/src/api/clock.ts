import { MINUTE } from '@tutanak/domain';
import type { Storage } from '../device/storage.ts';
import { stored, type Stored } from '../storage/stored.ts';

// An answer's time is late by however long the answer took, so a small difference means nothing.
const NOTICED_FROM = 2 * MINUTE;

/** The server's time, as far as the phone knows it. A phone's own clock may be hours or weeks off. */
export class Clock {
  readonly #offset: Stored<number>;
  readonly #phoneTime: () => number;

  constructor(storage: Storage, now: () => number) {
    this.#offset = stored(storage, 'clock-offset', 0);
    this.#phoneTime = now;
  }

  /** How far the server is ahead of the phone, in milliseconds. */
  get offset(): number {
    return this.#offset.getState();
  }

  readonly now = (): Date => new Date(this.#phoneTime() + this.offset);

  learnFrom(dateHeader: string | null): void {
    const offset = Date.parse(dateHeader ?? '') - this.#phoneTime();
    if (Math.abs(offset - this.offset) > NOTICED_FROM) this.#offset.save(offset);
  }
}
