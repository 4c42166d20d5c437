import { expect } from '@playwright/test';
import { test } from '../browser/browser-test.ts';
import { t } from '../browser/look.ts';
import { takeSuggestedPhotos } from '../browser/report-steps.ts';
import { declareMedia, samplePhoto } from '../support/media.ts';
import { completedReport } from '../support/stages.ts';

const photo = (number) => new RegExp(`^${t('media.name.photo', { number })},`);
const video = new RegExp(`^${t('media.name.video')},.*${t('media.status.uploaded')}`);

async function openPhotos(newPhone, fullName, report) {
  const phone = await newPhone();
  await phone.signIn(fullName);
  await phone.restart(`/reports/${report.id}/photos`);
  await phone.sees(t('common.continue'));
  return phone;
}

test('photos and a video, taken with no signal and seen by the other driver', async ({
  newPhone,
  world,
}) => {
  const { report } = await completedReport(world);
  const burak = await openPhotos(newPhone, 'Burak Örnek', report);
  await burak.photograph('media-01-empty');
  const ayse = await openPhotos(newPhone, 'Ayşe Deneme', report);
  await ayse.goOffline();
  await ayse.photograph('media-02-camera');
  await takeSuggestedPhotos(ayse);
  await ayse.page.waitForURL((url) => !url.pathname.endsWith('/photos'));

  await ayse.restart(`/reports/${report.id}/photos`);
  await ayse.tap(t('media.add.video'));
  await ayse.tap(t('media.startRecording'));
  await ayse.page.waitForTimeout(2000);
  await ayse.photograph('media-03-recording');
  await ayse.tap(t('media.stopRecording'));
  await ayse.sees(t('sync.willRetry'));
  await ayse.photograph('media-04-offline');
  await ayse.goOnline();

  await burak.tap(video);
  await expect
    .poll(() =>
      burak.page
        .locator('video')
        .last()
        .evaluate((player) => player.currentTime),
    )
    .toBeGreaterThan(0);
  await burak.photograph('media-05-video');
  await ayse.photograph('media-06-uploaded');
  await ayse.tap(photo(3));
  await ayse.photograph('media-07-photo');
  await ayse.tap(t('media.next'));
  await ayse.tap(t('media.zoomIn'));
  await ayse.photograph('media-08-zoomed');
  await burak.restart(`/reports/${report.id}/review`);
  await burak.sees(t('step.photos'));
  await burak.photograph('media-09-review');
});

test('two phones that together pass ten photos', async ({ newPhone, world }) => {
  const { driverB, report } = await completedReport(world);
  const ayse = await openPhotos(newPhone, 'Ayşe Deneme', report);
  await ayse.goOffline();
  await takeSuggestedPhotos(ayse);
  await ayse.page.waitForURL((url) => !url.pathname.endsWith('/photos'));
  for (let count = 0; count < 7; count++) await declareMedia(driverB, report, await samplePhoto());
  await ayse.goOnline();

  await ayse.restart(`/reports/${report.id}/photos`);
  await ayse.sees(t('media.leftOut'));
  await ayse.photograph('media-10-full');
  await ayse.tap(photo(11));
  await ayse.photograph('media-11-swap');
  await ayse.page.goBack();
  await ayse.tap(photo(1));
  await ayse.photograph('media-12-not-arrived');
});

test('a denied camera and a refused file', async ({ newPhone, world }) => {
  const { report } = await completedReport(world);
  const ayse = await openPhotos(newPhone, 'Ayşe Deneme', report);
  await ayse.page.evaluate(() => localStorage.setItem('preview/camera', 'denied'));
  await ayse.page.reload();
  await ayse.sees(t('media.noCamera'));
  await ayse.photograph('media-13-camera-denied');

  const gallery = ayse.page.waitForEvent('filechooser');
  await ayse.tap(t('media.pick'));
  await (
    await gallery
  ).setFiles({ name: 'kaza.mp4', mimeType: 'video/mp4', buffer: Buffer.from('not a video') });
  await ayse.sees(t('media.status.failed'));
  await ayse.page.reload();
  await ayse.sees(t('failure.media_wrong_type'));
  await ayse.photograph('media-14-failed');
});
