import { backoff, SECOND } from '@tutanak/domain';
import { createStore } from 'zustand/vanilla';
import type { Network } from '../device/network.ts';
import { failureCodeOf, type FailureCode } from './failure.ts';

const ROUND_EVERY = 2 * SECOND;
const TYPING_PAUSE = 0.7 * SECOND;
const RETRY_DELAYS = { first: SECOND, longest: 30 * SECOND };

/** Decides when to talk to the server. A round with nothing to send or watch makes no request. */
export class SyncLoop {
  /** Why the last round failed. The loop backs off and tries again, without end. */
  readonly obstacle = createStore<FailureCode | null>(() => null);
  readonly #network: Network;
  readonly #startJobs: () => Promise<void>[];
  readonly #onError: (error: unknown) => void;
  #stopListening: (() => void) | null = null;
  #timer: ReturnType<typeof setTimeout> | undefined;
  #lastRound = Promise.resolve();
  #roundWaiting = false;
  #failures = 0;

  constructor(
    network: Network,
    startJobs: () => Promise<void>[],
    onError: (error: unknown) => void,
  ) {
    this.#onError = onError;
    this.#network = network;
    this.#startJobs = startJobs;
  }

  start(): void {
    this.#stopListening = this.#network.onChanceToSync(() => {
      this.#failures = 0;
      this.runSoon();
    });
    this.runSoon();
  }

  stop(): void {
    this.#stopListening?.();
    this.#stopListening = null;
    clearTimeout(this.#timer);
  }

  runSoon(): void {
    this.#schedule(0);
  }

  /** Each call puts the round off again, so a keystroke sends no request. */
  runAfterPause(): void {
    this.#schedule(TYPING_PAUSE);
  }

  /** Runs a round once the one under way has ended. It never rejects. */
  run(): Promise<void> {
    if (!this.#roundWaiting) {
      this.#roundWaiting = true;
      this.#lastRound = this.#lastRound.then(() => this.#round());
    }
    return this.#lastRound;
  }

  async #round(): Promise<void> {
    this.#roundWaiting = false;
    const errors = await this.#runJobs().catch((error: unknown) => [error]);
    for (const error of errors) this.#onError(error);
    const failed = errors.length > 0;
    this.#failures = failed ? this.#failures + 1 : 0;
    this.obstacle.setState(failed ? failureCodeOf(errors[0]) : null);
    if (this.#timer === undefined)
      this.#schedule(failed ? backoff(this.#failures, RETRY_DELAYS) : ROUND_EVERY);
  }

  /** Gives the errors. One job's failure stops no other. */
  async #runJobs(): Promise<unknown[]> {
    const results = await Promise.allSettled(this.#startJobs());
    return results.filter((result) => result.status === 'rejected').map(({ reason }) => reason);
  }

  #schedule(delay: number): void {
    if (!this.#stopListening) return;
    clearTimeout(this.#timer);
    this.#timer = setTimeout(() => {
      this.#timer = undefined;
      void this.run();
    }, delay);
  }
}
