import { fingerprintOf, HOUR, instantAfter, maskId } from '@tutanak/domain';
import { sampleScene, sampleSignedVersion, SECTION_A, SECTION_B } from '@tutanak/test/samples';
import { test } from '@tutanak/test/server-test';
import { draftReport, signedReport } from '@tutanak/test/stages';
import { expect } from 'vitest';
import { IDENTITIES } from '../../../../dev/identities.ts';
import { encryptedGuestNumber } from '../report-store/signed-version.ts';

/** Ayşe's phone sends what `versionFor` makes of her draft. Gives what the insurer then has. */
async function deliver(world, versionFor) {
  const { driverA, report } = await draftReport(world);
  await driverA.sign(report, versionFor(report));
  await world.runDueWork();
  return world.services.insurer.submissions.get(report.id);
}

test('what both have signed goes to the insurer, with the guest unverified', async ({ world }) => {
  const { report, signedVersion } = await signedReport(world);

  await world.runDueWork();

  expect(world.services.insurer.submissions.get(report.id)).toMatchObject({
    fingerprint: signedVersion.fingerprint,
    signing: { notes: [] },
    parties: [
      { verified: true, nationalId: '11111111110', confirmedAt: signedVersion.signedAt },
      { verified: false, nationalId: '22222222220', confirmedAt: signedVersion.signedAt },
    ],
  });
});

test('a visitor’s report goes with the passport number', async ({ world }) => {
  const { parties } = await deliver(world, (report) => ({
    ...sampleSignedVersion(report, { maskedId: 'C0*****47' }),
    guestIdKind: 'passport',
    guestNumber: 'C01X00T47',
  }));

  expect(parties[1]).toMatchObject({ nationalId: null, passportNo: 'C01X00T47' });
});

test('driver A’s own number is not passed on as the guest’s', async ({ world }) => {
  const { nationalId } = IDENTITIES.ayse;

  const sent = await deliver(world, (report) => ({
    ...sampleSignedVersion(report, { maskedId: maskId(nationalId) }),
    guestNumber: nationalId,
  }));

  expect(sent).toMatchObject({
    signing: { notes: ['guest_number_missing'] },
    parties: [{}, { nationalId: null }],
  });
});

test('a wrong clock is noted, and bars nothing', async ({ world }) => {
  const scene = { ...sampleScene(), occurredAt: instantAfter(new Date(), HOUR) };

  const { signing } = await deliver(world, (report) => sampleSignedVersion({ ...report, scene }));

  expect(signing.notes).toEqual(['clock_wrong']);
});

test('the guest’s number is forgotten once the insurer has it', async ({ world }) => {
  const { report } = await signedReport(world);

  await world.runDueWork();

  expect(encryptedGuestNumber(world.services, report.id)).toBeNull();
});

test('sending the signed version again changes nothing', async ({ world }) => {
  const { driverA, report, signedVersion } = await signedReport(world);

  expect(await driverA.sign(report, signedVersion)).toEqual(report);
});

test('a signed report is not edited', async ({ world }) => {
  const { driverA, report } = await signedReport(world);

  await expect(driverA.saveParty(report, { statement: 'Sonradan.' })).rejects.toMatchObject({
    code: 'report_closed',
  });
});

test('A cannot replace what B signed', async ({ world }) => {
  const { driverA, report } = await signedReport(world);
  const rewritten = sampleSignedVersion(report, {
    section: { ...SECTION_B, statement: 'Kusur bende.' },
  });

  await expect(driverA.sign(report, rewritten)).rejects.toMatchObject({ code: 'report_signed' });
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
  const version = sampleSignedVersion({
    ...report,
    scene: { ...report.scene, addressText: 'Otopark,  kat -2 ' },
  });

  await driverA.sign(report, version);

  expect(await world.http.get(`/verify/${version.fingerprint}`).text()).toContain(
    'Signed on one phone',
  );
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

test('a signed version that arrives after a withdrawal is sent', async ({ world }) => {
  const { driverA, report } = await draftReport(world);
  await driverA.withdraw(report);

  expect((await driverA.sign(report, sampleSignedVersion(report))).state).toBe('submitting');
});
