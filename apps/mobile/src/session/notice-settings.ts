import { isSame, type Language } from '@tutanak/domain';
import type { Api } from '../api/api.ts';
import { failWith } from '../api/failure.ts';
import { SyncLoop } from '../api/sync-loop.ts';
import type { Notifications } from '../device/notifications.ts';

interface Wanted {
  language: Language;
  mayPush: boolean;
}

/** Tells the server which language to write to this user in, and where to push to. */
export class NoticeSettings {
  readonly #api: Api;
  readonly #notifications: Notifications;
  readonly #loop: SyncLoop;
  #wanted: Wanted | null = null;
  #sent: Wanted | null = null;

  constructor(api: Api, notifications: Notifications, loop: SyncLoop) {
    this.#api = api;
    this.#notifications = notifications;
    this.#loop = loop;
  }

  change(wanted: Wanted): void {
    this.#wanted = wanted;
    this.#loop.runSoon();
  }

  async sync(): Promise<void> {
    const wanted = this.#wanted;
    if (!wanted || isSame(wanted, this.#sent)) return;
    await this.#api.changeProfile({ language: wanted.language });
    if (wanted.mayPush) {
      // The phone fetches its token from Expo's servers.
      const token = await this.#notifications.pushToken().catch(failWith('offline'));
      await this.#api.savePushToken(token);
    }
    this.#sent = wanted;
  }
}
