import type { FastifyBaseLogger } from 'fastify';
import { Client } from 'raygun';
import type { ErrorContext, Monitor } from './monitor.ts';
import { redactError } from './redact-error.ts';

export interface RaygunSettings {
  url: string;
  apiKey: string;
}

const ACCEPTED = 202;

export class RaygunMonitor implements Monitor {
  readonly #client: Client;
  readonly #log: FastifyBaseLogger;
  readonly #underWay = new Set<Promise<void>>();

  constructor({ url, apiKey }: RaygunSettings, log: FastifyBaseLogger) {
    const { hostname, port, protocol } = new URL(url);
    this.#log = log;
    this.#client = new Client().init({
      apiKey,
      host: hostname,
      port: port ? Number(port) : undefined,
      useSSL: protocol === 'https:',
      // A release build of the app is one line long, so only the column tells frames apart.
      reportColumnNumbers: true,
    });
  }

  report(error: Error, context: ErrorContext): void {
    const sending = this.#send(error, context).finally(() => this.#underWay.delete(sending));
    this.#underWay.add(sending);
  }

  /** Waits for the reports under way, so that the error that ends the process is not lost. */
  async flush(): Promise<void> {
    await Promise.all(this.#underWay);
  }

  // Never give it the request: it would send the token, the body and the address.
  async #send(error: Error, { source, userId, release, occurredAt }: ErrorContext): Promise<void> {
    const answer = await this.#client.send(redactError(error), {
      tags: release ? [source, release] : [source],
      userInfo: userId ? { identifier: userId } : undefined,
      timestamp: occurredAt ? new Date(occurredAt) : undefined,
    });
    // The client resolves on a refusal, a network error and its 5 s time-out alike.
    if (answer?.statusCode !== ACCEPTED) {
      this.#log.warn({ status: answer?.statusCode }, 'Raygun did not take an error report');
    }
  }
}
