import { insurerRefOf, type MediaItem } from '@tutanak/domain';
import { Refusal } from '../http/refusal.ts';
import { raiseAlert } from '../monitoring/report-failure.ts';
import { eraseMediaFiles, partialPath } from '../report-store/files.ts';
import { addToHistory } from '../report-store/history.ts';
import { loadReport } from '../report-store/load.ts';
import { recordUploadProgress, requireItem, type MediaKey } from '../report-store/media-rows.ts';
import type { Services } from '../services.ts';
import { sendIfNoFileIsAwaited } from '../submissions/queue.ts';
import { checkFile, checkFirstBytes } from './checks.ts';
import type { Chunk } from './chunk.ts';
import {
  appendToPartial,
  keepPartial,
  receivedBytes,
  requireDiskSpace,
  syncPartial,
} from './partial-files.ts';

/** By path. A last chunk that is repeated waits for the checks that are already under way. */
const finishing = new Map<string, Promise<void>>();

/** Gives the offset to go on from. That is the file's size only once it is checked and on disk. */
export async function receiveChunk(
  services: Services,
  key: MediaKey,
  chunk: Chunk,
): Promise<number> {
  const item = requireItem(services, key);
  if (chunk.fileSize !== item.sizeBytes) throw new Refusal('invalid_request');
  if (item.status === 'uploaded') return item.sizeBytes;

  try {
    if (chunk.start === receivedBytes(services, key)) append(services, key, item, chunk);
    const received = receivedBytes(services, key);
    if (received === item.sizeBytes) await finishOnce(services, key, item);
    return received;
  } catch (error) {
    // An item that was removed during its checks has lost its file, and that is no failure.
    requireItem(services, key);
    // A full disk is no fault of the file, which goes on from here once there is room.
    if (error instanceof Refusal && error.code !== 'disk_full') {
      eraseMediaFiles(services, key);
      recordUploadProgress(services, key, { status: 'failed' });
      sendIfNoFileIsAwaited(services, key.reportId);
    }
    throw error;
  }
}

function append(services: Services, key: MediaKey, item: MediaItem, chunk: Chunk): void {
  const { start, length, pieces } = chunk;
  if (start === 0) checkFirstBytes(item.kind, pieces);
  requireDiskSpace(services, item.sizeBytes - start);
  appendToPartial(services, key, chunk);

  const isLast = start + length === item.sizeBytes;
  if (!isLast && item.status !== 'uploading') {
    recordUploadProgress(services, key, { status: 'uploading' });
  }
}

function finishOnce(services: Services, key: MediaKey, item: MediaItem): Promise<void> {
  const path = partialPath(services, key);
  const finished =
    finishing.get(path) ?? finish(services, key, item).finally(() => finishing.delete(path));
  finishing.set(path, finished);
  return finished;
}

async function finish(services: Services, key: MediaKey, item: MediaItem): Promise<void> {
  const [{ durationSec }] = await Promise.all([
    checkFile(partialPath(services, key), item),
    syncPartial(services, key),
  ]);
  requireItem(services, key);
  keepPartial(services, key);
  // A file that the server had lost keeps the time of its first arrival.
  const uploadedAt = item.uploadedAt ?? services.now().toISOString();
  recordUploadProgress(services, key, { status: 'uploaded', uploadedAt, durationSec });
  sendIfNoFileIsAwaited(services, key.reportId);
  if (item.uploadedAt === null && insurerRefOf(loadReport(services, key.reportId)) !== null) {
    addToHistory(services, key.reportId, `file ${key.mediaId} arrived after the delivery`);
    raiseAlert(
      services,
      'file_after_delivery',
      `The insurer lacks file ${key.mediaId} of report ${key.reportId}.`,
    );
  }
}
