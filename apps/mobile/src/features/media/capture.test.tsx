import { screen, waitFor } from '@testing-library/react-native';
import { phone, world } from '@tutanak/test/app';
import { findTile, pickFromGallery } from '@tutanak/test/app/media';
import { HERE } from '@tutanak/test/device/test-device';
import { samplePhoto, sampleVideo } from '@tutanak/test/media';
import { joinedReport } from '@tutanak/test/stages';

async function openPhotos(name) {
  const { driverA, report } = await joinedReport(world);
  phone.device.location.recent = async () => HERE;
  phone.device.camera.sees = await samplePhoto();
  await phone.signIn(name, `/reports/${report.id}/photos`);
  return { report, mediaOnServer: async () => (await driverA.read(report)).media };
}

test('four taps take the suggested shots, with their time and place, and close the camera', async () => {
  const { mediaOnServer } = await openPhotos('ayse');

  for (const number of [1, 2, 3, 4]) {
    await screen.findByText(`${number} of 4`);
    await phone.tap('Take photo');
  }

  const shot = { status: 'uploaded', takenAt: expect.any(String), coordinates: HERE };
  await waitFor(async () => expect(await mediaOnServer()).toMatchObject(Array(4).fill(shot)));
  expect(screen.queryByRole('button', { name: 'Take photo' })).toBeNull();
});

test('a denied camera offers the gallery, whose picks get no time or place', async () => {
  phone.device.camera.allowed = false;
  const { mediaOnServer } = await openPhotos('ayse');

  await pickFromGallery(await samplePhoto(), await samplePhoto());

  const pick = { status: 'uploaded', takenAt: null, coordinates: null };
  await waitFor(async () => expect(await mediaOnServer()).toMatchObject([pick, pick]));
});

test('the driver who joined is asked for the location before the camera opens', async () => {
  await openPhotos('burak');
  let asked = false;
  phone.device.location.requestPermission = async () => (asked = true);

  await phone.tap('Open the camera');

  await screen.findByText('1 of 4');
  expect(asked).toBe(true);
});

test('a video is recorded with a countdown', async () => {
  await openPhotos('burak');
  phone.device.camera.sees = await sampleVideo({ durationSec: 15 });

  await phone.tap('Record a video');
  await phone.tap('Start recording');
  await screen.findByText('45 s left');
  await phone.tap('Stop recording');

  expect(await findTile('Video, Driver B, Uploaded')).toBeOnTheScreen();
});

test('a picked video that is too long is refused, and the photo picked with it is kept', async () => {
  await openPhotos('burak');
  const photo = await samplePhoto();

  await pickFromGallery(await sampleVideo({ durationSec: 75 }), photo);

  expect(await screen.findByText('A video may be at most 60 seconds long.')).toBeOnTheScreen();
  expect([...phone.device.files.kept.values()]).toEqual([photo.bytes]);
});

test('a nearly full phone says so before it films', async () => {
  await openPhotos('burak');
  phone.device.files.freeBytes = () => 1000;

  await phone.tap('Record a video');

  expect(await screen.findByText(/Your phone is nearly full/)).toBeOnTheScreen();
});

test('a pick reaches its report though the app was killed behind the picker', async () => {
  const { report } = await openPhotos('burak');
  const { gallery, files, camera } = phone.device;
  gallery.pick = () => Promise.reject(new Error('The picker’s answer never reached the app.'));
  await phone.tap('Choose from the gallery');
  gallery.recover = async () => [files.capture(camera.sees)];

  await phone.restart(`/reports/${report.id}/photos`);

  expect(await findTile('Photo 1, Driver B, Uploaded')).toBeOnTheScreen();
});
