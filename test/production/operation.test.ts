import { rm } from 'node:fs/promises';
import { expect } from 'vitest';
import { newKey } from '../support/environment.ts';
import { PATIENTLY, test } from './deployment.ts';
import { startServer } from './server-process.ts';

test('without settings the server says what it needs, and stops', async () => {
  await expect(startServer({})).rejects.toThrow(/PUBLIC_URL is required\nDATA_DIR is required/);
});

test('stopping waits for a request that is under way', async ({ deployment }) => {
  const { insurer, server } = deployment;
  const ayse = await deployment.signIn('ayse');
  const asked = Promise.withResolvers();
  insurer.answerWith((reply) => asked.resolve(() => reply.send([])));
  const policies = ayse.call('GET', '/v1/policies');
  const answer = await asked.promise;

  const exitCode = server.stop();
  await expect.poll(server.output, PATIENTLY).toContain('stopping');
  answer();

  expect(await policies).toMatchObject({ policies: [] });
  expect(await exitCode).toBe(0);
});

test('new token and encryption keys sign nobody out and lose nothing', async ({ deployment }) => {
  const ayse = await deployment.signIn('ayse');

  await deployment.restart({
    TOKEN_KEY: newKey(),
    IDENTITY_ENCRYPTION_KEYS: `2028:${newKey()},${deployment.env.IDENTITY_ENCRYPTION_KEYS}`,
  });

  expect((await ayse.call('GET', '/v1/policies')).policies).toHaveLength(2);
});

test('the server refuses a hash key that is not its database’s', async ({ deployment }) => {
  await deployment.signIn('ayse');

  await expect(deployment.restart({ IDENTITY_HASH_KEY: newKey() })).rejects.toThrow(
    'must be the keys of this database',
  );
});

test('a first start is explicit', async ({ deployment }) => {
  await deployment.server.stop();
  await rm(deployment.env.DATA_DIR, { recursive: true });
  await expect(deployment.restart()).rejects.toThrow('DATA_DIR holds no database');

  await deployment.admin('init');
  await deployment.restart();

  expect((await deployment.http.get('/ready')).status).toBe(200);
});

test('SIGTERM to npm start stops the server', async ({ deployment }) => {
  await deployment.server.stop();
  const server = await startServer({ ...deployment.env, PATH: process.env.PATH }, ['npm', 'start']);
  await expect.poll(server.output, PATIENTLY).toContain('metrics at');

  await server.stop();

  await expect(fetch(`${server.url}/health`)).rejects.toThrow('fetch failed');
});

test('metrics count requests, on an address of their own', async ({ deployment }) => {
  const { http, server } = deployment;
  expect((await http.get('/metrics')).status).toBe(404);
  await expect.poll(server.output, PATIENTLY).toContain('metrics at');
  const [, url] = /metrics at ([^"]+)/.exec(server.output());

  expect(await (await fetch(url)).text()).toContain(
    'tutanak_request_seconds_count{method="GET",route="unknown",status="404"} 1',
  );
});

test('an insurer that refuses our key raises the alert', async ({ deployment }) => {
  deployment.insurer.answerWith((reply) => reply.status(401).send());

  await (await deployment.signIn('ayse')).request('GET', '/v1/policies');

  await expect.poll(deployment.server.output, PATIENTLY).toContain('"alert":"insurer_refuses_key"');
});

test('a restore is refused while the server runs', async ({ deployment }) => {
  await expect(deployment.admin('restore', await deployment.backUp())).rejects.toThrow(
    'Stop the server first.',
  );
});
