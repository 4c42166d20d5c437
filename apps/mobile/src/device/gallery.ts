import { SECOND, type MediaKind } from '@tutanak/domain';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  type ImagePickerResult,
} from 'expo-image-picker';

/** A temporary file, from the gallery or the camera. */
export interface Capture {
  kind: MediaKind;
  uri: string;
  durationSec: number | null;
}

export interface Gallery {
  /** Opens the system's picker, which needs no permission. Empty when it is cancelled. */
  pick(kinds: MediaKind[], limit: number): Promise<Capture[]>;
  /** What was picked while Android had killed the app behind the picker. */
  recover(): Promise<Capture[]>;
}

const PICKER_TYPES = { photo: 'images', video: 'videos' } as const;

export const phoneGallery: Gallery = {
  async pick(kinds, limit) {
    const result = await launchImageLibraryAsync({
      mediaTypes: kinds.map((kind) => PICKER_TYPES[kind]),
      allowsMultipleSelection: true,
      selectionLimit: limit,
      orderedSelection: true,
    });
    return capturesOf(result);
  },
  async recover() {
    const result = await getPendingResultAsync();
    return result && 'assets' in result ? capturesOf(result) : [];
  },
};

function capturesOf({ assets }: ImagePickerResult): Capture[] {
  return (assets ?? []).map(({ type, uri, duration }) =>
    type === 'video'
      ? { kind: 'video', uri, durationSec: (duration ?? 0) / SECOND }
      : { kind: 'photo', uri, durationSec: null },
  );
}
