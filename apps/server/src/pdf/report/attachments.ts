import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { MEDIA_LIMITS, type Instant, type Report, type ReportContent } from '@tutanak/domain';
import sharp from 'sharp';

/** Leaves room for the form and its fonts in a PDF of under 3 MB. */
const MAX_PRINT_BYTES = 2_800_000 / MEDIA_LIMITS.photo.count;

// Most photos fit at the first. Gravel, rain or the grain of a night shot need a later one.
const FINER_PRINTS = [
  { side: 1280, quality: 70 },
  { side: 1024, quality: 60 },
  { side: 800, quality: 55 },
];
const COARSEST_PRINT = { side: 600, quality: 45 };

/** A report, and the folder that holds its media. */
export interface Source {
  report: Report;
  folder: string;
}

/** A photo made small enough for the PDF. */
export interface Print {
  jpeg: Buffer;
  width: number;
  height: number;
}

export type Attachment = ReportContent['media'][number] & {
  /** Null while the file is on its way. */
  uploadedAt: Instant | null;
  print: Print | null;
};

/** The media that `content` names, with the files that the report holds for them. */
export function loadAttachments(
  { report, folder }: Source,
  content: ReportContent,
): Promise<Attachment[]> {
  const attachments = content.media.map(async (item) => {
    // A signed version names its media before they arrive, so another file could take the id.
    const held = report.media.find(({ id, sha256 }) => id === item.id && sha256 === item.sha256);
    if (held?.status !== 'uploaded') return { ...item, uploadedAt: null, print: null };
    const path = join(folder, held.id);
    const print = held.kind === 'photo' ? await printWithinLimit(await readFile(path)) : null;
    return { ...item, uploadedAt: held.uploadedAt, print };
  });
  return Promise.all(attachments);
}

async function printWithinLimit(photo: Buffer): Promise<Print> {
  for (const settings of FINER_PRINTS) {
    const print = await printAt(photo, settings);
    if (print.jpeg.length <= MAX_PRINT_BYTES) return print;
  }
  return printAt(photo, COARSEST_PRINT);
}

async function printAt(photo: Buffer, { side, quality }: typeof COARSEST_PRINT): Promise<Print> {
  const { data, info } = await sharp(photo, { failOn: 'error', autoOrient: true })
    .resize(side, side, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality })
    .toBuffer({ resolveWithObject: true });
  return { jpeg: data, width: info.width, height: info.height };
}
