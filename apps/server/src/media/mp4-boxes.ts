import { open } from 'node:fs/promises';

// A phone's recording has three or four, and a fragmented minute a few hundred.
const MAX_BOXES = 5000;
const HEADER_BYTES = 8;
/** The frames, and their indexes. */
const NEEDED_BOXES = ['mdat', 'moov', 'moof'];

/**
 * Whether an MP4 or QuickTime file is as long as its outermost boxes say. Parsers forgive a missing
 * end, since a player can still show the beginning.
 */
export async function hasWholeBoxes(path: string, fileSize: number): Promise<boolean> {
  await using file = await open(path);
  let position = 0;
  for (let count = 0; position < fileSize && count < MAX_BOXES; count++) {
    const { buffer } = await file.read(Buffer.alloc(16), { position });
    const size = boxSize(buffer, fileSize - position);
    // Some phones and messengers leave bytes of their own after the last box. Players skip them.
    if (size < HEADER_BYTES || position + size > fileSize)
      return !NEEDED_BOXES.includes(buffer.toString('latin1', 4, 8));
    position += size;
  }
  return position === fileSize;
}

/** A size of 0 means "the rest of the file", and 1 that a 64-bit size follows the box's name. */
function boxSize(header: Buffer, rest: number): number {
  const size = header.readUInt32BE();
  if (size === 0) return rest;
  return size === 1 ? Number(header.readBigUInt64BE(8)) : size;
}
