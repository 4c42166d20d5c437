import { giveEmail, givePushToken } from '@tutanak/test/account';
import { SECTION_A } from '@tutanak/test/samples';
import { test } from '@tutanak/test/server-test';
import { draftReport, signedReport, submittedReport } from '@tutanak/test/stages';
import { expect } from 'vitest';

const exportOf = (driver) => driver.call('GET', '/v1/me/export');

test('the export holds each kind of data that is kept about the user', async ({ world }) => {
  const { driverA, signedVersion } = await signedReport(world);
  await giveEmail(world, driverA);
  await driverA.call('GET', '/v1/policies');
  await driverA.queryPlate('34ABC12');

  expect(await exportOf(driverA)).toMatchObject({
    account: { fullName: 'Ayşe Deneme', maskedId: '11*******10', email: 'ayse@example.com' },
    signIns: [{ getsPushes: false }],
    reports: [{ parties: [{ section: SECTION_A }, { role: 'B' }] }],
    signedVersions: [{ signatures: signedVersion.signatures }],
    policies: expect.arrayContaining([expect.objectContaining({ policyNo: '700100101' })]),
    damageQueries: [{ inputValue: '34ABC12' }],
  });
});

test('the export holds nobody else’s reports', async ({ world }) => {
  await signedReport(world);

  expect(await exportOf(await world.signIn('cem'))).toMatchObject({
    reports: [],
    signedVersions: [],
  });
});

test('the export holds no full identity number and no token', async ({ world }) => {
  const { driverA } = await submittedReport(world);
  const pushToken = await givePushToken(driverA);
  const [sessionId] = driverA.session.refreshToken.split('.');
  const numbers = [...world.services.authProvider.identities.values()].map((one) => one.nationalId);

  const text = JSON.stringify(await exportOf(driverA));

  for (const secret of [...numbers, pushToken, sessionId]) expect(text).not.toContain(secret);
});

test('the export holds no join code', async ({ world }) => {
  const { driverA, report } = await draftReport(world);

  expect(JSON.stringify(await exportOf(driverA))).not.toContain(report.invite.code);
});
