import { hash } from 'node:crypto';
import { fingerprintOf } from '@tutanak/domain';
import { downloadMedia } from '@tutanak/test/media';
import { downloadPdf, pdfText } from '@tutanak/test/pdf';
import { sampleReport } from '@tutanak/test/samples';
import { expect } from 'vitest';
import { REPORTS, shapeOf, test } from './release-test.ts';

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
