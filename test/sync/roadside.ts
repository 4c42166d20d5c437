import { randomUUID } from 'node:crypto';
import { ROLES, type Role } from '@tutanak/domain';
import type { Driver } from '../support/driver.ts';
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
import { SimulatedDriver } from './simulated-driver.ts';
import { SimulatedPhone } from './simulated-phone.ts';

// One to send, one to act on what the other sent, and one to hear of that.
const TURNS_TO_CATCH_UP = 3;

/** Two drivers making one report, and all that has been found missing or altered in it. */
export class Roadside {
  readonly losses = new Set<string>();
  readonly drivers: SimulatedDriver[];

  constructor(drivers: SimulatedDriver[]) {
    this.drivers = drivers;
  }

  /** A has started a report and B has scanned its code. The server has heard of neither. */
  static async open(serverUrl: string, signIn: (role: Role) => Promise<Driver>) {
    const reportId = randomUUID();
    const [driverA, driverB] = await Array.fromAsync(ROLES, async (role) => {
      const phone = new SimulatedPhone(serverUrl, reportId, () => signIn(role));
      await phone.signIn();
      return new SimulatedDriver(role, reportId, phone, await signIn(role));
    });
    driverA.start();
    driverB.scan(driverA.shown);
    return new Roadside([driverA, driverB]);
  }

  /** With a good signal, and nothing more from the drivers, both phones must match the server. */
  async settle() {
    for (let turn = 0; turn < TURNS_TO_CATCH_UP; turn++) {
      for (const { phone } of this.drivers) await phone.catchUp();
    }
    const droppedIds = new Set(this.drivers.flatMap(({ did }) => [...did.droppedIds]));
    for (const driver of this.drivers) {
      const report = await this.read(driver);
      this.#note(differenceFromServer(driver, report));
      this.#note(lostEdits(driver, report));
      this.#note(lostFiles(driver, report, droppedIds));
      this.#note(unseenConfirmation(driver, report));
    }
  }

  /** Gives each driver a complete section and one photo. */
  async fillIn() {
    await this.settle();
    for (const driver of this.drivers) {
      driver.writeStatement('İlk beyan.');
      await driver.shoot('photo');
    }
    await this.settle();
  }

  async bothPress(button: 'confirm' | 'submit') {
    for (const driver of this.drivers) if (driver.canAct) driver[button]();
    await this.settle();
  }

  async agreeAndSubmit() {
    await this.settle();
    await this.bothPress('confirm');
    await this.bothPress('submit');
  }

  /** What must hold at every moment, however bad the signal. */
  async checkInvariants() {
    for (const driver of this.drivers) if (driver.canAct) this.#note(undoneEdits(driver));
    if (this.drivers.every(({ did }) => did.confirmed.length === 0)) return;
    const report = await this.read();
    for (const driver of this.drivers) this.#note(unseenConfirmation(driver, report));
  }

  /** Ask before the phones send anything more, since a later save would hide a forgotten one. */
  async checkNothingForgotten() {
    const { version } = await this.read();
    for (const { role, document } of this.drivers) {
      if (version < document.server.version) this.#note([`the server forgot what it told ${role}`]);
    }
  }

  async checkDelivered(insurer: InsurerPeer) {
    await this.settle();
    const report = await this.read();
    this.#note(await Array.fromAsync(alteredFiles(this.drivers[0], report)));
    this.#note(lostOnWayToInsurer(insurer, report));
  }

  read({ direct, reportId } = this.drivers[0]) {
    return direct.read({ id: reportId });
  }

  #note(losses: Iterable<string>) {
    for (const loss of losses) this.losses.add(loss);
  }
}
