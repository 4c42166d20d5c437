import { openExpoPeer } from '@tutanak/test/expo-peer';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';

// The SDK reads its address once, as it is imported.
const peer = await openExpoPeer();
vi.stubEnv('EXPO_BASE_URL', peer.url);
const { expoPushSender } = await import('./expo-push-sender.ts');

const sender = expoPushSender({ accessToken: peer.accessToken });
const PUSH = { token: 'ExponentPushToken[abc]', title: 'Onay', body: 'Açın', path: '/reports/1' };

beforeEach(() => peer.reset());
afterAll(() => peer.close());

test('a push arrives with the path that a tap opens', async () => {
  await sender.send(PUSH);

  expect(peer.received).toMatchObject([
    { to: PUSH.token, title: 'Onay', body: 'Açın', data: { path: '/reports/1' } },
  ]);
});

test('a token that Expo knows to be dead is unregistered at once', async () => {
  peer.ticketError = 'DeviceNotRegistered';

  expect(await sender.send(PUSH)).toBe('unregistered');
});

test('the receipt of a push that went through has no complaint', async () => {
  const { ticket } = await sender.send(PUSH);

  expect(await sender.receipt(ticket)).toBe('no_complaint');
});

test('the receipt tells of an app that was uninstalled', async () => {
  peer.receiptError = 'DeviceNotRegistered';
  const { ticket } = await sender.send(PUSH);

  expect(await sender.receipt(ticket)).toBe('unregistered');
});

test('any other refusal is thrown, without the token', async () => {
  peer.ticketError = 'MessageRateExceeded';

  await expect(sender.send(PUSH)).rejects.toEqual(
    new Error('The push service refused a notification: MessageRateExceeded'),
  );
});

test('a wrong access token is thrown', async () => {
  await expect(expoPushSender({ accessToken: 'wrong' }).send(PUSH)).rejects.toMatchObject({
    code: 'UNAUTHORIZED',
  });
});

test('a push that is rate-limited once still arrives', async () => {
  peer.nextFailure = 429;

  await sender.send(PUSH);

  expect(peer.received).toHaveLength(1);
});

test('an outage is thrown', async () => {
  peer.nextFailure = 503;

  await expect(sender.send(PUSH)).rejects.toMatchObject({ statusCode: 503 });
});

test('six pushes that hang are given up on, and hold up no later one', async () => {
  const impatient = expoPushSender({ accessToken: peer.accessToken, timeout: 1000 });
  peer.isSilent = true;
  const hung = await Promise.allSettled(Array.from({ length: 6 }, () => impatient.send(PUSH)));
  expect(hung.map(({ status }) => status)).toEqual(Array(6).fill('rejected'));

  peer.isSilent = false;

  expect(await impatient.send(PUSH)).toHaveProperty('ticket');
});
