import { HOUR, MINUTE } from '@tutanak/domain';
import { givePushToken } from '@tutanak/test/account';
import { test } from '@tutanak/test/server-test';
import { completedReport, submittedReport } from '@tutanak/test/stages';
import { expect, vi } from 'vitest';

/** Burak's phone takes pushes. `confirm` has Ayşe confirm, and gives what has been pushed. */
async function waitingForBurak(world) {
  const stage = await completedReport(world);
  const token = await givePushToken(stage.driverB);
  async function confirm() {
    await stage.driverA.confirm(await stage.driverA.read(stage.report));
    await world.runDueWork();
    return world.services.push.sent;
  }
  return { ...stage, token, confirm };
}

async function pushedAfter(world, milliseconds) {
  world.passTime(milliseconds);
  await world.runDueWork();
  return world.services.push.sent;
}

test('a confirmation is pushed to the other driver, naming nobody', async ({ world }) => {
  const { driverA, report, token, confirm } = await waitingForBurak(world);
  await givePushToken(driverA);

  expect(await confirm()).toEqual([
    {
      token,
      title: 'Onayınız bekleniyor',
      body: 'Diğer sürücü tutanağı onayladı. Okuyup siz de onaylayın.',
      path: `/reports/${report.id}`,
    },
  ]);
});

test('a verdict is pushed to each driver in their own language', async ({ world }) => {
  const { driverA, driverB, report } = await submittedReport(world);
  const tokens = [await givePushToken(driverA), await givePushToken(driverB)];
  await driverB.call('PATCH', '/v1/me', { language: 'en' });

  await world.sendVerdict(report, { status: 'accepted' });

  expect(await pushedAfter(world, 0)).toMatchObject([
    { token: tokens[0], title: 'Sigorta şirketi yanıt verdi' },
    { token: tokens[1], title: 'The insurer has answered' },
  ]);
});

test('a topic that is turned off is not pushed', async ({ world }) => {
  const { driverB, confirm } = await waitingForBurak(world);

  await driverB.call('PATCH', '/v1/me', { pushTopics: ['insurer'] });

  expect(await confirm()).toEqual([]);
});

test('a token ends with its sign-in', async ({ world }) => {
  const { driverB, confirm } = await waitingForBurak(world);

  await world.http.post('/v1/auth/sign-out', {
    json: { refreshToken: driverB.session.refreshToken },
  });

  expect(await confirm()).toEqual([]);
});

test('a phone that has passed to another user gets none of the old user’s pushes', async ({
  world,
}) => {
  const { token, confirm } = await waitingForBurak(world);

  await givePushToken(await world.signIn('cem'), token);

  expect(await confirm()).toEqual([]);
});

test('a push that failed is sent later, once', async ({ world }) => {
  const { confirm } = await waitingForBurak(world);
  vi.spyOn(world.services.push, 'send').mockRejectedValueOnce(new Error('down'));
  expect(await confirm()).toEqual([]);

  await pushedAfter(world, MINUTE);

  expect(await pushedAfter(world, HOUR)).toHaveLength(1);
});

test('a delayed push is dropped when the driver has confirmed meanwhile', async ({ world }) => {
  const { driverB, report, confirm } = await waitingForBurak(world);
  vi.spyOn(world.services.push, 'send').mockRejectedValueOnce(new Error('down'));
  await confirm();

  await driverB.confirm(report);

  expect(await pushedAfter(world, MINUTE)).toEqual([]);
});

test('a token whose receipt says that the app is gone is not used again', async ({ world }) => {
  const { driverA, report, confirm } = await waitingForBurak(world);
  vi.spyOn(world.services.push, 'receipt').mockResolvedValue('unregistered');
  await confirm();
  await pushedAfter(world, HOUR);

  await driverA.saveParty(report, { statement: 'Duruyordum.' });

  expect(await confirm()).toHaveLength(1);
});

test('a delayed push is dropped when it is now the other driver who has not confirmed', async ({
  world,
}) => {
  const { driverB, report, confirm } = await waitingForBurak(world);
  vi.spyOn(world.services.push, 'send').mockRejectedValueOnce(new Error('down'));
  await confirm();

  await driverB.confirm(await driverB.saveParty(report, { statement: 'Duruyordum.' }));

  expect(await pushedAfter(world, MINUTE)).toEqual([]);
});
