import { MINUTE } from '@tutanak/domain';
import { askForCode, giveEmail } from '@tutanak/test/account';
import { test as serverTest } from '@tutanak/test/server-test';
import { expect, vi } from 'vitest';

const test = serverTest.extend({
  ayse: async ({ world }, provide) => provide(await world.signIn('ayse')),
});

const verify = (driver, code) => driver.call('PUT', '/v1/me/email', { code });
const anotherThan = (code) => (code === '000000' ? '111111' : '000000');

test('an address does not count until its code is entered', async ({ world, ayse }) => {
  await askForCode(world, ayse);

  expect(await ayse.call('GET', '/v1/me')).toMatchObject({ email: null });
});

test('address and code are read as people type them', async ({ world, ayse }) => {
  const code = await askForCode(world, ayse, ' İpek@Example.com ');

  const profile = await verify(ayse, ` ${code.slice(0, 3)} ${code.slice(3)}`);

  expect(profile.email).toBe('ipek@example.com');
});

test('five wrong tries use a code up', async ({ world, ayse }) => {
  const code = await askForCode(world, ayse);
  for (let tries = 0; tries < 5; tries++) {
    await expect(verify(ayse, anotherThan(code))).rejects.toMatchObject({
      code: 'email_code_wrong',
    });
  }

  await expect(verify(ayse, code)).rejects.toMatchObject({ code: 'email_code_expired' });
});

test('a code expires after ten minutes', async ({ world, ayse }) => {
  const code = await askForCode(world, ayse);
  world.passTime(10 * MINUTE);

  await expect(verify(ayse, code)).rejects.toMatchObject({ code: 'email_code_expired' });
});

test('a code is of no use to another account', async ({ world, ayse }) => {
  const code = await askForCode(world, ayse);

  await expect(verify(await world.signIn('burak'), code)).rejects.toMatchObject({
    code: 'email_code_expired',
  });
});

test('a verification whose reply was lost can be repeated', async ({ world, ayse }) => {
  const code = await askForCode(world, ayse);
  await verify(ayse, code);

  expect(await verify(ayse, code)).toMatchObject({ email: 'ayse@example.com' });
});

test('a sixth code in an hour is refused', async ({ world, ayse }) => {
  for (let codes = 0; codes < 5; codes++) await askForCode(world, ayse);

  await expect(askForCode(world, ayse)).rejects.toMatchObject({ code: 'email_quota_exceeded' });
});

test('a list of addresses is refused', async ({ world, ayse }) => {
  await expect(askForCode(world, ayse, 'a@example.com,b@example.com')).rejects.toMatchObject({
    reason: 'email',
  });
});

test('the user hears when the code could not be sent', async ({ world, ayse }) => {
  vi.spyOn(world.services.mailer, 'send').mockRejectedValue(new Error('down'));

  await expect(askForCode(world, ayse)).rejects.toMatchObject({ code: 'mail_unavailable' });
});

test('the old address stands until the new one is verified', async ({ world, ayse }) => {
  await giveEmail(world, ayse);

  await askForCode(world, ayse, 'new@example.com');

  expect(await ayse.call('GET', '/v1/me')).toMatchObject({ email: 'ayse@example.com' });
});
