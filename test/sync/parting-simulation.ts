import { isSame, partyOf, type ReportView } from '@tutanak/domain';
import type { InsurerPeer } from '@tutanak/test/insurer-peer';
import { SimulatedPhone } from '@tutanak/test/simulated-phone';
import { successorOf } from '../../apps/mobile/src/reports/report-list.ts';
import { shownReport } from '../../apps/mobile/src/reports/shown-report.ts';
import { isAnythingWaiting } from '../../apps/mobile/src/reports/waiting.ts';
import { lostOnWayToInsurer } from './losses.ts';

// A departure takes longest: hear of it, move the work, send that, and hear the answer.
const TURNS_TO_CATCH_UP = 4;

/** Two drivers who come together and part at will, and all that has been found lost or untold. */
export class PartingSimulation {
  readonly losses = new Set<string>();
  readonly phones: SimulatedPhone[];

  constructor(phones: SimulatedPhone[]) {
    this.phones = phones;
  }

  async settle() {
    for (let turn = 0; turn < TURNS_TO_CATCH_UP; turn++) {
      for (const phone of this.phones) await phone.catchUpWithAll();
    }
    for (const phone of this.phones) {
      const reports = await phone.reportsOnServer();
      // A driver who is no longer in a report is led to the one that holds their work.
      if (!phone.document) phone.reportId = successorOf(phone.reportId, reports) ?? phone.reportId;
      this.#note(outOfStep(phone, reports));
      this.#note(waitingUntold(phone, reports));
      this.#note(lostWork(phone, reports));
    }
  }

  async checkDelivered(insurer: InsurerPeer) {
    await this.settle();
    for (const phone of this.phones) {
      for (const report of await phone.reportsOnServer()) {
        if ('submittedAt' in report.outcome) this.#note(lostOnWayToInsurer(insurer, report));
      }
    }
  }

  #note(losses: Iterable<string>) {
    for (const loss of losses) this.losses.add(loss);
  }
}

function documentsOn({ session: { reports } }: SimulatedPhone) {
  return reports.list.getState().flatMap(({ id }) => reports.get(id) ?? []);
}

function* outOfStep({ session }: SimulatedPhone, reports: ReportView[]) {
  const statesIn = (list) => Object.fromEntries(list.map(({ id, state }) => [id, state]));
  const [onPhone, onServer] = [statesIn(session.reports.list.getState()), statesIn(reports)];
  if (!isSame(onPhone, onServer))
    yield `a phone lists ${Object.values(onPhone)}, and the server ${Object.values(onServer)}`;
}

/** With a good signal, everything that waited is done, or its driver has been told that it is not. */
function* waitingUntold(phone: SimulatedPhone, reports: ReportView[]) {
  if (phone.session.joining.attempt.getState()?.status === 'trying')
    yield 'a join is still waiting';

  for (const document of documentsOn(phone)) {
    if (isAnythingWaiting(document))
      yield `work is still waiting in a report that is ${shownReport(document).state}`;
    const asked = phone.did.endings.get(document.id);
    const { outcome } = reports.find(({ id }) => id === document.id) ?? shownReport(document);
    const isDone = asked === 'submit' ? 'submittedAt' in outcome : outcome.kind === 'withdrawn';
    if (asked && !isDone && document.news.length === 0)
      yield `nobody was told that a ${asked} did not happen`;
  }
  phone.did.endings.clear();
}

function* lostWork(phone: SimulatedPhone, reports: ReportView[]) {
  const { did, device } = phone;
  const documents = documentsOn(phone);

  const sections = [
    ...reports.map((report) => partyOf(report, report.myRole).section),
    // A closed report shows these as "Not included".
    ...documents.flatMap(({ unsent }) => unsent.party?.value ?? []),
  ];
  if (did.party && !sections.some(({ statement }) => statement === did.party.statement))
    yield 'a driver’s last statement is in none of their reports';

  const files = documents
    .flatMap(({ media }) => media)
    .filter(({ path }) => device.files.kept.has(path));
  for (const sha256 of did.kept) {
    if (!files.some(({ declaration }) => declaration.sha256 === sha256))
      yield 'a file is gone from its driver’s phone';
  }
}
