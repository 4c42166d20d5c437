import {
  brokenLimit,
  freeSlots,
  isDocument,
  MEDIA_LIMITS,
  noSlotRefusal,
  type MediaDeclaration,
  type MediaKind,
} from '@tutanak/domain';
import { Failure, failWith } from '../api/failure.ts';
import type { Device } from '../device/device.ts';
import type { Capture } from '../device/gallery.ts';
import { newId } from '../device/new-id.ts';
import type { Storage } from '../device/storage.ts';
import { stored, type Stored } from '../storage/stored.ts';
import { isLent, ownerRole } from './document.ts';
import { entriesOf } from './entries.ts';
import { withMediaDeleted, withOwnMedia, type OwnMedia } from './own-media.ts';
import { successorOf } from './report-list.ts';
import type { ReportStore } from './report-store.ts';
import { shownReport } from './shown-report.ts';
import { filePath } from './user-files.ts';

type Stamp = Pick<MediaDeclaration, 'takenAt' | 'coordinates'>;

// A gallery pick may be from any day and place, so the present ones would be false evidence.
const NO_STAMP: Stamp = { takenAt: null, coordinates: null };

/** Takes files from the camera and the gallery into a report. Each refusal is a `Failure`. */
export class MediaIntake {
  /** The report that the open gallery is for. Android may kill the app behind the picker. */
  readonly #pickingFor: Stored<string | null>;
  readonly #device: Device;
  readonly #reports: ReportStore;

  constructor(storage: Storage, device: Device, reports: ReportStore) {
    this.#pickingFor = stored<string | null>(storage, 'picking-for', null);
    this.#device = device;
    this.#reports = reports;
  }

  /** Ask before the camera runs, so that nobody films for a minute in vain. */
  requireRoom(reportId: string, kind: MediaKind): void {
    // A new photo of a document takes the place of the last.
    if (!isDocument(kind) && this.#freeSlots(reportId, kind) === 0)
      throw new Failure(noSlotRefusal(kind));
    if (this.#device.files.freeBytes() < MEDIA_LIMITS[kind].sizeBytes)
      throw new Failure('phone_full');
  }

  async add(reportId: string, { kind, uri, durationSec }: Capture, stamp: Stamp): Promise<void> {
    const { files, reencodePhoto } = this.#device;
    const id = newId(this.#device);
    const encoded =
      kind !== 'video' ? await reencodePhoto(uri).catch(failWith('media_wrong_type')) : uri;
    const homeId = this.#homeFor(reportId);
    const path = filePath(this.#reports.folderOf(homeId), id, kind);
    const declaration = { kind, durationSec, ...stamp, ...(await files.keep(encoded, path)) };

    const refusal = declaration.sizeBytes === 0 ? 'media_damaged' : brokenLimit(declaration);
    if (refusal) {
      files.erase(path);
      throw new Failure(refusal);
    }
    const own: OwnMedia = { id, path, declaration, transfer: { kind: 'undeclared' } };
    if (isDocument(kind)) this.#replaceDocument(homeId, own);
    else this.#reports.edit(homeId, (document) => withOwnMedia(document, own));
  }

  /** While photos are picked, a video may be picked with them. */
  async pickFromGallery(reportId: string, kind: MediaKind): Promise<void> {
    this.requireRoom(reportId, kind);
    const { gallery } = this.#device;
    if (isDocument(kind)) {
      const [picked] = await gallery.pick([kind], 1);
      return picked && this.add(reportId, { ...picked, kind }, NO_STAMP);
    }

    const kinds = Array.from(new Set([kind, 'video'] as const)).filter(
      (each) => this.#freeSlots(reportId, each) > 0,
    );
    const limit = kinds.reduce((sum, each) => sum + this.#freeSlots(reportId, each), 0);
    this.#pickingFor.save(reportId);
    await this.#addPicks(reportId, await gallery.pick(kinds, limit));
  }

  /** Call it at launch. No screen is there to hear of a refusal, and the pick is still in the gallery. */
  async recoverPicks(): Promise<void> {
    const reportId = this.#pickingFor.getState();
    if (reportId === null) return;
    await Promise.allSettled([this.#addPicks(reportId, await this.#device.gallery.recover())]);
  }

  #replaceDocument(reportId: string, own: OwnMedia): void {
    const before = this.#reports.get(reportId);
    const earlier =
      before && entriesOf(before).find(({ item }) => item.kind === own.declaration.kind);
    this.#reports.edit(reportId, (document) => {
      if (!isLent(document))
        return withOwnMedia(earlier ? withMediaDeleted(document, earlier.item.id) : document, own);
      // The server has not heard of a guest's, so there is nothing to remove there.
      const others = document.media.filter(({ id }) => id !== earlier?.item.id);
      return { ...document, media: [...others, { ...own, ofGuest: true }] };
    });
    if (earlier?.path) this.#device.files.erase(earlier.path);
  }

  /** One refused pick does not cost the others. */
  async #addPicks(reportId: string, picks: Capture[]): Promise<void> {
    this.#pickingFor.save(null);
    const refusals: unknown[] = [];
    for (const pick of picks) {
      try {
        this.requireRoom(reportId, pick.kind);
        await this.add(reportId, pick, NO_STAMP);
      } catch (error) {
        refusals.push(error);
      }
    }
    if (refusals.length > 0) throw refusals[0];
  }

  /** The driver may have been removed from the report while the camera was running. */
  #homeFor(reportId: string): string {
    if (this.#reports.get(reportId)) return reportId;
    return successorOf(reportId, this.#reports.list.getState()) ?? reportId;
  }

  #freeSlots(reportId: string, kind: MediaKind): number {
    const document = this.#reports.get(reportId);
    return document ? freeSlots(shownReport(document).media, kind, ownerRole(document)) : 0;
  }
}
