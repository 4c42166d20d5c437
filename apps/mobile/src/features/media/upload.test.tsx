import { screen, waitFor } from '@testing-library/react-native';
import { HOUR, MEGABYTE } from '@tutanak/domain';
import { phone, world } from '@tutanak/test/app';
import { findTile, pickFromGallery, uploadPhotos } from '@tutanak/test/app/media';
import {
  declareMedia,
  removeMedia,
  samplePhoto,
  sampleVideo,
  uploadMedia,
} from '@tutanak/test/media';
import { completedReport, joinedReport } from '@tutanak/test/stages';

async function openPhotosAsB() {
  const stage = await completedReport(world);
  await phone.signIn('burak', `/reports/${stage.report.id}/photos`);
  await screen.findByText('No photos or video');
  return stage;
}

/** The signal goes after the first of a video's four chunks. */
async function interruptedVideo() {
  const { network } = phone.device;
  const send = network.fetch;
  const ranges = [];
  network.fetch = async (request, init) => {
    const response = await send(request, init);
    if (request.headers.has('content-range')) {
      ranges.push(request.headers.get('content-range'));
      if (ranges.length === 1) phone.device.goOffline();
    }
    return response;
  };
  const stage = await openPhotosAsB();
  await pickFromGallery(await sampleVideo({ sizeBytes: 4 * MEGABYTE }));
  await findTile('Video, Driver B, 25%');
  return { ...stage, ranges };
}

test('an upload resumes after a restart, though its URL has expired', async () => {
  const { report, ranges } = await interruptedVideo();
  world.passTime(HOUR);

  await phone.restart(`/reports/${report.id}/photos`);
  phone.device.goOnline();

  await findTile('Video, Driver B, Uploaded');
  expect(ranges.filter((range) => range.startsWith('bytes 0-'))).toHaveLength(1);
});

test('photos go before the video', async () => {
  const { driverA, report } = await openPhotosAsB();
  phone.device.goOffline();
  await pickFromGallery(await sampleVideo(), await samplePhoto());
  await findTile('Photo 1, Driver B, Pending');

  phone.device.goOnline();

  await findTile('Video, Driver B, Uploaded');
  const photo = (await driverA.read(report)).media.find(({ kind }) => kind === 'photo');
  expect(phone.device.requests.find((request) => request.includes('/uploads/'))).toContain(
    photo.id,
  );
});

test('a video that the other driver drops stays on its owner’s phone, and can be added again', async () => {
  const { driverA, report } = await interruptedVideo();
  await removeMedia(driverA, report, (await driverA.read(report)).media[0]);
  phone.device.goOnline();

  await phone.tap('Video, Driver B, Left out');
  await phone.tap('Add to the report');

  expect(await findTile('Video, Driver B, Uploaded')).toBeOnTheScreen();
});

test('a failed upload can be tried again', async () => {
  await interruptedVideo();
  jest.spyOn(phone.device.files, 'read').mockRejectedValue(new Error('unreadable'));
  phone.device.goOnline();
  await phone.tap(/Video could not be uploaded/);
  phone.device.files.read.mockRestore();

  await phone.tap(/Try again/);
  await phone.goBack();

  expect(await findTile('Video, Driver B, Uploaded')).toBeOnTheScreen();
});

test('a photo that finds the report full stays on the phone to be swapped in', async () => {
  const { driverA, report } = await openPhotosAsB();
  const extra = await samplePhoto();
  phone.device.goOffline();
  await pickFromGallery(await samplePhoto(), extra);
  await uploadPhotos(driverA, report, 9);
  phone.device.goOnline();

  await phone.tap('Photo 11, Driver B, Left out');
  await phone.tap('Swap in for Photo 10');

  await waitFor(async () => {
    const { media } = await driverA.read(report);
    expect(media[9]).toMatchObject({ sha256: extra.declaration.sha256, status: 'uploaded' });
  });
  expect(await findTile('Photo 11, Driver B, Left out')).toBeOnTheScreen();
});

test('a deleted photo leaves the phone and the server', async () => {
  const { driverA, report } = await openPhotosAsB();
  await pickFromGallery(await samplePhoto());

  await phone.tap('Photo 1, Driver B, Uploaded');
  await phone.tap('Delete');

  await waitFor(async () => expect((await driverA.read(report)).media).toEqual([]));
  expect(phone.device.files.kept.size).toBe(0);
});

test('a driver drops the other’s photo that has not arrived', async () => {
  const { driverA, report } = await joinedReport(world);
  await declareMedia(driverA, report, await samplePhoto());
  await phone.signIn('burak', `/reports/${report.id}/photos`);

  await phone.tap('Photo 1, Driver A, Pending');
  await phone.tap('Drop from the report');

  await waitFor(async () => expect((await driverA.read(report)).media).toEqual([]));
});

test('the player is given the other driver’s video', async () => {
  const { driverA, report } = await joinedReport(world);
  const video = await sampleVideo();
  await uploadMedia(driverA, report, video);
  await phone.signIn('burak', `/reports/${report.id}/photos`);

  await phone.tap('Video, Driver A, Uploaded');

  await waitFor(() => expect(phone.device.playing).not.toBeNull());
  const { uri, headers } = phone.device.playing;
  expect(video.bytes.equals(await (await fetch(uri, { headers })).bytes())).toBe(true);
});

test('at ten photos the gallery gives the limit, and does not open', async () => {
  const { driverA, report } = await openPhotosAsB();
  await uploadPhotos(driverA, report, 10);
  await screen.findByText('10 of 10 photos');
  const gallery = jest.spyOn(phone.device.gallery, 'pick');

  await phone.tap('Choose from the gallery');

  expect(await screen.findByText(/at most 10 photos/)).toBeOnTheScreen();
  expect(gallery).not.toHaveBeenCalled();
});

async function photoLeftOut() {
  const stage = await openPhotosAsB();
  phone.device.goOffline();
  await pickFromGallery(await samplePhoto());
  await findTile(/Photo 1/);
  await uploadPhotos(stage.driverA, stage.report, 10);
  phone.device.goOnline();
  await screen.findByText(/The report lacks 1 of your files/);
  return stage;
}

test('a driver chooses about a photo that was left out before they can confirm', async () => {
  const { report } = await photoLeftOut();
  await phone.restart(`/reports/${report.id}/review`);
  await screen.findByText('Go on without them');
  expect(screen.queryByText('Confirm')).toBeNull();

  await phone.tap('Go on without them');

  expect(await screen.findByRole('button', { name: 'Confirm', disabled: false })).toBeOnTheScreen();
});

test('a photo that was left out can be shared after the report has closed', async () => {
  const { driverA, driverB, report } = await photoLeftOut();
  await driverA.submit(await driverA.confirm(await driverB.confirm(await driverB.read(report))));
  await screen.findByText('Your report has been sent');

  await phone.tap(/Photo 11/);
  await phone.tap('Save or share');

  await waitFor(() => expect(phone.device.handedOut).toHaveLength(1));
});

test('Review says that a refused video has failed, and why', async () => {
  const { report } = await openPhotosAsB();
  const video = await sampleVideo();
  await pickFromGallery({ ...video, bytes: Buffer.from('not a video') });
  await findTile(/Video.*Failed/);

  await phone.restart(`/reports/${report.id}/review`);

  expect(await screen.findByText(/not a supported photo or video/)).toBeOnTheScreen();
  expect(screen.queryByText(/still on its way/)).toBeNull();
});
