import {
  brokenLimit,
  fingerprintOf,
  freeSlots,
  isInFuture,
  isSame,
  isSentBySigning,
  laterOf,
  maskId,
  missingToSign,
  noSlotRefusal,
  partyOf,
  pick,
  signingOf,
  type Report,
  type ReportContent,
  type ReportView,
  type SignedVersion,
  type SignedVersionWrite,
  type SigningNote,
} from '@tutanak/domain';
import { encryptNationalId, hashNationalId } from '../auth/national-id.ts';
import { nationalIdOf } from '../auth/users.ts';
import { transact } from '../db/database.ts';
import { media } from '../db/schema/media.ts';
import { signedVersions } from '../db/schema/signed-versions.ts';
import { Refusal } from '../http/refusal.ts';
import { recordEdit, updateReport } from '../report-store/changes.ts';
import { addToHistory } from '../report-store/history.ts';
import { loadReport, viewReport } from '../report-store/load.ts';
import { seatGuest, showReportsToGuest } from '../reports/guest.ts';
import { sendAsSigned } from '../reports/send-as-signed.ts';
import type { Services } from '../services.ts';
import { joinedGuestId, recoverGuestsFiles } from './joined-guest.ts';

type SignedParty = ReportContent['parties'][number];

/**
 * Takes in what two drivers signed on A's phone, perhaps long ago and with no signal, and sends it.
 * They have parted by now, so it goes even if someone has since joined the report or withdrawn it.
 */
export async function saveSignedVersion(
  services: Services,
  userId: string,
  reportId: string,
  write: SignedVersionWrite,
): Promise<ReportView> {
  const {
    db,
    settings: { identityKeys },
  } = services;
  const number = await guestNumberOf(services, userId, write);
  const sends = isSentBySigning(write);
  const guestNumberEncrypted =
    number && sends ? await encryptNationalId(identityKeys, number) : null;
  const guestIdHash =
    number && write.guestIdKind !== 'passport' ? hashNationalId(identityKeys, number) : null;

  return transact(db, () => {
    const report = viewReport(services, userId, reportId);
    if (report.myRole !== 'A') throw new Refusal('not_allowed');
    if (report.signing?.fingerprint === write.fingerprint) return report;
    if (report.signing) throw new Refusal('report_signed');
    if ('submittedAt' in report.outcome) throw new Refusal('report_closed');

    seatGuest(services, report, checkedGuest(report, write), write.content, guestIdHash);
    recoverGuestsFiles(services, write);
    expectFiles(services, loadReport(services, reportId), write);
    db.insert(signedVersions)
      .values({ reportId, guestIdHash, guestNumberEncrypted, signatures: write.signatures })
      .run();
    const signing = signingOf(write, notesOn(services, write, number));
    updateReport(services, reportId, { signing, joinCode: null, formerDriver: null });
    addToHistory(services, reportId, 'both drivers signed on one phone');

    const signed = recordEdit(services, reportId);
    if (sends) sendAsSigned(services, signed, signing);
    if (guestIdHash) showReportsToGuest(services, guestIdHash);
    return viewReport(services, userId, reportId);
  });
}

/** Null if the phone has lost it, or if it is not the number that the guest's was masked from. */
async function guestNumberOf(
  services: Services,
  userId: string,
  write: SignedVersionWrite,
): Promise<string | null> {
  const joinedUserId = joinedGuestId(services, write);
  const number = joinedUserId ? await nationalIdOf(services, joinedUserId) : write.guestNumber;
  if (!number || maskId(number) !== partyOf(write.content, 'B')?.maskedId) return null;
  return number === (await nationalIdOf(services, userId)) ? null : number;
}

function notesOn(
  { now }: Services,
  { content, signedAt, clockWasWrong }: SignedVersionWrite,
  guestNumber: string | null,
): SigningNote[] {
  const notes: SigningNote[] = [];
  if (clockWasWrong || isInFuture(laterOf(signedAt, content.scene.occurredAt), now()))
    notes.push('clock_wrong');
  if (guestNumber === null) notes.push('guest_number_missing');
  return notes;
}

/** Driver B, once the version has been found to be whole and about this report. */
function checkedGuest(report: ReportView, { content, fingerprint }: SignedVersion): SignedParty {
  const guest = partyOf(content, 'B');
  const isOwners = partyOf(content, 'A')?.maskedId === partyOf(report, 'A')?.maskedId;
  if (!guest || !isOwners || content.id !== report.id || fingerprint !== fingerprintOf(content)) {
    throw new Refusal('signed_version_mismatch');
  }
  if (missingToSign(content).length > 0) throw new Refusal('report_incomplete');
  return guest;
}

/** Gives each signed file that is still on the phone its slot. */
function expectFiles(
  services: Services,
  report: Report,
  { content, files }: SignedVersionWrite,
): void {
  const { id: reportId } = report;
  for (const [index, item] of content.media.entries()) {
    if (freeSlots(content.media.slice(0, index), item.kind, item.role) === 0)
      throw new Refusal(noSlotRefusal(item.kind));
    const held = report.media.find(({ id }) => id === item.id);
    if (
      held &&
      !isSame(pick(held, ['role', 'kind', 'sha256']), pick(item, ['role', 'kind', 'sha256']))
    )
      throw new Refusal('signed_version_mismatch');

    const file = files.find(({ id }) => id === item.id);
    if (!held && file && !brokenLimit({ ...item, ...file })) {
      services.db
        .insert(media)
        .values({ ...item, ...file, reportId, status: 'pending' })
        .run();
    }
  }
}
