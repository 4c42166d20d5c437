import { SECOND, type MediaKind } from '@tutanak/domain';
import {
  getPendingResultAsync,
  launchImageLibraryAsync,
  VideoExportPreset,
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

export const phoneGallery: Gallery = {
  async pick(kinds, limit) {
    const result = await launchImageLibraryAsync({
      mediaTypes: kinds.map((kind) => (kind === 'video' ? 'videos' : 'images')),
      allowsMultipleSelection: true,
      selectionLimit: limit,
      orderedSelection: true,
      // iOS would hand over the original: HEVC that may not play elsewhere, and 100 MB by 45 seconds.
      videoExportPreset: VideoExportPreset.H264_1280x720,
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
