import type { Instant } from '@tutanak/domain';
import { Counter, Histogram, Registry } from 'prom-client';

type OutsideService = 'sign_in' | 'insurer' | 'mail' | 'push';

interface Streak {
  service: OutsideService;
  failuresInARow: number;
  lastError: unknown;
}

/** What this process has seen of its requests and its outside services. */
export class Health {
  readonly registry = new Registry();
  readonly alertsRaisedAt = new Map<string, Instant>();
  readonly requests = new Histogram({
    name: 'tutanak_request_seconds',
    help: 'How long requests took.',
    labelNames: ['method', 'route', 'status'],
    buckets: [0.01, 0.1, 1, 10],
    registers: [this.registry],
  });
  readonly #failures = new Counter({
    name: 'tutanak_outside_failures_total',
    help: 'Calls to an outside service that failed.',
    labelNames: ['service'],
    registers: [this.registry],
  });
  /** For each kind of call, since one may keep failing while another works. */
  readonly #streaks = new Map<string, Streak>();

  /** Gives the same client, with each call's outcome counted. */
  watch<Client extends object>(service: OutsideService, client: Client): Client {
    this.#failures.inc({ service }, 0);
    const methods = Object.entries(client).map(([name, method]) => [
      name,
      (...parameters: unknown[]) => this.#count(service, name, method(...parameters)),
    ]);
    return Object.fromEntries(methods) as Client;
  }

  /** The kinds of call to that service whose last try failed. */
  failing(service: OutsideService): Streak[] {
    return Array.from(this.#streaks.values()).filter((streak) => streak.service === service);
  }

  async #count(service: OutsideService, name: string, call: Promise<unknown>): Promise<unknown> {
    const key = `${service} ${name}`;
    try {
      const answer = await call;
      this.#streaks.delete(key);
      return answer;
    } catch (error) {
      const failuresInARow = (this.#streaks.get(key)?.failuresInARow ?? 0) + 1;
      this.#streaks.set(key, { service, failuresInARow, lastError: error });
      this.#failures.inc({ service });
      throw error;
    }
  }
}
