import { setImmediate } from 'node:timers/promises';

export const FAILED_OUTCOMES = [
  'dropped',
  'late',
  'repeated',
  'reply_lost',
  'reply_overtaken',
] as const;
export type RequestOutcome = 'answered' | (typeof FAILED_OUTCOMES)[number];

interface Exchange extends PromiseWithResolvers<Response> {
  request: Request;
  /** Set once the server has answered. */
  reply: Promise<Response> | null;
}

/** One phone's way to the server. Each request waits here until a test gives it an outcome. */
export class BadSignal {
  readonly #waiting: Exchange[] = [];
  /** Requests that are still on their way, though no app waits for them any more. */
  readonly #lateRequests: Request[] = [];
  #isClear = false;

  fetch = (request: Request): Promise<Response> => {
    if (this.#isClear) return send(request);
    const exchange = { request, reply: null, ...Promise.withResolvers<Response>() };
    this.#waiting.push(exchange);
    return exchange.promise;
  };

  /** Decides what becomes of the request that has waited longest. */
  async settleNext(outcome: RequestOutcome) {
    await appHasReacted();
    const exchange = this.#waiting.shift();
    if (!exchange) return;

    if (outcome === 'late' || outcome === 'repeated')
      this.#lateRequests.push(exchange.request.clone());
    if (outcome !== 'late' && outcome !== 'dropped') {
      exchange.reply ??= send(exchange.request);
      await Promise.allSettled([exchange.reply, outcome === 'repeated' && send(exchange.request)]);
    }

    if (outcome === 'answered' || outcome === 'repeated') exchange.resolve(exchange.reply);
    else if (outcome === 'reply_overtaken') this.#waiting.push(exchange);
    else exchange.reject(new TypeError('Network request failed'));
    await appHasReacted();
  }

  async settleAll(outcome: 'answered' | 'late') {
    while (this.#waiting.length > 0) await this.settleNext(outcome);
  }

  /** Newest first, so that each comes after all that was sent after it. */
  async deliverLateRequests() {
    for (const request of this.#lateRequests.splice(0).reverse()) await send(request);
  }

  async whileClear(work: () => Promise<void>) {
    this.#isClear = true;
    await this.settleAll('answered');
    await work();
    this.#isClear = false;
  }
}

/** Reads the whole answer here, so that the app never waits for a socket. */
async function send(request: Request) {
  const response = await fetch(request.clone());
  const body = await response.text();
  return new Response(body || null, response);
}

/** The test device is all in memory, so one turn of the event loop takes the app to its next request. */
function appHasReacted() {
  return setImmediate();
}
