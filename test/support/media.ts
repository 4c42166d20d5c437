import { hash, randomBytes, randomUUID } from 'node:crypto';
import { UPLOAD_CHUNK_BYTES, type DeclarationAnswer, type MediaDeclaration } from '@tutanak/domain';
import {
  BufferTarget,
  EncodedPacket,
  EncodedVideoPacketSource,
  Mp4OutputFormat,
  Output,
} from 'mediabunny';
import sharp from 'sharp';
import { APP_HEADERS, type Driver } from './driver.ts';

type Identified = { id: string };

export interface SampleFile {
  id: string;
  bytes: Buffer;
  declaration: MediaDeclaration;
}

/** One grey frame of H.264, 64 by 48 pixels. */
const KEY_FRAME = Buffer.from(
  'AAAAAWdCwArZBHsBEAAAAwAQAAADAyDxImSAAAAAAWjLg8sgAAABZYiECvJigAF5OTk666666668',
  'base64',
);

/** Any bytes, declared as a photo with their true size and hash unless `declared` says otherwise. */
export function sampleFile(bytes: Buffer, declared: Partial<MediaDeclaration> = {}): SampleFile {
  const declaration: MediaDeclaration = {
    kind: 'photo',
    sizeBytes: bytes.length,
    sha256: hash('sha256', bytes),
    durationSec: null,
    takenAt: null,
    coordinates: null,
    ...declared,
  };
  return { id: randomUUID(), bytes, declaration };
}

/** A JPEG of coloured blotches, different each time. At 2048 by 1536 it weighs what a photo does. */
export async function samplePhoto({ width = 320, height = 240, ...declared } = {}) {
  const raw = {
    width: Math.ceil(width / 16),
    height: Math.ceil(height / 16),
    channels: 3 as const,
  };
  const blotches = sharp(randomBytes(raw.width * raw.height * raw.channels), { raw });
  return sampleFile(
    await blotches.resize(width, height).jpeg({ quality: 70 }).toBuffer(),
    declared,
  );
}

/** An MP4 of a frame a second, padded to `sizeBytes` when that is given. */
export async function sampleVideo({ durationSec = 3, sizeBytes = 0, indexFirst = false } = {}) {
  const format = new Mp4OutputFormat({ fastStart: indexFirst && 'in-memory' });
  const output = new Output({ format, target: new BufferTarget() });
  const frames = new EncodedVideoPacketSource('avc');
  output.addVideoTrack(frames);
  await output.start();
  const decoderConfig = { codec: 'avc1.42c00a', codedWidth: 64, codedHeight: 48 };
  for (let second = 0; second < durationSec; second++) {
    await frames.add(new EncodedPacket(new Uint8Array(KEY_FRAME), 'key', second, 1), {
      decoderConfig,
    });
  }
  await output.finalize();
  const clip = Buffer.from(output.target.buffer);
  return sampleFile(sizeBytes ? padded(clip, sizeBytes) : clip, { kind: 'video', durationSec });
}

/** Ends the clip with a `free` box, which players skip. */
function padded(clip: Buffer, sizeBytes: number) {
  const box = randomBytes(sizeBytes - clip.length);
  box.writeUInt32BE(box.length);
  box.write('free', 4);
  return Buffer.concat([clip, box]);
}

export function mediaUrl(report: Identified, item: Identified) {
  return `/v1/reports/${report.id}/media/${item.id}`;
}

export function declareMedia(driver: Driver, report: Identified, file: SampleFile) {
  return driver.call<DeclarationAnswer>('PUT', mediaUrl(report, file), file.declaration);
}

export function removeMedia(driver: Driver, report: Identified, item: Identified) {
  return driver.call('DELETE', mediaUrl(report, item));
}

/** Gives the offset that the server answers. A refusal rejects with its code. */
export async function putChunk(url: string, { bytes }: SampleFile, start = 0): Promise<number> {
  const body = bytes.subarray(start, start + UPLOAD_CHUNK_BYTES);
  const headers = {
    ...APP_HEADERS,
    'content-type': 'application/octet-stream',
    'content-range': `bytes ${start}-${start + body.length - 1}/${bytes.length}`,
  };
  const response = await fetch(url, { method: 'PUT', headers, body });
  const answer = await response.json();
  if (!response.ok) throw Object.assign(new Error(`PUT chunk: ${answer.code}`), answer);
  return answer.offset;
}

/** Declares the file, sends what the server lacks of it, and gives the report as it then stands. */
export async function uploadMedia(driver: Driver, report: Identified, file: SampleFile) {
  const { upload } = await declareMedia(driver, report, file);
  let offset = upload?.offset ?? file.bytes.length;
  while (offset < file.bytes.length) offset = await putChunk(upload.url, file, offset);
  return driver.read(report);
}

export async function addPhoto(driver: Driver, report: Identified) {
  const photo = await samplePhoto();
  await uploadMedia(driver, report, photo);
  return photo;
}

export function downloadMedia(driver: Driver, report: Identified, item: Identified) {
  return driver.download(mediaUrl(report, item));
}
