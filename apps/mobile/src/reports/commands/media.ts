import { newId } from '../../device/new-id.ts';
import { isInReport, type Entry } from '../entries.ts';
import {
  withMediaDeleted,
  withMediaDropped,
  withMediaOffered,
  withTransfer,
} from '../own-media.ts';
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
