import { newId } from '../device/new-id.ts';
import type { SyncContext } from './context.ts';
import { heldReport, ownerRole } from './document.ts';
import { withOwnMedia, type Transfer } from './own-media.ts';
import { filePath } from './user-files.ts';

/**
 * Copies this phone's own files from one report into another, as new unsent items. Repeating it
 * adds nothing, and a file that the other report already lists as this driver's gets no second slot.
 */
export async function copyOwnMedia(
  { device, reports }: Pick<SyncContext, 'device' | 'reports'>,
  fromReportId: string,
  toReportId: string,
): Promise<void> {
  const originals = reports.get(fromReportId)?.media;
  for (const { declaration, path: fromPath, transfer: before } of originals?.filter(
    ({ ofGuest }) => !ofGuest,
  ) ?? []) {
    const { sha256, kind } = declaration;
    const target = reports.get(toReportId);
    if (!target || target.media.some((own) => own.declaration.sha256 === sha256)) continue;

    const listed = heldReport(target)?.media.find(
      (item) => item.role === ownerRole(target) && item.sha256 === sha256,
    );
    const id = listed?.id ?? newId(device);
    const path = filePath(reports.folderOf(toReportId), id, kind);
    const isLeftOut = !listed && before.kind === 'left_out';
    const transfer: Transfer = isLeftOut
      ? before
      : { kind: listed?.status === 'uploaded' ? 'ended' : 'undeclared' };
    await device.files.copy(fromPath, path);
    reports.edit(toReportId, (document) =>
      withOwnMedia(document, { id, path, declaration, transfer }),
    );
  }
  // The driver may have taken another photo meanwhile.
  if (reports.get(fromReportId)?.media !== originals) {
    await copyOwnMedia({ device, reports }, fromReportId, toReportId);
  }
}
