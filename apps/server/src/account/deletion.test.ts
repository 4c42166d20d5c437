import { DAY, dayInIstanbul, formatDay, MINUTE } from '@tutanak/domain';
import { eraseAccount, giveEmail, requestDeletion } from '@tutanak/test/account';
import { tracesOf } from '@tutanak/test/inspect';
import { test } from '@tutanak/test/server-test';
import { completedReport } from '@tutanak/test/stages';
import Sqlite from 'better-sqlite3';
import { describe, expect } from 'vitest';

describe('a deletion request', () => {
  test('ends every sign-in at once', async ({ world }) => {
    const otherPhone = await world.signIn('ayse');

    await requestDeletion(await world.signIn('ayse'));

    await expect(otherPhone.list()).rejects.toMatchObject({ code: 'unauthenticated' });
  });

  test('closes the account to a new sign-in that has not chosen to keep it', async ({ world }) => {
    await requestDeletion(await world.signIn('ayse'));

    const returned = await world.signIn('ayse');

    await expect(returned.list()).rejects.toMatchObject({ code: 'deletion_pending' });
  });

  test('can be taken back until the fourteen days are over', async ({ world }) => {
    const { driverA, report } = await completedReport(world);
    await requestDeletion(driverA);
    world.passTime(14 * DAY - MINUTE);
    await world.runDueWork();
    const returned = await world.signIn('ayse');

    await returned.call('DELETE', '/v1/me/deletion');

    world.passTime(DAY);
    await world.runDueWork();
    expect(await returned.list()).toMatchObject([{ id: report.id }]);
  });

  test('is acknowledged by mail, and so is the erasure', async ({ world }) => {
    const ayse = await world.signIn('ayse');
    await giveEmail(world, ayse);

    await eraseAccount(world, ayse);

    const today = formatDay(dayInIstanbul(world.services.now()));
    expect(world.services.mailer.sent).toMatchObject([
      { to: 'ayse@example.com', text: expect.stringContaining(`will be erased on ${today}`) },
      { to: 'ayse@example.com', subject: 'Your account has been erased' },
    ]);
  });

  test('that was taken back is not acknowledged late', async ({ world }) => {
    const ayse = await world.signIn('ayse');
    await giveEmail(world, ayse);
    await requestDeletion(ayse);
    const returned = await world.signIn('ayse');

    await returned.call('DELETE', '/v1/me/deletion');
    await world.runDueWork();

    expect(world.services.mailer.sent).toEqual([]);
  });
});

test('an account that is erased during a backup is gone from the disk soon after', async ({
  world,
}) => {
  const ayse = await world.signIn('ayse');
  const backupReader = new Sqlite(world.services.db.$client.name).exec(
    'BEGIN; SELECT * FROM users',
  );
  await eraseAccount(world, ayse);
  expect(await tracesOf(world, ['Ayşe Deneme'])).toEqual(['Ayşe Deneme']);

  backupReader.close();
  await world.runDueWork();

  expect(await tracesOf(world, ['Ayşe Deneme'])).toEqual([]);
});

test('a deletion that was asked for since the backup survives a restore', async ({ world }) => {
  const ayse = await world.signIn('ayse');
  const backup = await world.backUp();
  await requestDeletion(ayse);

  await world.restore(backup);

  expect((await world.signIn('ayse')).session.account.deletionRequestedAt).not.toBeNull();
});

test('an account that was kept since the backup is not erased by a restore', async ({ world }) => {
  await requestDeletion(await world.signIn('ayse'));
  const backup = await world.backUp();
  await (await world.signIn('ayse')).call('DELETE', '/v1/me/deletion');

  await world.restore(backup);

  expect((await world.signIn('ayse')).session.account.deletionRequestedAt).toBeNull();
});
