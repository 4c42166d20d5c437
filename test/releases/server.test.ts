import { hash } from 'node:crypto';
import { mkdirSync } from 'node:fs';
import { join } from 'node:path';
import { fingerprintOf } from '@tutanak/domain';
import { eraseAccount } from '@tutanak/test/account';
import { tracesOf } from '@tutanak/test/inspect';
import { downloadMedia } from '@tutanak/test/media';
import { downloadPdf, pdfText } from '@tutanak/test/pdf';
import { sampleReport } from '@tutanak/test/samples';
import Sqlite from 'better-sqlite3';
import { expect } from 'vitest';
import { successorOf } from '../../apps/mobile/src/reports/report-list.ts';
import { DATABASE_FILE } from '../../apps/server/src/db/database.ts';
import { REPORTS, shapeOf, test, writeServerData } from './release-test.ts';

async function open(world, name) {
  const ayse = await world.signIn('ayse');
  return { ayse, report: await ayse.read({ id: REPORTS[name] }) };
}

const STATES = [
  ['draft', 'draft'],
  ['awaitingPartyB', 'awaiting_party_b'],
  ['awaitingConfirm', 'awaiting_confirm'],
  ['signed', 'awaiting_party_b'],
  ['signedAndClaimed', 'awaiting_confirm'],
  ['submitting', 'submitting'],
  ['submitted', 'submitted'],
  ['accepted', 'accepted'],
  ['rejected', 'rejected'],
  ['withdrawn', 'withdrawn'],
];

test.for(STATES)(
  'the report "%s" opens in today’s shape, as %s',
  async ([name, state], { world }) => {
    const { report } = await open(world, name);

    expect([report.state, shapeOf(report)]).toEqual([state, shapeOf(sampleReport())]);
  },
);

test.for(['submitting', 'submitted', 'accepted', 'rejected'])(
  'the report "%s" keeps the fingerprint that was confirmed',
  async (name, { world }) => {
    const { report } = await open(world, name);

    expect((await world.http.get(`/verify/${fingerprintOf(report)}`)).status).toBe(200);
  },
);

test.for(['signed', 'signedAndClaimed'])(
  'the report "%s" keeps the fingerprint that was signed',
  async (name, { world }) => {
    const { signing } = (await open(world, name)).report;

    expect(fingerprintOf(signing.content)).toBe(signing.fingerprint);
  },
);

test('an accepted report’s PDF still says what its drivers stated', async ({ world }) => {
  const { ayse, report } = await open(world, 'accepted');

  expect(pdfText(await downloadPdf(ayse, report))).toContain(
    'Şeridimde bekliyordum. Arkamdaki araç, aracımın arkasına temas etti.',
  );
});

test('an accepted report still has its photo', async ({ world }) => {
  const { ayse, report } = await open(world, 'accepted');
  const [photo] = report.media;

  expect(hash('sha256', await downloadMedia(ayse, report, photo))).toBe(photo.sha256);
});

test('a submission that was queued is delivered', async ({ world }) => {
  await world.runDueWork();

  expect((await open(world, 'submitting')).report.state).toBe('submitted');
});

test('a submitted report takes its verdict', async ({ world }) => {
  await world.sendVerdict({ id: REPORTS.submitted }, { status: 'accepted' });

  expect((await open(world, 'submitted')).report.state).toBe('accepted');
});

test('a rejected report can be corrected', async ({ world }) => {
  const { ayse, report } = await open(world, 'rejected');

  expect((await ayse.correct(report)).state).toBe('awaiting_confirm');
});

test('a signed version is not sent by the upgrade', async ({ world }) => {
  await world.runDueWork();

  expect(world.services.insurer.submissions.has(REPORTS.signed)).toBe(false);
});

test('a signed version is sent when A asks, unchanged and without the guest’s number', async ({
  world,
}) => {
  const { ayse, report } = await open(world, 'signed');

  await ayse.submit(await ayse.saveParty(report, { statement: 'Sonradan değiştirdim.' }));
  await world.runDueWork();

  expect(world.services.insurer.submissions.get(report.id)).toMatchObject({
    fingerprint: report.signing.fingerprint,
    parties: [
      { section: { statement: 'Kırmızı ışıkta bekliyordum.' } },
      { verified: false, nationalId: null },
    ],
  });
});

test('a guest who never claimed finds the report in their account', async ({ world }) => {
  expect(await (await world.signIn('burak')).list()).toContainEqual(
    expect.objectContaining({ id: REPORTS.signed }),
  );
});

test('a version that was edited after signing is still readable as it was signed', async ({
  world,
}) => {
  const { ayse, report } = await open(world, 'signedAndClaimed');

  expect(pdfText(await downloadPdf(ayse, report, 'pdf/signed'))).toContain(
    'Kırmızı ışıkta bekliyordum.',
  );
});

test('erasing an account erases what it added after signing', async ({ world }) => {
  await eraseAccount(world, await world.signIn('ayse'));

  expect(await tracesOf(world, ['İmzadan sonra değiştirdim.'])).toEqual([]);
});

test('a backup of that release restores', async ({ world }) => {
  const backup = join(await world.backUp(), '../tutanak-20270101T000000000Z');
  mkdirSync(backup);
  writeServerData(backup);
  const leap = `UPDATE reports SET version = version + 1000000 WHERE state NOT IN ('accepted', 'rejected', 'withdrawn')`;
  new Sqlite(join(backup, DATABASE_FILE)).exec(leap).close();
  const { version } = (await open(world, 'awaitingConfirm')).report;

  await world.restore(backup);

  expect((await open(world, 'awaitingConfirm')).report.lostVersions).toMatchObject([
    { after: version },
  ]);
});

test('what A added after signing is kept when the signed version is sent', async ({ world }) => {
  const { ayse, report } = await open(world, 'signed');

  await ayse.submit(await ayse.saveParty(report, { statement: 'Sonradan ekledim.' }));

  const kept = await ayse.read({ id: successorOf(report.id, await ayse.list()) });
  expect(kept.parties[0].section.statement).toBe('Sonradan ekledim.');
});

test('a driver B who claimed a signed version can still withdraw it', async ({ world }) => {
  const { report } = await open(world, 'signedAndClaimed');

  expect((await (await world.signIn('burak')).withdraw(report)).state).toBe('withdrawn');
});
