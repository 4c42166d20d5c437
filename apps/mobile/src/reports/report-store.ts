import { isSame, type ReportSummary, type ReportView } from '@tutanak/domain';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { SyncLoop } from '../api/sync-loop.ts';
import type { Device } from '../device/device.ts';
import { newId } from '../device/new-id.ts';
import type { Storage } from '../device/storage.ts';
import { stored, type Stored } from '../storage/stored.ts';
import { newDocument, type Change, type ReportDocument, type ServerCopy } from './document.ts';
import {
  entryFor,
  newerEntries,
  storedIndex,
  withEntries,
  type ListedReport,
} from './report-list.ts';
import { afterAnswer, afterDriverActs } from './transitions.ts';

/** One user's reports on this phone: a document for each, and a list of them all. */
export class ReportStore {
  /** Newest first. Screens and the sync loop read this, never every document. */
  readonly list: StoreApi<ListedReport[]>;
  /** Reports that were removed while the app ran, for any screen that still shows one. */
  readonly gone = createStore<Record<string, boolean>>(() => ({}));
  /** The list as it is stored. An entry that says `waiting` may be behind its document. */
  readonly #index: Stored<ListedReport[]>;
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
    this.#index = storedIndex(storage);
    const entries = this.#index.getState();
    const waiting = entries.flatMap((entry) => (entry.waiting && this.get(entry.id)) || []);
    this.list = createStore(() => withEntries(entries, waiting.map(entryFor)));
  }

  get isClosed(): boolean {
    return this.#closed;
  }

  /** For screens to follow. It holds null for a report that this phone has not fetched. */
  follow(id: string): Omit<Stored<ReportDocument | null>, 'save'> {
    return this.#stored(id);
  }

  get(id: string): ReportDocument | null {
    return this.#stored(id).getState();
  }

  waitingIds(): string[] {
    return this.list.getState().flatMap(({ id, waiting }) => (waiting ? [id] : []));
  }

  /** Where this phone keeps the report's photos and video. */
  folderOf(id: string): string {
    return `${this.#folder}/${id}`;
  }

  create(id: string, server: ServerCopy): void {
    this.add(newDocument(id, server, newId(this.#device)));
  }

  add(document: ReportDocument): void {
    this.#save(document);
    this.gone.setState({ [document.id]: false });
  }

  /** A change by the driver: stored at once, and sent when they pause. */
  edit(id: string, change: Change): void {
    this.update(id, (document) => afterDriverActs(document, change));
    this.#loop.runAfterPause();
  }

  /** Bookkeeping, which asks for no sync. */
  update(id: string, change: Change): void {
    const document = this.get(id);
    if (document) this.#save(change(document));
  }

  /** Takes in an answer from the server. */
  adopt(report: ReportView): void {
    if (this.get(report.id)) this.update(report.id, (document) => afterAnswer(document, report));
    else this.create(report.id, { kind: 'held', report });
  }

  /** Gives the ids of the documents that are behind the server's list. Their entries follow them. */
  adoptList(summaries: ReportSummary[]): string[] {
    const list = this.list.getState();
    const newer = newerEntries(list, summaries);
    const listedIds = new Set(list.map(({ id }) => id));
    // One that is gone here may be back, or the list may be from before it went. Its own address tells which.
    const behind = newer.filter(
      ({ id }) => this.gone.getState()[id] || (listedIds.has(id) && this.get(id)),
    );
    const others = newer.filter((entry) => !behind.includes(entry));
    if (others.length > 0) this.#storeList(withEntries(list, others));
    return behind.map(({ id }) => id);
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
    this.#storeList(this.list.getState().filter((entry) => entry.id !== id));
  }

  #save(document: ReportDocument): void {
    if (this.#closed || document === this.get(document.id)) return;
    // The list goes first. Killed between the two, the app looks for unsent work once too often,
    // and never once too seldom.
    this.#updateList(entryFor(document));
    this.#stored(document.id).save(document);
  }

  #updateList(entry: ListedReport): void {
    const before = this.list.getState().find(({ id }) => id === entry.id);
    if (isSame(entry, before)) return;
    const list = withEntries(this.list.getState(), [entry]);
    // The list can be long, so a keystroke in a report that is already waiting does not store it.
    if (before?.waiting && entry.waiting) this.list.setState(list, true);
    else this.#storeList(list);
  }

  #storeList(list: ListedReport[]): void {
    if (this.#closed) return;
    this.#index.save(list);
    this.list.setState(list, true);
  }

  #stored(id: string): Stored<ReportDocument | null> {
    const document =
      this.#documents.get(id) ?? stored<ReportDocument | null>(this.#storage, `report/${id}`, null);
    this.#documents.set(id, document);
    return document;
  }
}
