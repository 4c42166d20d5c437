import { SimulatedPhone } from '@tutanak/test/simulated-phone';
import type { World } from '@tutanak/test/world';
import { heldReport } from '../../apps/mobile/src/reports/document.ts';
import type { InsurerPeer } from '../support/insurer-peer.ts';
import {
  alteredFiles,
  differenceFromServer,
  lostEdits,
  lostFiles,
  lostOnWayToInsurer,
  undoneEdits,
  unseenConfirmation,
} from './losses.ts';

/** Two drivers making one report, and all that has been found missing or altered in it. */
export class Simulation {
  readonly losses = new Set<string>();
  readonly phones: SimulatedPhone[];
  /** One to send, one to act on what the other sent, and one to hear of that. */
  #turnsToCatchUp = 3;

  constructor(phones: SimulatedPhone[]) {
    this.phones = phones;
  }

  /** A has started a report and B has scanned its code. The server has heard of neither. */
  static async open(server: Pick<World, 'url' | 'signIn'>, nameA = 'ayse', nameB = 'burak') {
    const phoneA = await SimulatedPhone.signedIn(server, nameA);
    const phoneB = await SimulatedPhone.signedIn(server, nameB);
    phoneA.start();
    phoneB.scan(phoneA.shown);
    return new Simulation([phoneA, phoneB]);
  }

  async catchUp() {
    for (let turn = 0; turn < this.#turnsToCatchUp; turn++) {
      for (const phone of this.phones) await phone.catchUp();
    }
  }

  /** With a good signal, and nothing more from the drivers, both phones must match the server. */
  async settle() {
    await this.catchUp();
    const droppedIds = new Set(this.phones.flatMap(({ did }) => [...did.droppedIds]));
    for (const phone of this.phones) {
      const report = await phone.readFromServer();
      this.#note(differenceFromServer(phone, report));
      this.#note(lostEdits(phone, report));
      this.#note(lostFiles(phone, report, droppedIds));
      this.#note(unseenConfirmation(phone, report));
    }
  }

  /** A restore also loses the sign-ins that began, or were renewed, after the backup. */
  async restore(world: World, backup: string) {
    // No request is under way for as long as a restore takes.
    for (const { signal } of this.phones) {
      await signal.settleAll('late');
      await signal.deliverLateRequests();
    }
    await world.restore(backup);
    // The report may first have to be found missing, and made again.
    this.#turnsToCatchUp = 5;
    for (const phone of this.phones) {
      await phone.killAndRelaunch();
      await phone.signIn(world, phone.name);
    }
  }

  /** Gives each driver a complete section and one photo. */
  async fillIn() {
    await this.settle();
    for (const phone of this.phones) {
      phone.writeStatement('İlk beyan.');
      await phone.shoot('photo');
    }
    await this.settle();
  }

  async bothConfirm() {
    for (const phone of this.phones) phone.confirm();
    await this.settle();
  }

  /** It compares nothing afterwards, since the server may be delivering the report just then. */
  async agreeAndSubmit() {
    await this.catchUp();
    for (const phone of this.phones) phone.goOnWithoutFiles();
    await this.catchUp();
    for (const phone of this.phones) phone.confirm();
    await this.catchUp();
    for (const phone of this.phones) phone.submit();
    await this.catchUp();
  }

  /** What must hold at every moment, however bad the signal. */
  async checkInvariants() {
    for (const phone of this.phones) if (phone.canAct) this.#note(undoneEdits(phone));
    if (this.phones.every(({ did }) => did.confirmed.length === 0)) return;
    // After a restore the server may not have the report just now.
    const report = await this.read().catch(() => null);
    if (!report) return;
    for (const phone of this.phones)
      if (phone.document) this.#note(unseenConfirmation(phone, report));
  }

  /** Ask before the phones send anything more, since a later save would hide a forgotten one. */
  async checkNothingForgotten() {
    const { version } = await this.read();
    for (const { role, document } of this.phones) {
      if (version < heldReport(document).version)
        this.#note([`the server forgot what it told ${role}`]);
    }
  }

  async checkDelivered(insurer: InsurerPeer) {
    await this.settle();
    const report = await this.read();
    this.#note(await Array.fromAsync(alteredFiles(this.phones[0], report)));
    this.#note(lostOnWayToInsurer(insurer, report));
  }

  read() {
    return this.phones[0].readFromServer();
  }

  #note(losses: Iterable<string>) {
    for (const loss of losses) this.losses.add(loss);
  }
}
