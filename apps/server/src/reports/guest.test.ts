import { BLANK_SECTION, partyOf } from '@tutanak/domain';
import { givePushToken } from '@tutanak/test/account';
import { addPhoto } from '@tutanak/test/media';
import { sampleSignedVersion, SECTION_A, SECTION_B } from '@tutanak/test/samples';
import { test } from '@tutanak/test/server-test';
import { completedReport, draftReport, signedReport } from '@tutanak/test/stages';
import { describe, expect } from 'vitest';

test.for([
  ['burak ornek', 1],
  ['Berk Başkası', 0],
])(
  'a guest who typed the name %s, and first signs in later, finds %i reports',
  async ([fullName, count], { world }) => {
    const ayse = await world.signIn('ayse');
    const report = await ayse.startReport();
    await ayse.sign(report, sampleSignedVersion(report, { fullName }));

    expect(await (await world.signIn('burak')).list()).toHaveLength(count);
  },
);

test('a namesake with another number does not find it', async ({ world }) => {
  await signedReport(world);

  expect(await (await world.signIn(world.addIdentity('Burak Örnek'))).list()).toEqual([]);
});

test('a guest who has the app is told', async ({ world }) => {
  await givePushToken(await world.signIn('burak'));

  await signedReport(world);
  await world.runDueWork();

  expect(world.services.push.sent).toMatchObject([{ title: 'Adınıza bir tutanak imzalandı' }]);
});

test('"This was not me" alerts the operator, once', async ({ world }) => {
  const { driverB, report } = await signedReport(world);

  await driverB.dispute(report);
  await driverB.dispute(report);

  expect(world.alerts()).toEqual(['signing_disputed']);
});

describe('when B had joined on their own phone', () => {
  async function signAfterJoining(world, section = SECTION_B) {
    const stage = await completedReport(world);
    const { driverA, driverB, report } = stage;
    await addPhoto(driverB, report);
    const version = sampleSignedVersion(await driverA.read(report), { section });
    await driverA.sign(report, {
      ...version,
      guestIdKind: 'account',
      guestNumber: null,
      files: [],
    });
    await world.runDueWork();
    return stage;
  }

  test('the signing goes as unverified, with B’s number and photo', async ({ world }) => {
    const { report } = await signAfterJoining(world);

    expect(world.services.insurer.submissions.get(report.id)).toMatchObject({
      parties: [{}, { verified: false, nationalId: '22222222220' }],
      media: [{ role: 'B', status: 'uploaded' }],
    });
  });

  test('what B wrote there is kept for B if the signed version differs', async ({ world }) => {
    const { driverB } = await signAfterJoining(world, { ...SECTION_B, statement: 'Başka türlü.' });

    const [own] = await driverB.list();

    expect(await driverB.read(own)).toMatchObject({
      origin: { because: 'signed' },
      parties: [{ section: SECTION_B }],
    });
  });
});

test('someone else who had joined keeps their work, and cannot read the signed report', async ({
  world,
}) => {
  const { driverA, report } = await draftReport(world);
  const cem = await world.signIn('cem');
  await cem.scan(report);

  await driverA.sign(report, sampleSignedVersion(report));

  expect(await cem.list()).toMatchObject([{ origin: { kind: 'departure', reportId: report.id } }]);
});

describe('the correction of a rejected signing', () => {
  async function correction(world) {
    const stage = await signedReport(world);
    await world.runDueWork();
    await world.sendVerdict(stage.report, { status: 'rejected' });
    return { ...stage, report: await stage.driverA.correct(stage.report) };
  }

  test('carries both sections, and no signature', async ({ world }) => {
    expect((await correction(world)).report).toMatchObject({
      signing: null,
      parties: [
        { section: SECTION_A, confirmedAt: null },
        { section: SECTION_B, confirmedAt: null },
      ],
    });
  });

  test('can be signed afresh', async ({ world }) => {
    const { driverA, report } = await correction(world);

    expect((await driverA.sign(report, sampleSignedVersion(report))).state).toBe('submitting');
  });

  test.for([
    ['burak', SECTION_B],
    ['cem', BLANK_SECTION],
  ])(
    'gives the guest’s section to the guest alone: %s joins',
    async ([name, section], { world }) => {
      const { report } = await correction(world);

      const joined = await (await world.signIn(name)).scan(report);

      expect(partyOf(joined, 'B')).toMatchObject({ verified: true, section });
    },
  );
});
