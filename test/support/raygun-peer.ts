import Fastify from 'fastify';

const API_KEY = 'the-raygun-api-key';

/** Raygun's `POST /entries` on loopback: 202 for the right key, 403 for any other. */
export async function openRaygunPeer() {
  const app = Fastify({ forceCloseConnections: true });
  const entries = [];
  app.post('/entries', ({ headers, body }, reply) => {
    if (headers['x-apikey'] !== API_KEY) return reply.status(403).send();
    entries.push(body);
    return reply.status(202).send();
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, apiKey: API_KEY, entries, close: () => app.close() };
}
