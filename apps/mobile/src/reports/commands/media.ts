import type { PdfKind } from '../../api/api.ts';
import { Failure } from '../../api/failure.ts';
import type { Bytes } from '../../api/signed-in-client.ts';
import { newId } from '../../device/new-id.ts';
import { filesNeedingChoice, isInReport, type Entry } from '../entries.ts';
import {
  withMediaDeleted,
  withMediaDropped,
  withMediaOffered,
  withTransfer,
} from '../own-media.ts';
import { waitingIn } from '../waiting.ts';
import type { CommandContext } from './context.ts';

/** Sends a file whose upload failed, or that was left out. */
export function retryFile({ device, reports }: CommandContext, id: string, entry: Entry): void {
  reports.edit(id, (document) =>
    isInReport(entry)
      ? withTransfer(document, entry.item.id, { kind: 'sending', upload: null })
      : withMediaOffered(document, entry.item.id, newId(device)),
  );
}

export function swapFile(
  { device, reports }: CommandContext,
  id: string,
  entry: Entry,
  replaced: Entry,
): void {
  reports.edit(id, (document) =>
    withMediaOffered(withMediaDropped(document, replaced.item.id), entry.item.id, newId(device)),
  );
}

/** Takes a file of either driver out of the report. Its owner keeps it. */
export function dropFile({ reports }: CommandContext, id: string, { item }: Entry): void {
  reports.edit(id, (document) => withMediaDropped(document, item.id));
}

export function deleteFile(
  { device, reports }: CommandContext,
  id: string,
  { item, path }: Entry,
): void {
  reports.edit(id, (document) => withMediaDeleted(document, item.id));
  if (path !== null) device.files.erase(path);
}

/** The server is told too, so that no late request gives one of them a slot. */
export function leaveFilesOut({ reports }: CommandContext, id: string): void {
  reports.edit(id, (document) =>
    filesNeedingChoice(document).reduce(
      (current, { item }) => withMediaDropped(current, item.id),
      document,
    ),
  );
}

/** The server draws the PDF, so it must first have the latest edits and this phone's photos. */
export async function fetchPdf(context: CommandContext, id: string, kind: PdfKind): Promise<Bytes> {
  const { api, reports, syncLoop } = context;
  await syncLoop.run();
  const document = reports.get(id);
  if (document && waitingIn(document).work.length > 0)
    throw new Failure(document.refusal ?? syncLoop.obstacle.getState() ?? 'busy');
  await photosUploaded(context, id);
  return api.downloadPdf(id, kind);
}

/** It does not wait for a video, which no PDF shows. */
async function photosUploaded({ reports, uploadLoop }: CommandContext, id: string): Promise<void> {
  function areAllIn(): boolean {
    const document = reports.get(id);
    return (
      !document ||
      waitingIn(document).uploads.every(({ declaration }) => declaration.kind === 'video')
    );
  }

  if (areAllIn()) return;
  await new Promise<void>((resolve) => {
    const stop = reports.follow(id).subscribe(() => areAllIn() && resolve());
    void uploadLoop.run().then(resolve).finally(stop);
  });
  if (!areAllIn()) throw new Failure(uploadLoop.obstacle.getState() ?? 'busy');
}
