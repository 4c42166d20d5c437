import { randomUUID } from 'node:crypto';
import Fastify from 'fastify';

const ACCESS_TOKEN = 'expo-access-token';

const untouched = () => ({
  received: [],
  /** One of Expo's error codes, such as `DeviceNotRegistered`, for each ticket or receipt. */
  ticketError: null,
  receiptError: null,
  isSilent: false,
  /** A status for the next request. */
  nextFailure: null,
});

/**
 * Expo's push API on loopback, as the types and source of its SDK describe it. Expo publishes no
 * server of its own. Set `EXPO_BASE_URL` to `url` before the SDK is imported.
 */
export async function openExpoPeer() {
  const app = Fastify({ forceCloseConnections: true });
  const receipts = new Map();
  const outcome = (error, token) =>
    error ? { status: 'error', message: `${token} failed`, details: { error } } : { status: 'ok' };

  app.addHook('onRequest', async ({ headers }, reply) => {
    const failure = peer.nextFailure;
    peer.nextFailure = null;
    if (peer.isSilent) return reply.hijack();
    if (failure) return reply.status(failure).send('Not now');
    if (headers.authorization !== `Bearer ${ACCESS_TOKEN}`) {
      return reply.status(401).send({ errors: [{ code: 'UNAUTHORIZED', message: 'Wrong token' }] });
    }
  });

  app.post('/--/api/v2/push/send', ({ body }) => ({
    data: body.map((message) => {
      if (peer.ticketError) return outcome(peer.ticketError, message.to);
      const id = randomUUID();
      peer.received.push(message);
      receipts.set(id, outcome(peer.receiptError, message.to));
      return { status: 'ok', id };
    }),
  }));

  app.post('/--/api/v2/push/getReceipts', ({ body }) => ({
    data: Object.fromEntries(body.ids.map((id) => [id, receipts.get(id)])),
  }));

  const peer = {
    ...untouched(),
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    accessToken: ACCESS_TOKEN,
    reset() {
      Object.assign(peer, untouched());
    },
    close: () => app.close(),
  };
  return peer;
}
