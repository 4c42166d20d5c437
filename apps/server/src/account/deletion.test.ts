import { DAY, dayInIstanbul, formatDay, MINUTE } from '@tutanak/domain';
import { eraseAccount, giveEmail, requestDeletion } from '@tutanak/test/account';
import { test } from '@tutanak/test/server-test';
import { completedReport } from '@tutanak/test/stages';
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
