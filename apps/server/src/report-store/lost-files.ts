import { existsSync } from 'node:fs';
import { transact } from '../db/database.ts';
import type { Services } from '../services.ts';
import { mediaPath, sha256OfFile } from './files.ts';
import { addToHistory } from './history.ts';
import { findItem, recordUploadProgress, type MediaKey } from './media-rows.ts';

export async function isFileIntact(path: string, sha256: string): Promise<boolean> {
  return existsSync(path) && (await sha256OfFile(path)) === sha256;
}

/** Checks an uploaded file against its hash. A lost one is marked, so that its phone sends it again. */
export async function checkStoredFile(
  services: Services,
  key: MediaKey,
  sha256: string,
): Promise<'intact' | 'lost'> {
  const isIntact = await isFileIntact(mediaPath(services, key.reportId, key.mediaId), sha256);
  const item = findItem(services, key);
  // Its driver may have deleted it while it was being read.
  if (!item) return 'intact';

  if (isIntact !== (item.status === 'uploaded')) {
    transact(services.db, () => {
      addToHistory(
        services,
        key.reportId,
        `file ${key.mediaId} is ${isIntact ? 'back' : 'lost or damaged'}`,
      );
      recordUploadProgress(services, key, { status: isIntact ? 'uploaded' : 'failed' });
    });
  }
  return isIntact ? 'intact' : 'lost';
}
