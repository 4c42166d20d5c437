import { isSame, NO_SAVED_DETAILS, type SavedDetails } from '@tutanak/domain';
import type { Api } from '../api/api.ts';
import type { SyncLoop } from '../api/sync-loop.ts';
import type { Storage } from '../device/storage.ts';
import { stored, type Stored } from '../storage/stored.ts';

/** The licence and vehicles that the driver has typed before, on this phone or another. */
export class SavedDetailsStore {
  readonly state: Stored<{ details: SavedDetails; unsent: boolean }>;
  readonly #api: Api;
  readonly #loop: SyncLoop;
  #fetched = false;

  constructor(storage: Storage, api: Api, loop: SyncLoop) {
    this.state = stored(storage, 'saved-details', { details: NO_SAVED_DETAILS, unsent: false });
    this.#api = api;
    this.#loop = loop;
  }

  get(): SavedDetails {
    return this.state.getState().details;
  }

  save(details: SavedDetails): void {
    if (isSame(details, this.get())) return;
    this.state.save({ details, unsent: true });
    this.#loop.runAfterPause();
  }

  async sync(): Promise<void> {
    const before = this.state.getState();
    if (this.#fetched && !before.unsent) return;
    const details = before.unsent
      ? await this.#api.saveDetails(before.details)
      : await this.#api.readSavedDetails();
    this.#fetched = true;
    if (this.state.getState() === before) this.state.save({ details, unsent: false });
  }
}
