import { partyOf } from '@tutanak/domain';
import { sampleSignedVersion } from '@tutanak/test/samples';
import { test } from '@tutanak/test/server-test';
import { draftReport, signedReport } from '@tutanak/test/stages';
import { expect } from 'vitest';

test('after B’s claim both confirm and submit as usual', async ({ world }) => {
  const { driverA, driverB, report } = await signedReport(world);

  const claimed = await driverB.claim(report);
  await driverB.confirm(claimed);
  await driverA.confirm(claimed);

  expect(await driverA.submit(claimed)).toMatchObject({ state: 'submitting' });
});

test('a claim replaces the typed name with the verified one', async ({ world }) => {
  const { driverA, driverB, report } = await draftReport(world);
  await driverA.sign(report, sampleSignedVersion(report, { fullName: 'burak o.' }));

  const claimed = await driverB.claim(report);

  expect(partyOf(claimed, 'B').fullName).toBe(driverB.session.account.fullName);
});

test('nobody with another identity number can claim', async ({ world }) => {
  const { report } = await signedReport(world);
  const stranger = await world.signIn('cem');

  await expect(stranger.claim(report)).rejects.toMatchObject({
    status: 404,
    code: 'not_the_signer',
  });
});

test('nobody can claim what a visitor signed', async ({ world }) => {
  const { driverA, driverB, report } = await draftReport(world);
  const version = sampleSignedVersion(report, { maskedId: 'C0*****47' });
  await driverA.sign(report, { ...version, nationalId: null });

  await expect(driverB.claim(report)).rejects.toMatchObject({ code: 'not_the_signer' });
});

test('a claim that comes before A’s phone is online is told to wait', async ({ world }) => {
  const { driverB, report } = await draftReport(world);

  await expect(driverB.claim(report)).rejects.toMatchObject({ code: 'report_not_arrived' });
});

test('claiming again keeps the confirmations', async ({ world }) => {
  const { driverB, report } = await signedReport(world);
  const confirmed = await driverB.confirm(await driverB.claim(report));

  expect(await driverB.claim(report)).toEqual(confirmed);
});

test('B can still claim, to read it, a report that A has withdrawn', async ({ world }) => {
  const { driverA, driverB, report } = await signedReport(world);
  await driverA.withdraw(report);

  await driverB.claim(report);

  expect(await driverB.read(report)).toMatchObject({ state: 'withdrawn', signing: report.signing });
});
