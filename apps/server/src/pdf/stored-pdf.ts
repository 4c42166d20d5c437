import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { reportFolder } from '../report-store/files.ts';
import type { Services } from '../services.ts';

/** A submitted report changes only by passing from one of these to the next. */
const STAGES = ['submitting', 'submitted', 'decided'] as const;
type Stage = (typeof STAGES)[number];

export function readStoredPdf(
  services: Services,
  reportId: string,
  stage: Stage,
): Promise<Buffer | null> {
  return readFile(pdfPath(services, reportId, stage)).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return null;
    throw error;
  });
}

/** Replaces the PDF of an earlier stage. It lies among the report's files, and is erased with them. */
export async function storePdf(
  services: Services,
  reportId: string,
  stage: Stage,
  pdf: Buffer,
): Promise<void> {
  const path = pdfPath(services, reportId, stage);
  // Written under another name first, so that nobody ever reads half of it.
  const partial = `${path}.${randomUUID()}.part`;
  await mkdir(reportFolder(services, reportId), { recursive: true });
  try {
    await writeFile(partial, pdf, { flush: true });
    await rename(partial, path);
  } finally {
    await rm(partial, { force: true });
  }
  for (const earlier of STAGES.slice(0, STAGES.indexOf(stage))) {
    await rm(pdfPath(services, reportId, earlier), { force: true });
  }
}

function pdfPath(services: Services, reportId: string, stage: Stage): string {
  return join(reportFolder(services, reportId), `${stage}.pdf`);
}
