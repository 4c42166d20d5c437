import { fingerprintOf, partyOf } from '@tutanak/domain';
import { sampleSignedVersion, SECTION_A, SECTION_B } from '@tutanak/test/samples';
import { test } from '@tutanak/test/server-test';
import { completedReport, draftReport, signedReport } from '@tutanak/test/stages';
import { expect } from 'vitest';

test('a signed report waits for driver B, who is on it unverified', async ({ world }) => {
  const { report } = await signedReport(world);

  expect(report.state).toBe('awaiting_party_b');
  expect(partyOf(report, 'B')).toMatchObject({ verified: false, section: SECTION_B });
});

test('a signed report is closed to its join code', async ({ world }) => {
  const { driverA, driverB, report } = await draftReport(world);
  await driverA.sign(report, sampleSignedVersion(report));

  await expect(driverB.scan(report)).rejects.toMatchObject({ code: 'join_code_invalid' });
});

test('sending the signed version again changes nothing', async ({ world }) => {
  const { driverA, report, signedVersion } = await signedReport(world);

  expect(await driverA.sign(report, signedVersion)).toEqual(report);
});

test('A cannot replace what B signed', async ({ world }) => {
  const { driverA, report } = await signedReport(world);
  const rewritten = sampleSignedVersion(report, {
    section: { ...SECTION_B, statement: 'Kusur bende.' },
  });

  await expect(driverA.sign(report, rewritten)).rejects.toMatchObject({ code: 'report_signed' });
});

test('A cannot remove the driver who signed', async ({ world }) => {
  const { driverA, report } = await signedReport(world);

  await expect(driverA.separate(report)).rejects.toMatchObject({ code: 'report_signed' });
});

test('a signed report cannot be confirmed before B has claimed it', async ({ world }) => {
  const { driverA, report } = await signedReport(world);

  await expect(driverA.confirm(report)).rejects.toMatchObject({ code: 'report_incomplete' });
});

test('content that does not match its fingerprint is refused', async ({ world }) => {
  const { driverA, report } = await draftReport(world);
  const version = sampleSignedVersion(report);
  version.content.parties[0].section = { ...SECTION_A, statement: 'Sonradan yazıldı.' };

  await expect(driverA.sign(report, version)).rejects.toMatchObject({
    code: 'signed_version_mismatch',
  });
});

test('text with stray spaces keeps the fingerprint that was signed', async ({ world }) => {
  const { driverA, report } = await draftReport(world);
  const scene = { ...report.scene, addressText: 'Otopark,  kat -2 ' };
  const version = sampleSignedVersion({ ...report, scene });

  const { signing } = await driverA.sign(report, version);

  expect(signing.fingerprint).toBe(version.fingerprint);
});

test('A cannot sign under another identity number', async ({ world }) => {
  const { driverA, report } = await draftReport(world);
  const version = sampleSignedVersion(report);
  version.content.parties[0].maskedId = '99*******99';
  version.fingerprint = fingerprintOf(version.content);

  await expect(driverA.sign(report, version)).rejects.toMatchObject({
    code: 'signed_version_mismatch',
  });
});

test('a version with required details missing is refused', async ({ world }) => {
  const { driverA, report } = await draftReport(world);
  const version = sampleSignedVersion(report, { section: { ...SECTION_B, plate: '' } });

  await expect(driverA.sign(report, version)).rejects.toMatchObject({ code: 'report_incomplete' });
});

test('someone who joined before the signed version arrived keeps their work', async ({ world }) => {
  const { driverA, driverB, report } = await completedReport(world);

  await driverA.sign(report, sampleSignedVersion(report));

  const [ownDraft] = await driverB.list();
  expect((await driverB.read(ownDraft)).parties).toMatchObject([{ section: SECTION_B }]);
});

test('a signed version that arrives after a withdrawal is kept', async ({ world }) => {
  const { driverA, report } = await draftReport(world);
  await driverA.withdraw(report);
  const version = sampleSignedVersion(report);

  expect(await driverA.sign(report, version)).toMatchObject({
    state: 'withdrawn',
    signing: { fingerprint: version.fingerprint },
  });
});
