import { isSame, type DamageQuery } from '@tutanak/domain';
import type { Api } from '../api/api.ts';
import { failureCodeOf, isTemporary } from '../api/failure.ts';
import type { SyncLoop } from '../api/sync-loop.ts';
import type { Storage } from '../device/storage.ts';
import { stored, type Stored } from '../storage/stored.ts';

interface SavedQuery extends DamageQuery {
  /** It was saved or its note was changed on this phone, and the server is still to hear of it. */
  unsent?: true;
}

interface HistoryState {
  /** Newest first. */
  queries: SavedQuery[];
  /** Deleted on this phone, and still to be deleted on the server. */
  deletedIds: string[];
}

/** The saved queries. Every change is made on the phone first, so none needs a signal. */
export class DamageHistory {
  readonly state: Stored<HistoryState>;
  readonly #api: Api;
  readonly #loop: SyncLoop;

  constructor(storage: Storage, api: Api, loop: SyncLoop) {
    this.state = stored<HistoryState>(storage, 'damage-history', { queries: [], deletedIds: [] });
    this.#api = api;
    this.#loop = loop;
  }

  /** Adds the query, or takes its new note. */
  save(query: DamageQuery): void {
    const { queries, deletedIds } = this.state.getState();
    const saved: SavedQuery = { ...query, saved: true, unsent: true };
    this.#change({
      queries: [saved, ...queries.filter(({ id }) => id !== query.id)].sort(newestFirst),
      deletedIds: deletedIds.filter((id) => id !== query.id),
    });
    this.#loop.runAfterPause();
  }

  delete(queryId: string): void {
    const { queries, deletedIds } = this.state.getState();
    this.#change({
      queries: queries.filter(({ id }) => id !== queryId),
      deletedIds: [...deletedIds, queryId],
    });
    this.#loop.runSoon();
  }

  hasUnsentChanges(): boolean {
    const { queries, deletedIds } = this.state.getState();
    return deletedIds.length > 0 || queries.some(({ unsent }) => unsent);
  }

  async sync(): Promise<void> {
    for (const query of this.state.getState().queries.filter(({ unsent }) => unsent)) {
      await this.#send(query).catch((error: unknown) => {
        // A lasting refusal, as of a query deleted on another phone, is left to the next refresh.
        if (isTemporary(error)) throw error;
      });
      this.#markSent(query);
    }
    for (const queryId of this.state.getState().deletedIds) {
      await this.#api.deleteDamageQuery(queryId);
      this.#change({ deletedIds: this.state.getState().deletedIds.filter((id) => id !== queryId) });
    }
  }

  /** Catches up with the user's other phones. */
  async refresh(): Promise<void> {
    if (this.hasUnsentChanges()) await this.#loop.run();
    const before = this.state.getState();
    // A result never changes, so the same ids and notes mean that there is nothing to download.
    const notes = await this.#api.listDamageQueryNotes();
    if (isSame(notes, Object.fromEntries(before.queries.map(({ id, note }) => [id, note])))) return;

    const queries = await this.#api.listDamageQueries();
    // A change in the meantime, or one that still waits, is newer than this answer.
    if (this.state.getState() === before && !this.hasUnsentChanges()) this.#change({ queries });
  }

  async #send({ id, note, sealedCopy }: DamageQuery): Promise<void> {
    if (sealedCopy) {
      await this.#api.saveDamageQuery(id).catch((error: unknown) => {
        if (failureCodeOf(error) !== 'not_found') throw error;
        return this.#api.saveDamageQueryCopy(sealedCopy);
      });
    }
    await this.#api.writeDamageQueryNote(id, note);
  }

  /** A query that was changed while it was being sent is another object, and stays unsent. */
  #markSent(query: SavedQuery): void {
    const { unsent, sealedCopy, ...sent } = query;
    const { queries } = this.state.getState();
    this.#change({ queries: queries.map((each) => (each === query ? sent : each)) });
  }

  #change(change: Partial<HistoryState>): void {
    this.state.save({ ...this.state.getState(), ...change });
  }
}

function newestFirst(one: DamageQuery, other: DamageQuery): number {
  return Date.parse(other.queriedAt) - Date.parse(one.queriedAt);
}
