import { instantAfter, partyOf, sentSigning, type Report, type Role } from '@tutanak/domain';
import { decryptNationalId } from '../auth/national-id.ts';
import { nationalIdOf } from '../auth/users.ts';
import type { Submission } from '../insurer/insurer-client.ts';
import { insurerReportOf } from '../insurer/insurer-report.ts';
import { reportPdf } from '../pdf/pdfs.ts';
import { mediaPath } from '../report-store/files.ts';
import { loadReport, userIdOfParty } from '../report-store/load.ts';
import { checkStoredFile } from '../report-store/lost-files.ts';
import { encryptedGuestNumber } from '../report-store/signed-version.ts';
import type { Services } from '../services.ts';
import { LONGEST_WAIT_FOR_FILES } from './queue.ts';

/** It throws if a file is lost, until the driver's phone has sent that again. */
export async function assembleSubmission(
  services: Services,
  reportId: string,
): Promise<Submission> {
  for (const { id, sha256, status } of loadReport(services, reportId).media) {
    if (status === 'uploaded') await checkStoredFile(services, { reportId, mediaId: id }, sha256);
  }
  const report = loadReport(services, reportId);
  const lost = report.media.find(
    ({ status, uploadedAt }) => status !== 'uploaded' && uploadedAt !== null,
  );
  if (lost && !hasWaitedEnough(services, report))
    throw new Error(`File ${lost.id} is lost or damaged.`);

  const numbers = {
    A: await numberOf(services, report, 'A'),
    B: await numberOf(services, report, 'B'),
  };
  return {
    report: insurerReportOf(report, numbers),
    pdf: await reportPdf(services, report, 'background'),
    files: report.media
      .filter(({ status }) => status === 'uploaded')
      .map(({ id, kind }) => ({ id, kind, path: mediaPath(services, reportId, id) })),
  };
}

/** What is signed is always sent, in the end without what is lost. */
function hasWaitedEnough({ now }: Services, report: Report): boolean {
  const { outcome } = report;
  return (
    sentSigning(report) !== null &&
    'submittedAt' in outcome &&
    outcome.submittedAt <= instantAfter(now(), -LONGEST_WAIT_FOR_FILES)
  );
}

async function numberOf(services: Services, report: Report, role: Role): Promise<string | null> {
  if (!partyOf(report, role)?.verified) {
    const encrypted = encryptedGuestNumber(services, report.id);
    return encrypted && decryptNationalId(services.settings.identityKeys, encrypted);
  }
  const userId = userIdOfParty(services, report.id, role);
  return userId && nationalIdOf(services, userId);
}
