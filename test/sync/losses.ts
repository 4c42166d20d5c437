import { hash } from 'node:crypto';
import {
  fingerprintOf,
  isOpen,
  isSame,
  partyOf,
  type MediaItem,
  type ReportView,
} from '@tutanak/domain';
import { SimulatedPhone } from '@tutanak/test/simulated-phone';
import type { InsurerPeer } from '../support/insurer-peer.ts';
import { mediaUrl } from '../support/media.ts';

// Each check holds the report against what a driver did, and yields a line for each loss.

export function* differenceFromServer({ role, shown }: SimulatedPhone, report: ReportView) {
  const { holderRole, ...onPhone } = shown;
  if (!isSame(onPhone, report))
    yield `${role}'s phone (${shown.state}) differs from the server (${report.state})`;
}

export function* undoneEdits({ role, did, shown }: SimulatedPhone) {
  if (did.party && !isSame(did.party, partyOf(shown, role).section)) {
    yield `${role}'s phone has undone an edit of the party`;
  }
  if (did.scene && !isSame(did.scene, shown.scene)) {
    yield `${role}'s phone has undone an edit of the scene`;
  }
}

export function* lostEdits({ role, did, document }: SimulatedPhone, report: ReportView) {
  const held = { party: partyOf(report, role).section, scene: report.scene };
  for (const section of ['party', 'scene']) {
    const written = did[section];
    if (!written || isSame(written, held[section])) continue;
    const isNotIncluded = !isOpen(report) && isSame(written, document.unsent[section]?.value);
    if (!isNotIncluded) yield `${role}'s last edit of the ${section} is not on the server`;
  }
}

export function* lostFiles(phone: SimulatedPhone, report: ReportView, droppedIds: Set<string>) {
  const { role, did, document } = phone;
  for (const sha256 of did.kept) {
    const own = document.media.find(({ declaration }) => declaration.sha256 === sha256);
    if (!own || !phone.device.files.kept.has(own.path)) {
      yield `a file is gone from ${role}'s phone`;
      continue;
    }
    const statuses = report.media
      .filter((item) => item.sha256 === sha256)
      .map((item) => item.status);
    const mayBeLeftOut =
      !isOpen(report) ||
      droppedIds.has(own.id) ||
      own.transfer.reason === `${own.declaration.kind}_limit`;
    const isInOrder = statuses.length === 0 ? mayBeLeftOut : isSame(statuses, ['uploaded']);
    if (!isInOrder)
      yield `a file of ${role} is ${statuses.join(' and ') || 'not'} on the server, and ${JSON.stringify(own.transfer)} on the phone`;
  }
  if (isOpen(report) && report.media.some(({ sha256 }) => did.deleted.has(sha256))) {
    yield `a file that ${role} deleted is still on the server`;
  }
}

export async function* alteredFiles({ driver }: SimulatedPhone, report: ReportView) {
  for (const item of report.media.filter(({ status }) => status === 'uploaded')) {
    const download = await driver.request('GET', mediaUrl(report, item));
    if (!isFileOf(item, await download.bytes())) yield `the server has altered a ${item.kind}`;
  }
}

export function* unseenConfirmation({ role, did }: SimulatedPhone, report: ReportView) {
  if (partyOf(report, role)?.confirmedAt && !did.confirmed.some((seen) => covers(seen, report))) {
    yield `${role}'s confirmation stands for something that ${role} did not see`;
  }
}

export function* lostOnWayToInsurer(insurer: InsurerPeer, report: ReportView) {
  if (report.state !== 'submitted') yield `the report got no further than ${report.state}`;
  const record = insurer.fake.submissions.get(report.id);
  if (!record) {
    yield 'the insurer has no record under the report’s id';
    return;
  }
  const isAsAgreed =
    record.fingerprint === fingerprintOf(report) &&
    record.scene.addressText === report.scene.addressText &&
    record.media.length === report.media.length &&
    report.parties.every(({ role, section }) =>
      partyOf(record, role).section.statement.endsWith(section.statement),
    );
  if (!isAsAgreed) {
    yield 'the insurer holds something other than what was agreed';
  }
  for (const item of report.media) {
    if (!isFileOf(item, insurer.files.get(item.id))) yield `the insurer lacks a ${item.kind}`;
  }
}

/** Dropping a file that had not arrived is the one change that leaves a confirmation standing. */
function covers(seen: ReportView, report: ReportView) {
  const media = seen.media.filter(
    ({ id, status }) => status === 'uploaded' || report.media.some((item) => item.id === id),
  );
  // A restore gives the same content a new revision.
  const isSameRevision =
    seen.revision === report.revision ||
    report.lostVersions.some(
      ({ after, before }) => seen.version <= after && report.revision === before,
    );
  return isSameRevision && fingerprintOf({ ...seen, media }) === fingerprintOf(report);
}

function isFileOf({ sha256 }: MediaItem, bytes: Uint8Array | undefined) {
  return bytes !== undefined && hash('sha256', bytes) === sha256;
}
