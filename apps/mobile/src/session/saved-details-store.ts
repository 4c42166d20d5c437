import {
  isSame,
  NO_CHANGE,
  NO_SAVED_DETAILS,
  withChange,
  type DetailsChange,
  type SavedDetails,
} from '@tutanak/domain';
import type { Api } from '../api/api.ts';
import { SyncLoop } from '../api/sync-loop.ts';
import type { Storage } from '../device/storage.ts';
import { stored, type Stored } from '../storage/stored.ts';

interface State {
  /** With `unsent` already applied. */
  details: SavedDetails;
  unsent: DetailsChange | null;
}

/** The licence and vehicles that the driver has typed before, on this phone or another. */
export class SavedDetailsStore {
  readonly state: Stored<State>;
  readonly #api: Api;
  readonly #loop: SyncLoop;
  #isCurrent = false;

  constructor(storage: Storage, api: Api, loop: SyncLoop) {
    this.state = stored<State>(storage, 'saved-details', {
      details: NO_SAVED_DETAILS,
      unsent: null,
    });
    this.#api = api;
    this.#loop = loop;
  }

  get(): SavedDetails {
    return this.state.getState().details;
  }

  change(part: Partial<DetailsChange>): void {
    const change = { ...NO_CHANGE, ...part };
    const details = withChange(this.get(), change);
    if (isSame(details, this.get())) return;
    const earlier = this.state.getState().unsent ?? NO_CHANGE;
    const removedPlates = [...earlier.removedPlates, ...change.removedPlates];
    this.state.save({ details, unsent: { ...withChange(earlier, change), removedPlates } });
    this.#loop.runAfterPause();
  }

  /** Catches up with the driver's other phones. */
  refresh(): void {
    this.#isCurrent = false;
    this.#loop.runSoon();
  }

  async sync(): Promise<void> {
    const before = this.state.getState();
    if (this.#isCurrent && !before.unsent) return;
    const details = await (before.unsent
      ? this.#api.changeSavedDetails(before.unsent)
      : this.#api.readSavedDetails());
    this.#isCurrent = true;
    if (this.state.getState() === before) this.state.save({ details, unsent: null });
  }
}
