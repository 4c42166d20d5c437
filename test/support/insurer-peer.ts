import multipart from '@fastify/multipart';
import type { DamageRecord, InsurerPolicy } from '@tutanak/domain';
import Fastify, { type FastifyReply, type FastifyRequest } from 'fastify';
import { httpInsurer } from '../../apps/server/src/insurer/http-insurer.ts';
import type { FakeInsurer } from '../../dev/insurer/fake-insurer.ts';

export type InsurerPeer = Awaited<ReturnType<typeof openInsurerPeer>>;

type Answer = (reply: FastifyReply, request: FastifyRequest) => unknown;

const API_KEY = 'the-insurer-api-key';
const SHORT_LIMITS = { lookup: 2000, submission: 2000 };

const FAULTS = {
  slow: (reply) => reply.hijack(),
  stalled: (reply) => reply.hijack().raw.write('{'),
  failing: (reply) => reply.status(500).send({ message: 'Bakım çalışması' }),
  malformed: (reply) => reply.send({ message: 'ok' }),
  empty: (reply) => reply.send(),
} satisfies Record<string, Answer>;

export const INSURER_FAULTS = Object.keys(FAULTS);

/** The insurer's side of docs/insurer.md on loopback, answering from the fake insurer's records. */
export async function openInsurerPeer(fake: FakeInsurer) {
  const app = Fastify({ forceCloseConnections: true });
  await app.register(multipart, { attachFieldsToBody: true, limits: { fileSize: Infinity } });
  /** The bytes of each photo and video received, by media id. */
  const files = new Map<string, Buffer>();
  const calls: string[] = [];
  let override: Answer | null = null;

  app.addHook('onRequest', (request, reply, proceed) => {
    calls.push(`${request.method} ${request.url}`);
    if (request.headers.authorization !== `Bearer ${API_KEY}`) reply.status(401).send();
    else if (override) override(reply, request);
    else proceed();
  });

  app.get('/hub/policies', async ({ headers }) => {
    return (await fake.fetchPolicies(String(headers['x-national-id']))).map(policyOnWire);
  });

  app.get('/hub/damage', async ({ query }) => {
    const [[inputType, inputValue]] = Object.entries(query);
    return damageOnWire(await fake.fetchDamage({ inputType, inputValue }));
  });

  app.get('/hub/vehicle', ({ query: { plate, day }, headers }) =>
    fake.fetchVehicle({ plate, ownerNumber: headers['x-owner-number'] }, day),
  );

  app.post('/hub/reports/:reportId/submit', async (request, reply) => {
    const form = await request.formData();
    for (const file of form.getAll('media')) files.set(file.name, Buffer.from(await file.bytes()));
    const { kind, ...answer } = await fake.submitReport({
      report: { ...JSON.parse(form.get('report')), reportId: request.headers['idempotency-key'] },
      pdf: Buffer.from(await form.get('pdf').bytes()),
    });
    return reply.status(kind === 'received' ? 201 : 422).send(answer);
  });

  const url = `${await app.listen({ host: '127.0.0.1', port: 0 })}/hub`;
  return {
    url,
    apiKey: API_KEY,
    fake,
    files,
    calls,
    /** The real client, with time limits short enough to wait for. */
    client: httpInsurer({ url, apiKey: API_KEY }, SHORT_LIMITS),
    become(fault: keyof typeof FAULTS) {
      override = FAULTS[fault];
    },
    answerWith(answer: Answer) {
      override = answer;
    },
    recover() {
      override = null;
    },
    close: () => app.close(),
  };
}

function policyOnWire({ premiumKurus, coverages, ...policy }: InsurerPolicy) {
  return {
    ...policy,
    premium: premiumKurus / 100,
    currency: 'TRY',
    coverages: coverages.map(({ name, limitKurus }) => ({ name, limit: limitKurus / 100 })),
  };
}

function damageOnWire({ events, ...record }: DamageRecord) {
  return {
    ...record,
    events: events.map(({ amountKurus, ...event }) => ({
      ...event,
      amount: amountKurus === null ? null : amountKurus / 100,
    })),
  };
}
