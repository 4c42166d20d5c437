import { driverDetailsOf, parseNationalId, type Account } from '@tutanak/domain';
import { failWith } from '../api/failure.ts';
import type { Storage } from '../device/storage.ts';
import type { CommandContext } from '../reports/commands/context.ts';
import type { ReportDocument } from '../reports/document.ts';
import { numberEntry } from '../reports/number-entry.ts';
import { ReportStore } from '../reports/report-store.ts';
import { ownerOf } from '../reports/shown-report.ts';
import { afterSignIn } from '../reports/transitions.ts';
import { filePath } from '../reports/user-files.ts';
import { stored, type Stored } from '../storage/stored.ts';

/** Stands for the user's id while nobody is signed in. */
export const SIGNED_OUT = 'signed-out';

/** Moves reports that were made while signed out into the account of their driver, and no other. */
export class SignedOutWork {
  readonly reports: ReportStore;
  /** Reports that have another identity number, or that this user has said are not theirs. */
  readonly notMine: Stored<string[]>;
  readonly #context: CommandContext;
  readonly #account: Account;

  constructor(storage: Storage, reports: ReportStore, context: CommandContext, account: Account) {
    this.reports = reports;
    this.notMine = stored<string[]>(storage, 'not-my-reports', []);
    this.#context = context;
    this.#account = account;
  }

  /** A mistyped number can be mended, so what is refused is the report as it was then. */
  isRefused(document: ReportDocument): boolean {
    return this.notMine.getState().includes(keyOf(document));
  }

  /** With no number typed, only the user can say whose it is. */
  needsAsking(document: ReportDocument): boolean {
    return !this.isRefused(document) && ownerOf(document).maskedId === '';
  }

  refuse(document: ReportDocument): void {
    this.notMine.save([...this.notMine.getState(), keyOf(document)]);
  }

  async sync(): Promise<void> {
    const { api, device, reports } = this.#context;
    for (const { id } of this.reports.list.getState()) {
      const document = this.reports.get(id);
      // The app was killed just before the end of a move.
      if (!document || reports.get(id)) await this.#erase(id);
      else if (!this.isRefused(document) && !this.needsAsking(document)) {
        const number = await device.keychain
          .get(numberEntry('owner', id))
          .catch(failWith('keychain_failed'));
        const parsed = parseNationalId(number ?? '');
        // A keychain that gives nothing leaves only the masked number to go by.
        const isMine = parsed.ok
          ? (await api.checkIdentity(parsed.value)).isMine
          : ownerOf(document).maskedId === this.#account.maskedId;
        if (isMine) await this.moveIn(document);
        else this.refuse(document);
      }
    }
  }

  /** The original goes last, so a kill at any point leaves the report whole in one place or both. */
  async moveIn(document: ReportDocument): Promise<void> {
    const { device, reports, known, syncLoop } = this.#context;
    const { id } = document;
    const media = [];
    for (const own of document.media) {
      const path = filePath(reports.folderOf(id), own.id, own.declaration.kind);
      // A file that the phone has lost must not keep the rest from being sent.
      if (await device.files.uriOf(own.path))
        await device.files.copy(own.path, path).catch(failWith('phone_full'));
      media.push({ ...own, path });
    }

    reports.add(afterSignIn({ ...document, media }, this.#account));
    if (!reports.get(id)) return;
    const given = Object.entries(driverDetailsOf(ownerOf(document).section)).filter(
      ([, value]) => value !== '',
    );
    known.remember({ driver: Object.fromEntries(given) });
    await this.#erase(id);
    syncLoop.runSoon();
  }

  async #erase(id: string): Promise<void> {
    await this.#context.device.keychain.remove(numberEntry('owner', id));
    this.reports.remove(id);
  }
}

function keyOf({ id, seq }: ReportDocument): string {
  return `${id} ${seq}`;
}
