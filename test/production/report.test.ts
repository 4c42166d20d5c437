import { expect } from 'vitest';
import { samplePhoto, sampleVideo, uploadMedia } from '../support/media.ts';
import { completedReport, confirmedReport } from '../support/stages.ts';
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

test('the other driver is asked to confirm through the push service', async ({ deployment }) => {
  const { driverA, driverB, report } = await completedReport(deployment);
  const token = 'ExponentPushToken[burak]';
  await driverB.call('PUT', '/v1/me/push-token', { token });

  await driverA.confirm(report);

  await expect.poll(() => deployment.expo.received, PATIENTLY).toMatchObject([{ to: token }]);
});

test('a verified address gets the PDF through the mail server', async ({ deployment }) => {
  const { received } = deployment.smtp;
  const { driverA, report } = await confirmedReport(deployment);
  await driverA.call('POST', '/v1/me/email-code', { email: 'ayse@posta.example', language: 'tr' });
  const [code] = /\d{6}/.exec(received[0].text);
  await driverA.call('PUT', '/v1/me/email', { code });

  await driverA.submit(report);

  await expect
    .poll(() => received[1], PATIENTLY)
    .toMatchObject({
      to: ['ayse@posta.example'],
      attachments: [{ contentType: 'application/pdf' }],
    });
});
