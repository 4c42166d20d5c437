import { isSame, summarise, type ReportSummary, type ReportView } from '@tutanak/domain';
import { createStore } from 'zustand/vanilla';
import type { SyncLoop } from '../api/sync-loop.ts';
import type { Device } from '../device/device.ts';
import { newId } from '../device/new-id.ts';
import type { Storage } from '../device/storage.ts';
import { stored, type Stored } from '../storage/stored.ts';
import {
  hasUnsentContent,
  isLent,
  newDocument,
  shownReport,
  withAnswer,
  type ReportDocument,
} from './document.ts';
import { mediaIn } from './own-media.ts';

export interface ListedReport extends ReportSummary {
  /** The phone holds something for this report that the server has not had yet. */
  unsent: boolean;
  deleted: boolean;
  /** The other driver is holding the phone, to fill in this report. */
  lent: boolean;
}

export type Change = (document: ReportDocument) => ReportDocument;

export function storedIndex(storage: Storage): Stored<ListedReport[]> {
  return stored<ListedReport[]>(storage, 'report-index', []);
}

/** One user's reports on this phone: a document for each, and an index for the lists. */
export class ReportStore {
  /** Newest first. Lists and the sync loop read this, never every document. */
  readonly index: Stored<ListedReport[]>;
  /** Reports that were removed while the app ran, for any screen that still shows one. */
  readonly gone = createStore<Record<string, true>>(() => ({}));
  readonly #documents = new Map<string, Stored<ReportDocument | null>>();
  readonly #storage: Storage;
  readonly #folder: string;
  readonly #device: Device;
  readonly #loop: SyncLoop;
  #closed = false;

  constructor(storage: Storage, folder: string, device: Device, loop: SyncLoop) {
    this.#storage = storage;
    this.#folder = folder;
    this.#device = device;
    this.#loop = loop;
    this.index = storedIndex(storage);
  }

  /** For screens to follow. It holds null for a report that this phone has not fetched. */
  follow(id: string): Omit<Stored<ReportDocument | null>, 'save'> {
    return this.#stored(id);
  }

  get(id: string): ReportDocument | null {
    return this.#stored(id).getState();
  }

  /** Where this phone keeps the report's photos and video. */
  folderOf(id: string): string {
    return `${this.#folder}/${id}`;
  }

  /** A change by the driver: stored at once, and sent when they pause. */
  edit(id: string, change: Change): void {
    this.update(id, (document) => {
      const changed = change(document);
      return { ...changed, seq: changed.seq + 1, refusal: null };
    });
    this.#loop.runAfterPause();
  }

  /** Bookkeeping, which asks for no sync. */
  update(id: string, change: Change): void {
    const document = this.get(id);
    if (document) this.#save(change(document));
  }

  /** Takes in an answer from the server, or a draft that was just started. */
  adopt(report: ReportView): void {
    const document = this.get(report.id);
    this.#save(document ? withAnswer(document, report) : newDocument(report, newId(this.#device)));
  }

  /** Takes in the server's list, keeping what the phone knows better. */
  adoptList(summaries: ReportSummary[]): void {
    if (this.#closed) return;
    const listed = new Map(this.index.getState().map((entry) => [entry.id, entry]));
    for (const summary of summaries) {
      const known = listed.get(summary.id);
      const isNews = !known || (!known.unsent && summary.version > known.version);
      if (isNews)
        listed.set(summary.id, { ...summary, unsent: false, deleted: false, lent: false });
    }
    this.#saveIndex(Array.from(listed.values()));
  }

  /** Gives the index the places and plates that were typed since it was last stored. */
  listWhatWasTyped(): void {
    if (this.#closed) return;
    for (const listed of this.index.getState().filter(({ unsent }) => unsent)) {
      const document = this.get(listed.id);
      const entry = document ? { ...listed, ...typedPartOf(entryFor(document)) } : listed;
      if (!isSame(entry, listed)) this.#saveEntry(entry);
    }
  }

  /** Replies may still come in. By then the user's next sign-in may have a store of its own. */
  close(): void {
    this.#closed = true;
  }

  remove(id: string): void {
    if (this.#closed) return;
    // An id with no document can be anything that a link said, so it must name no folder.
    if (this.get(id)) this.#device.files.eraseFolder(this.folderOf(id));
    this.gone.setState({ [id]: true });
    this.#stored(id).save(null);
    this.#saveIndex(this.index.getState().filter((entry) => entry.id !== id));
  }

  #save(document: ReportDocument): void {
    const { id } = document.server;
    if (this.#closed || document === this.get(id)) return;
    const entry = entryFor(document);
    const listed = this.index.getState().find((other) => other.id === id);
    // The index can be long, so once it says "unsent" a keystroke does not store it again.
    const needed = listed?.unsent ? { ...entry, ...typedPartOf(listed) } : entry;
    // The index goes first. Killed between the two, the app looks for unsent work once too often,
    // and never once too seldom.
    if (!isSame(needed, listed)) this.#saveEntry(entry);
    this.#stored(id).save(document);
  }

  #saveEntry(entry: ListedReport): void {
    this.#saveIndex([entry, ...this.index.getState().filter(({ id }) => id !== entry.id)]);
  }

  #saveIndex(entries: ListedReport[]): void {
    this.index.save(entries.sort((one, other) => (one.createdAt < other.createdAt ? 1 : -1)));
  }

  #stored(id: string): Stored<ReportDocument | null> {
    const document =
      this.#documents.get(id) ?? stored<ReportDocument | null>(this.#storage, `report/${id}`, null);
    this.#documents.set(id, document);
    return document;
  }
}

function entryFor(document: ReportDocument): ListedReport {
  return {
    ...summarise(shownReport(document)),
    unsent:
      hasUnsentContent(document) ||
      document.request !== null ||
      mediaIn(document, 'sending').length > 0,
    deleted: document.request?.kind === 'delete',
    lent: isLent(document),
  };
}

function typedPartOf({ place, vehicles }: ListedReport): Pick<ListedReport, 'place' | 'vehicles'> {
  return { place, vehicles };
}
