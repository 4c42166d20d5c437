import { screen } from '@testing-library/react-native';
import { phone, world } from '@tutanak/test/app';
import { findTile, pickFromGallery, uploadPhotos } from '@tutanak/test/app/media';
import { samplePhoto } from '@tutanak/test/media';
import { draftReport } from '@tutanak/test/stages';

test('acceptance 6: an 11th photo is refused with a limit message', async () => {
  const { driverA, report } = await draftReport(world);
  await uploadPhotos(driverA, report, 10);
  await phone.signIn('ayse', `/reports/${report.id}/photos`);

  await pickFromGallery(await samplePhoto());

  expect(await screen.findByText(/A report holds at most 10 photos/)).toBeOnTheScreen();
  expect(screen.getAllByRole('button', { name: /^Photo \d+,/ })).toHaveLength(10);
});

test('acceptance 7: a photo added in airplane mode is pending, and uploaded after reconnecting', async () => {
  const { driverA, report } = await draftReport(world);
  phone.device.camera.sees = await samplePhoto();
  await phone.signIn('ayse', `/reports/${report.id}/photos`);
  await screen.findByText('1 of 4');
  phone.device.goOffline();

  await phone.tap('Take photo');
  await screen.findByText('2 of 4');
  await phone.restart(`/reports/${report.id}/photos`);
  expect(await findTile('Photo 1, Driver A, Pending')).toBeOnTheScreen();
  phone.device.goOnline();

  expect(await findTile('Photo 1, Driver A, Uploaded')).toBeOnTheScreen();
  expect((await driverA.read(report)).media).toMatchObject([{ status: 'uploaded' }]);
});
