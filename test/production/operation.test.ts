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
