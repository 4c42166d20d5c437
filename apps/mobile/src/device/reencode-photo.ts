import { PHOTO_ENCODING } from '@tutanak/domain';
import { File } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

/** Replaces a temporary picture of any format, HEIC included, by a JPEG of `PHOTO_ENCODING`. */
export type ReencodePhoto = (uri: string) => Promise<string>;

export const reencodePhonePhoto: ReencodePhoto = async (uri) => {
  const { longSide, quality } = PHOTO_ENCODING;
  const context = ImageManipulator.manipulate(uri, { maxWidth: longSide, maxHeight: longSide });
  const image = await context.renderAsync();
  const jpeg = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
  // The collector does not know how large the bitmaps behind these are.
  image.release();
  context.release();
  new File(uri).delete();
  return jpeg.uri;
};
