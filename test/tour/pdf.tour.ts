import { execFileSync } from 'node:child_process';
import { mkdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { test as base } from '@playwright/test';
import { MEDIA_LIMITS, MINUTE } from '@tutanak/domain';
import { sampleSignedVersion } from '@tutanak/test/samples';
import { LOOK } from '../browser/look.ts';
import { declareMedia, samplePhoto, sampleVideo, uploadMedia } from '../support/media.ts';
import { downloadPdf } from '../support/pdf.ts';
import { SECTION_A } from '../support/samples.ts';
import { completedReport, draftReport } from '../support/stages.ts';
import { openWorld, type World } from '../support/world.ts';
import { FOREIGN_PROSE, worstCaseReport } from '../support/worst-case.ts';

// These need the server alone, and no browser.
const test = base.extend<{ world: World }>({
  world: async ({}, provide) => {
    const world = await openWorld();
    await provide(world);
    await world.close();
  },
});

const UPRIGHT = { width: 240, height: 320 };

/** Keeps the PDF, and a picture of each of its pages. */
async function keep(name, pdf) {
  const path = join(LOOK.folder, `pdf-${name}`);
  await mkdir(LOOK.folder, { recursive: true });
  await writeFile(`${path}.pdf`, pdf);
  execFileSync('pdftoppm', ['-png', '-r', '110', `${path}.pdf`, path]);
}

function cameraShot({ scene }, size = {}) {
  return samplePhoto({ takenAt: scene.occurredAt, coordinates: scene.coordinates, ...size });
}

async function confirmBoth({ driverA, driverB, report }) {
  return driverA.confirm(await driverB.confirm(await driverB.read(report)));
}

test('the PDF of a short report', async ({ world }) => {
  const stage = await completedReport(world);
  const { driverA, driverB, report } = stage;
  for (const driver of [driverA, driverA, driverA, driverB]) {
    await uploadMedia(driver, report, await cameraShot(report));
  }
  await driverA.submit(await confirmBoth(stage));
  await world.runDueWork();
  await world.sendVerdict(report, { status: 'accepted', faultShares: { A: 0, B: 100 } });

  await keep('short', await downloadPdf(driverA, report));
});

test('the PDF of a report with every box full', async ({ world }) => {
  const stage = await worstCaseReport(world);
  const { driverA, driverB, report } = stage;
  await driverB.saveParty(report, { policyholder: 'محمد 王 🚗 Дмитрий' });
  await uploadMedia(driverB, report, await samplePhoto());
  for (let count = 1; count < MEDIA_LIMITS.photo.count; count++) {
    await uploadMedia(driverA, report, await cameraShot(report, count > 6 ? UPRIGHT : {}));
  }
  const video = await sampleVideo();
  await declareMedia(driverA, report, video);
  await confirmBoth(stage);
  world.passTime(2 * MINUTE);
  await driverA.submit(await uploadMedia(driverA, report, video));
  await world.runDueWork();
  await world.sendVerdict(report, { status: 'rejected', reason: 'Poliçe numarası hatalı.' });

  await keep('worst-case', await downloadPdf(driverA, report));
});

for (const [script, prose] of Object.entries(FOREIGN_PROSE)) {
  test(`the PDF of a statement in ${script}`, async ({ world }) => {
    const { driverA, driverB, report } = await completedReport(world);
    await driverB.saveParty(report, { language: 'en', statement: prose.repeat(3) });

    await keep(script, await downloadPdf(driverA, report));
  });
}

test('the PDF of a draft', async ({ world }) => {
  const { driverA, report } = await draftReport(world);

  await keep('draft', await downloadPdf(driverA, report));
});

test('a one-sided PDF', async ({ world }) => {
  const { driverA, report } = await draftReport(world);
  const statement = 'Kırmızı ışıkta beklerken arkadan çarpan beyaz araç durmadan uzaklaştı.';
  await driverA.saveParty(report, {
    ...SECTION_A,
    statement,
    otherPlate: '06 ORN 2??',
  });
  await uploadMedia(driverA, report, await cameraShot(report));

  await keep('one-sided', await downloadPdf(driverA, report, 'pdf/one-sided'));
});

test('a PDF signed on one phone', async ({ world }) => {
  const { driverA, report } = await draftReport(world);
  await uploadMedia(driverA, report, await cameraShot(report));
  await declareMedia(driverA, report, await cameraShot(report));
  await driverA.sign(report, sampleSignedVersion(await driverA.read(report)));

  await keep('signed', await downloadPdf(driverA, report, 'pdf/signed'));
});
