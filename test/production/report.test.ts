import { expect } from 'vitest';
import { samplePhoto, sampleVideo, uploadMedia } from '../support/media.ts';
import { completedReport } from '../support/stages.ts';
import { PATIENTLY, test } from './deployment.ts';

test('a report goes from sign-in to accepted through the production entry', async ({
  deployment,
}) => {
  const { insurer } = deployment;
  const { driverA, driverB, report } = await completedReport(deployment);
  const photo = await samplePhoto();
  const video = await sampleVideo({ sizeBytes: 2_500_000 });
  await uploadMedia(driverA, report, photo);
  const reviewed = await uploadMedia(driverB, report, video);
  await driverA.confirm(reviewed);
  await driverB.confirm(reviewed);

  await driverA.submit(reviewed);
  await expect.poll(() => driverA.read(report), PATIENTLY).toMatchObject({ state: 'submitted' });
  await deployment.sendVerdict(report);

  expect(await driverB.read(report)).toMatchObject({ state: 'accepted' });
  expect(insurer.fake.submissions.get(report.id).pdf.toString('latin1', 0, 5)).toBe('%PDF-');
  expect(insurer.files.get(photo.id).equals(photo.bytes)).toBe(true);
  expect(insurer.files.get(video.id).equals(video.bytes)).toBe(true);
});
