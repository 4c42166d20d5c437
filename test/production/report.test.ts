import { MEGABYTE } from '@tutanak/domain';
import { pdfText } from '@tutanak/test/pdf';
import { expect } from 'vitest';
import { samplePhoto, sampleVideo, uploadMedia } from '../support/media.ts';
import { completedReport, confirmedReport } from '../support/stages.ts';
import { PATIENTLY, test } from './deployment.ts';

async function deliveredReport(deployment, files = []) {
  const { driverA, driverB, report } = await completedReport(deployment);
  for (const file of files) await uploadMedia(driverA, report, file);
  const reviewed = await driverA.read(report);
  await driverA.confirm(reviewed);
  await driverB.confirm(reviewed);
  await driverA.submit(reviewed);
  await expect.poll(() => driverA.read(report), PATIENTLY).toMatchObject({ state: 'submitted' });
  return { driverB, report };
}

test('a report goes from sign-in to accepted through the production entry', async ({
  deployment,
}) => {
  const { driverB, report } = await deliveredReport(deployment);

  await deployment.sendVerdict(report);

  expect(await driverB.read(report)).toMatchObject({ state: 'accepted' });
});

test('the insurer gets the report as a PDF', async ({ deployment }) => {
  const { report } = await deliveredReport(deployment);

  expect(pdfText(deployment.insurer.fake.submissions.get(report.id).pdf)).toContain('Ayşe Deneme');
});

test('the insurer gets each file byte for byte', async ({ deployment }) => {
  const files = [await samplePhoto(), await sampleVideo({ sizeBytes: 2_500_000 })];

  await deliveredReport(deployment, files);

  expect(files.map(({ id, bytes }) => deployment.insurer.files.get(id).equals(bytes))).toEqual([
    true,
    true,
  ]);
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

test('the server outlives an insurer that answers before it has read a large report', async ({
  deployment,
}) => {
  const { insurer, server } = deployment;
  const { driverA, driverB, report } = await completedReport(deployment);
  for (let shot = 0; shot < 6; shot++)
    await uploadMedia(driverA, report, await samplePhoto({ width: 2048, height: 1536 }));
  const whole = await uploadMedia(driverA, report, await sampleVideo({ sizeBytes: 40 * MEGABYTE }));
  await driverB.confirm(whole);
  await driverA.confirm(whole);
  insurer.become('failing');
  await driverA.submit(whole);
  await expect.poll(server.output, PATIENTLY).toContain('submission not delivered');

  insurer.recover();
  await deployment.admin('retry', report.id);

  await expect.poll(() => driverA.read(report), PATIENTLY).toMatchObject({ state: 'submitted' });
});
