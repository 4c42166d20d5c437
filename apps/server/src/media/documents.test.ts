import {
  declareMedia,
  downloadMedia,
  mediaUrl,
  sampleFile,
  samplePhoto,
  uploadMedia,
} from '@tutanak/test/media';
import { pdfImages } from '@tutanak/test/pdf';
import { sampleSignedVersion } from '@tutanak/test/samples';
import { test } from '@tutanak/test/server-test';
import { draftReport, submittingReport } from '@tutanak/test/stages';
import { expect } from 'vitest';

const licence = await samplePhoto({ kind: 'licence' });

test('a licence’s photo is outside the ten', async ({ world }) => {
  const { driverA, report } = await draftReport(world);
  for (let count = 0; count < 10; count++)
    await declareMedia(driverA, report, sampleFile(licence.bytes));

  expect((await uploadMedia(driverA, report, licence)).media).toHaveLength(11);
});

test('only its owner can download it', async ({ world }) => {
  const { driverA, driverB, report } = await submittingReport(world, licence);

  expect(await downloadMedia(driverA, report, licence)).toEqual(licence.bytes);
  await expect(downloadMedia(driverB, report, licence)).rejects.toMatchObject({ status: 404 });
  await expect(driverB.download(`${mediaUrl(report, licence)}/thumbnail`)).rejects.toMatchObject({
    status: 404,
  });
});

test('driver A uploads a guest’s, and cannot get it back', async ({ world }) => {
  const { driverA, report } = await draftReport(world);
  const media = [{ ...licence.declaration, id: licence.id, role: 'B' }];
  await driverA.sign(report, sampleSignedVersion({ ...report, media }));

  await uploadMedia(driverA, report, licence);

  await expect(downloadMedia(driverA, report, licence)).rejects.toMatchObject({ status: 404 });
});

test('the insurer gets it as a file, and no PDF holds it', async ({ world, insurerPeer }) => {
  const { report } = await submittingReport(world, licence);

  await world.runDueWork();

  expect(insurerPeer.files.get(licence.id)).toEqual(licence.bytes);
  expect(pdfImages(insurerPeer.fake.submissions.get(report.id).pdf)).toEqual([]);
});
