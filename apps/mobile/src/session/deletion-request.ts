import type { Api } from '../api/api.ts';
import { newId } from '../device/new-id.ts';
import type { Storage } from '../device/storage.ts';
import { stored, type Stored } from '../storage/stored.ts';
import type { Connection } from './connection.ts';

/** A request to delete the account. It ends the sign-in, so a lost reply leaves no usual way to ask. */
export class DeletionRequest {
  /** Set while it is unknown whether the server has the request. */
  readonly receipt: Stored<string | null>;
  readonly #connection: Connection;
  readonly #api: Api;
  readonly #onReceived: () => Promise<void>;
  #isSending = false;

  constructor(connection: Connection, storage: Storage, api: Api, onReceived: () => Promise<void>) {
    this.receipt = stored<string | null>(storage, 'deletion-receipt', null);
    this.#connection = connection;
    this.#api = api;
    this.#onReceived = onReceived;
  }

  async send(): Promise<void> {
    const receipt = this.receipt.getState() ?? newId(this.#connection.device);
    this.receipt.save(receipt);
    this.#isSending = true;
    try {
      await this.#api.requestDeletion(receipt);
    } catch (error) {
      if (!(await this.#wasReceived(receipt))) throw error;
    } finally {
      this.#isSending = false;
    }
    await this.#onReceived();
  }

  async sync(): Promise<void> {
    const receipt = this.receipt.getState();
    if (receipt && !this.#isSending && (await this.#wasReceived(receipt))) await this.#onReceived();
  }

  async #wasReceived(receipt: string): Promise<boolean> {
    const { received } = await this.#connection.publicApi.findDeletion(receipt);
    if (!received) this.receipt.save(null);
    return received;
  }
}
