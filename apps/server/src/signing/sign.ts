import {
  fingerprintOf,
  maskId,
  missingToSign,
  partyOf,
  signingOf,
  type ReportContent,
  type ReportView,
  type SignedVersionWrite,
} from '@tutanak/domain';
import Joi from 'joi';
import { hashNationalId } from '../auth/national-id.ts';
import { transact } from '../db/database.ts';
import { parties } from '../db/schema/reports.ts';
import { signedVersions } from '../db/schema/signed-versions.ts';
import { Refusal } from '../http/refusal.ts';
import { recordEdit, updateReport } from '../report-store/changes.ts';
import { viewReport } from '../report-store/load.ts';
import { partySection } from '../reports/schemas.ts';
import { moveOutSecondDriver } from '../reports/separation.ts';
import type { Services } from '../services.ts';

/**
 * Takes in what two drivers signed on A's phone, perhaps long ago and with no signal. They have
 * parted by now, so it is kept even if someone has since joined the report or withdrawn it.
 */
export function saveSignedVersion(
  services: Services,
  userId: string,
  reportId: string,
  write: SignedVersionWrite,
): ReportView {
  const { db, settings } = services;
  const report = viewReport(services, userId, reportId);
  if (report.myRole !== 'A') throw new Refusal('not_allowed');
  if (report.signing?.fingerprint === write.fingerprint) return report;
  if (report.signing) throw new Refusal('report_signed');
  if ('submittedAt' in report.outcome) throw new Refusal('report_closed');
  const guest = checkedGuest(report, write);

  const { nationalId, signatures } = write;
  const claimantHash = nationalId && hashNationalId(settings.identityKeys, nationalId);
  const signed = transact(db, () => {
    if (partyOf(report, 'B')) moveOutSecondDriver(services, report);
    db.insert(parties)
      .values({ ...guest, reportId, verified: false })
      .run();
    db.insert(signedVersions).values({ reportId, claimantHash, signatures }).run();
    const signing = signingOf(write, nationalId !== null);
    updateReport(services, reportId, { signing, joinCode: null });
    return recordEdit(services, reportId);
  });
  return { ...signed, myRole: 'A' };
}

/** Driver B, tidied, once the version has been found to be whole and about this report. */
function checkedGuest(
  report: ReportView,
  { content, fingerprint, nationalId }: SignedVersionWrite,
): ReportContent['parties'][number] {
  const owner = partyOf(report, 'A');
  const signer = partyOf(content, 'A');
  const guest = partyOf(content, 'B');
  if (
    !guest ||
    content.id !== report.id ||
    fingerprint !== fingerprintOf(content) ||
    signer?.maskedId !== owner?.maskedId ||
    (nationalId !== null && guest.maskedId !== maskId(nationalId))
  ) {
    throw new Refusal('signed_version_mismatch');
  }
  if (missingToSign(content).length > 0) throw new Refusal('report_incomplete');
  return { ...guest, section: Joi.attempt(guest.section, partySection) };
}
