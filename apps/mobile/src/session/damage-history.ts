import { isSame, type DamageQuery } from '@tutanak/domain';
import type { Api } from '../api/api.ts';
import type { SyncLoop } from '../api/sync-loop.ts';
import type { Storage } from '../device/storage.ts';
import { stored, type Stored } from '../storage/stored.ts';

interface HistoryState {
  /** Newest first. */
  queries: DamageQuery[];
  /** Deleted on this phone, and still to be deleted on the server. */
  deletedIds: string[];
}

/** The saved queries, kept whole on the phone so that they open and delete with no signal. */
export class DamageHistory {
  readonly state: Stored<HistoryState>;
  readonly #api: Api;
  readonly #loop: SyncLoop;

  constructor(storage: Storage, api: Api, loop: SyncLoop) {
    this.state = stored<HistoryState>(storage, 'damage-history', { queries: [], deletedIds: [] });
    this.#api = api;
    this.#loop = loop;
  }

  async save(queryId: string): Promise<void> {
    const saved = await this.#api.saveDamageQuery(queryId);
    const others = this.state.getState().queries.filter(({ id }) => id !== queryId);
    this.#change({ queries: [saved, ...others].sort(newestFirst) });
  }

  delete(queryId: string): void {
    const { queries, deletedIds } = this.state.getState();
    this.#change({
      queries: queries.filter(({ id }) => id !== queryId),
      deletedIds: [...deletedIds, queryId],
    });
    this.#loop.runSoon();
  }

  async sync(): Promise<void> {
    for (const queryId of this.state.getState().deletedIds) {
      await this.#api.deleteDamageQuery(queryId);
      this.#change({ deletedIds: this.state.getState().deletedIds.filter((id) => id !== queryId) });
    }
  }

  /** Catches up with the user's other phones. */
  async refresh(): Promise<void> {
    await this.sync();
    const before = this.state.getState().queries;
    // A result never changes, so the same ids mean the same history and nothing to download.
    const ids = await this.#api.listDamageQueryIds();
    if (isSame(ids.sort(), before.map(({ id }) => id).sort())) return;

    const queries = await this.#api.listDamageQueries();
    // A save or a delete in the meantime is newer than this answer.
    const now = this.state.getState();
    if (now.queries === before && now.deletedIds.length === 0) this.#change({ queries });
  }

  #change(change: Partial<HistoryState>): void {
    this.state.save({ ...this.state.getState(), ...change });
  }
}

function newestFirst(one: DamageQuery, other: DamageQuery): number {
  return Date.parse(other.queriedAt) - Date.parse(one.queriedAt);
}
