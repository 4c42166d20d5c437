import { redact, SECOND } from '@tutanak/domain';

const LONGEST_QUOTE = 500;

/** The insurer answered, with a status that the contract does not have. */
export class InsurerError extends Error {
  readonly isAboutKey: boolean;
  /** The start of the answer. It may be personal, so it is no part of the message. */
  readonly body: string;
  readonly #retryAfter: string | undefined;

  constructor(status: number, body = '', retryAfter?: string) {
    super(`The insurer answered with status code ${status}.`);
    this.isAboutKey = status === 401 || status === 403;
    this.body = redact(body.slice(0, LONGEST_QUOTE));
    this.#retryAfter = retryAfter;
  }

  /** In milliseconds, and 0 if it did not say. `Retry-After` holds either seconds or a date. */
  askedDelay(now: Date): number {
    const asked = this.#retryAfter ?? '';
    return (/^\d+$/.test(asked) ? Number(asked) * SECOND : Date.parse(asked) - now.getTime()) || 0;
  }
}
