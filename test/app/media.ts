import { screen } from '@testing-library/react-native';
import type { Driver } from '../support/driver.ts';
import { samplePhoto, uploadMedia, type SampleFile } from '../support/media.ts';
import { phone } from './index.ts';

/** Finds a thumbnail by what a screen reader says of it, such as "Photo 1, Driver A, Pending". */
export function findTile(name: string | RegExp) {
  return screen.findByRole('button', { name });
}

export async function pickFromGallery(...files: SampleFile[]) {
  phone.device.picks = files;
  await phone.tap('Choose from the gallery');
}

export async function uploadPhotos(driver: Driver, report: { id: string }, count: number) {
  for (let done = 0; done < count; done++) await uploadMedia(driver, report, await samplePhoto());
}
