import { UPLOAD_CHUNK_BYTES } from '@tutanak/domain';
import { Refusal } from '../http/refusal.ts';

const CONTENT_RANGE = /^bytes (\d{1,10})-(\d{1,10})\/(\d{1,10})$/;

/** Left in the pieces that the socket gave. Joining them would copy every byte of every video. */
export interface ChunkBody {
  pieces: Buffer[];
  length: number;
}

export interface Chunk extends ChunkBody {
  start: number;
  fileSize: number;
}

export async function readChunkBody(stream: AsyncIterable<Buffer>): Promise<ChunkBody> {
  const body: ChunkBody = { pieces: [], length: 0 };
  for await (const piece of stream) {
    body.pieces.push(piece);
    body.length += piece.length;
    if (body.length > UPLOAD_CHUNK_BYTES) throw new Refusal('too_large');
  }
  return body;
}

export function parseChunk(contentRange = '', body: ChunkBody | undefined): Chunk {
  const [start = NaN, end = NaN, fileSize = NaN] =
    CONTENT_RANGE.exec(contentRange)?.slice(1).map(Number) ?? [];
  const isInFile = start <= end && end < fileSize;
  if (!isInFile || body?.length !== end - start + 1) throw new Refusal('invalid_request');
  return { ...body, start, fileSize };
}
