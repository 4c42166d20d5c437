import { setImmediate } from 'node:timers/promises';

export const MISHAPS = ['dropped', 'late', 'repeated', 'reply_lost', 'reply_overtaken'] as const;
export type Fate = 'answered' | (typeof MISHAPS)[number];

interface Exchange extends PromiseWithResolvers<Response> {
  request: Request;
  /** Set once the server has answered. */
  reply: Promise<Response> | null;
}

/** One phone's way to the server. Each request waits here until it is dealt its fate. */
export class BadSignal {
  readonly #waiting: Exchange[] = [];
  /** Requests that are still on their way, though no app waits for them any more. */
  readonly #stragglers: Request[] = [];
  #isClear = false;

  fetch = (request: Request): Promise<Response> => {
    if (this.#isClear) return send(request);
    const exchange = { request, reply: null, ...Promise.withResolvers<Response>() };
    this.#waiting.push(exchange);
    return exchange.promise;
  };

  /** Decides what becomes of the request that has waited longest. */
  async deal(fate: Fate) {
    await appHasReacted();
    const exchange = this.#waiting.shift();
    if (!exchange) return;

    if (fate === 'late' || fate === 'repeated') this.#stragglers.push(exchange.request.clone());
    if (fate !== 'late' && fate !== 'dropped') {
      exchange.reply ??= send(exchange.request);
      await Promise.allSettled([exchange.reply, fate === 'repeated' && send(exchange.request)]);
    }

    if (fate === 'answered' || fate === 'repeated') exchange.resolve(exchange.reply);
    else if (fate === 'reply_overtaken') this.#waiting.push(exchange);
    else exchange.reject(new TypeError('Network request failed'));
    await appHasReacted();
  }

  async dealToAll(fate: 'answered' | 'late') {
    while (this.#waiting.length > 0) await this.deal(fate);
  }

  /** Newest first, so that each comes after all that was sent after it. */
  async deliverStragglers() {
    for (const request of this.#stragglers.splice(0).reverse()) await send(request);
  }

  async whileClear(work: () => Promise<void>) {
    this.#isClear = true;
    await this.dealToAll('answered');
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
