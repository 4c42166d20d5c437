import { randomUUID } from 'node:crypto';
import { mkdir, readdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Report } from '@tutanak/domain';
import { reportFolder } from '../report-store/files.ts';
import type { Services } from '../services.ts';

type Versioned = Pick<Report, 'id' | 'version'>;

export function readStoredPdf(services: Services, report: Versioned): Promise<Buffer | null> {
  return readFile(pdfPath(services, report)).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return null;
    throw error;
  });
}

/** Replaces the PDF of any other version. It lies among the report's files, and is erased with them. */
export async function storePdf(services: Services, report: Versioned, pdf: Buffer): Promise<void> {
  const folder = reportFolder(services, report.id);
  const path = pdfPath(services, report);
  // Written under another name first, so that nobody ever reads half of it.
  const partial = `${path}.${randomUUID()}.part`;
  await mkdir(folder, { recursive: true });
  try {
    await writeFile(partial, pdf, { flush: true });
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
  const stored = (await readdir(folder))
    .filter((name) => name.endsWith('.pdf'))
    .map((name) => join(folder, name));
  for (const other of stored) if (other !== path) await rm(other, { force: true });
}

function pdfPath(services: Services, { id, version }: Versioned): string {
  return join(reportFolder(services, id), `version-${version}.pdf`);
}
