import { HOUR } from '@tutanak/domain';
import { eraseAccount, giveEmail } from '@tutanak/test/account';
import { tracesOf } from '@tutanak/test/inspect';
import { addPhoto, declareMedia, downloadMedia, putChunk, sampleVideo } from '@tutanak/test/media';
import { SECTION_A, SECTION_B } from '@tutanak/test/samples';
import { test } from '@tutanak/test/server-test';
import {
  completedReport,
  confirmedReport,
  draftReport,
  driverWithPolicies,
  signedReport,
  submittedReport,
} from '@tutanak/test/stages';
import { describe, expect, vi } from 'vitest';
import { loadUser } from '../auth/users.ts';

describe('erasing an account', () => {
  test('leaves no trace of it on the disk', async ({ world }) => {
    const ayse = await world.signIn('ayse');
    const report = await ayse.saveParty(await ayse.startReport(), SECTION_A);
    const photo = await addPhoto(ayse, report);
    await giveEmail(world, ayse);
    const { remind, traffic } = await driverWithPolicies(world);
    await remind(traffic);
    await ayse.saveQuery('34ABC12');
    const hers = [
      ayse.session.account.id,
      'Ayşe Deneme',
      'ayse@example.com',
      SECTION_A.policyNo,
      '34ABC12',
      photo.id,
    ];
    expect(await tracesOf(world, hers)).toEqual(hers);

    await eraseAccount(world, ayse);

    expect(await tracesOf(world, hers)).toEqual([]);
  });

  for (const [leaver, stayer, gone, kept] of [
    ['driverA', 'driverB', SECTION_A, SECTION_B],
    ['driverB', 'driverA', SECTION_B, SECTION_A],
  ]) {
    test(`takes ${leaver}’s work out of an unfinished report`, async ({ world }) => {
      const { [leaver]: driver, report } = await completedReport(world);
      const photo = await addPhoto(driver, report);
      const halfSent = await sampleVideo({ sizeBytes: 1_500_000 });
      await putChunk((await declareMedia(driver, report, halfSent)).upload.url, halfSent);

      await eraseAccount(world, driver);

      const theirs = [driver.session.account.fullName, gone.statement, photo.id, halfSent.id];
      expect(await tracesOf(world, theirs)).toEqual([]);
    });

    test(`leaves ${stayer} their own section and photos`, async ({ world }) => {
      const { [leaver]: other, [stayer]: driver, report } = await completedReport(world);
      const photo = await addPhoto(driver, report);

      await eraseAccount(world, other);

      const [left] = await driver.list();
      expect((await driver.read(left)).parties).toMatchObject([{ section: kept }]);
      expect(await downloadMedia(driver, left, photo)).toEqual(photo.bytes);
    });
  }

  test('leaves the other driver a submitted report as it was', async ({ world }) => {
    const { driverA, driverB, report } = await submittedReport(world);
    const before = await driverB.read(report);

    await eraseAccount(world, driverA);

    expect(await driverB.read(report)).toEqual(before);
  });

  test('gives the same person an empty account if they come back', async ({ world }) => {
    const { driverA } = await submittedReport(world);

    await eraseAccount(world, driverA);

    expect(await (await world.signIn('ayse')).list()).toEqual([]);
  });

  test('leaves the guest a report that was signed on its phone', async ({ world }) => {
    const { driverA, driverB, report } = await signedReport(world);

    await eraseAccount(world, driverA);

    expect((await driverB.read(report)).signing).toEqual(report.signing);
  });

  test('leaves no hash of a guest’s identity number', async ({ world }) => {
    const { driverB } = await signedReport(world);
    const { nationalIdHash } = loadUser(world.services, driverB.session.account.id);

    await eraseAccount(world, driverB);

    expect(await tracesOf(world, [nationalIdHash])).toEqual([]);
  });

  test('lets an undelivered report reach the insurer without that number', async ({ world }) => {
    const { driverA, report } = await confirmedReport(world);
    const { insurer } = world.services;
    const outage = vi.spyOn(insurer, 'submitReport').mockRejectedValue(new Error('down'));
    await driverA.submit(report);
    await eraseAccount(world, driverA);

    outage.mockRestore();
    world.passTime(HOUR);
    await world.runDueWork();

    expect(insurer.submissions.get(report.id).parties).toMatchObject([
      { fullName: 'Ayşe Deneme', nationalId: null },
      { fullName: 'Burak Örnek', nationalId: expect.any(String) },
    ]);
  });
});

test('a phone that still holds an erased account’s draft is told that it is gone', async ({
  world,
}) => {
  const { driverA, report } = await draftReport(world);

  await eraseAccount(world, driverA);

  await expect((await world.signIn('ayse')).read(report)).rejects.toThrow('report_gone');
});
