import { PHOTO_ENCODING } from '@tutanak/domain';
import type { ReencodePhoto } from '../../../apps/mobile/src/device/reencode-photo.ts';

export const reencodeBrowserPhoto: ReencodePhoto = async (uri) => {
  const image = new Image();
  image.src = uri;
  await image.decode();
  const { longSide, quality } = PHOTO_ENCODING;
  const scale = Math.min(longSide / Math.max(image.width, image.height), 1);
  const canvas = new OffscreenCanvas(image.width * scale, image.height * scale);
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  return URL.createObjectURL(await canvas.convertToBlob({ type: 'image/jpeg', quality }));
};
