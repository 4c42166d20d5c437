import { readFile } from 'node:fs/promises';
import {
  brokenLimit,
  MAX_PHOTO_SIDE,
  type MediaDeclaration,
  type MediaKind,
} from '@tutanak/domain';
import { FilePathSource, Input, MP4, QTFF } from 'mediabunny';
import sharp from 'sharp';
import { Refusal } from '../http/refusal.ts';
import { sha256OfFile } from '../report-store/files.ts';
import { hasWholeBoxes } from './mp4-boxes.ts';

/** What a JPEG begins with, and what an MP4 or QuickTime file does. */
const MAGIC_BYTES = {
  photo: { at: 0, bytes: Buffer.from([0xff, 0xd8, 0xff]) },
  video: { at: 4, bytes: Buffer.from('ftyp') },
};

/** Refuses a false type at its first chunk, before the driver has paid for the other 99. */
export function checkFirstBytes(kind: MediaKind, pieces: Buffer[]): void {
  const { at, bytes } = MAGIC_BYTES[kind === 'video' ? 'video' : 'photo'];
  const beginning = Buffer.concat(pieces, at + bytes.length);
  if (!beginning.subarray(at).equals(bytes)) throw new Refusal('media_wrong_type');
}

/** Refuses a file that is not what was declared, and gives a video's real duration. */
export async function checkFile(
  path: string,
  declared: MediaDeclaration,
): Promise<Pick<MediaDeclaration, 'durationSec'>> {
  if ((await sha256OfFile(path)) !== declared.sha256) throw new Refusal('media_hash_mismatch');
  if (declared.kind !== 'video') {
    await checkPhoto(await readFile(path));
    return { durationSec: null };
  }
  if (!(await hasWholeBoxes(path, declared.sizeBytes))) throw new Refusal('media_damaged');
  const durationSec = await measureVideo(path);
  const broken = brokenLimit({ ...declared, durationSec });
  if (broken) throw new Refusal(broken);
  return { durationSec };
}

async function checkPhoto(jpeg: Buffer): Promise<void> {
  const photo = sharp(jpeg, { failOn: 'error', limitInputPixels: false });
  const { width, height } = await photo.metadata().catch(refuseAsDamaged);
  if (Math.max(width, height) > MAX_PHOTO_SIDE) throw new Refusal('image_dimensions');
  // Only decoding shows that the end is missing, and it is quickest at a small size.
  await photo.resize(64, 64, { fit: 'fill' }).raw().toBuffer().catch(refuseAsDamaged);
}

async function measureVideo(path: string): Promise<number> {
  using video = new Input({ source: new FilePathSource(path), formats: [MP4, QTFF] });
  const tracks = await video.getTracks().catch(refuseAsDamaged);
  // Phones write the index of tracks last, so a recording that was never finished has none.
  if (tracks.length === 0) throw new Refusal('media_damaged');
  if (!tracks.some((track) => track.isVideoTrack())) throw new Refusal('media_wrong_type');
  return await video.computeDuration().catch(refuseAsDamaged);
}

function refuseAsDamaged(cause: unknown): never {
  throw new Refusal('media_damaged', { cause });
}
