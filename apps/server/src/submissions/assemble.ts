import type { Role } from '@tutanak/domain';
import { nationalIdOf } from '../auth/users.ts';
import type { Submission } from '../insurer/insurer-client.ts';
import { insurerReportOf } from '../insurer/insurer-report.ts';
import { reportPdf } from '../pdf/pdfs.ts';
import { mediaPath } from '../report-store/files.ts';
import { loadReport, userIdOfParty } from '../report-store/load.ts';
import { checkStoredFile } from '../report-store/lost-files.ts';
import type { Services } from '../services.ts';

/** It throws if a file is lost, until the driver's phone has sent that again. */
export async function assembleSubmission(
  services: Services,
  reportId: string,
): Promise<Submission> {
  for (const { id, sha256, status } of loadReport(services, reportId).media) {
    if (status === 'uploaded') await checkStoredFile(services, { reportId, mediaId: id }, sha256);
  }
  const report = loadReport(services, reportId);
  const lost = report.media.find(({ status }) => status !== 'uploaded');
  if (lost) throw new Error(`File ${lost.id} is lost or damaged.`);

  const nationalIds = {
    A: await nationalIdOfParty(services, reportId, 'A'),
    B: await nationalIdOfParty(services, reportId, 'B'),
  };
  return {
    report: insurerReportOf(report, nationalIds),
    pdf: await reportPdf(services, report, 'background'),
    files: report.media.map(({ id, kind }) => ({
      id,
      kind,
      path: mediaPath(services, reportId, id),
    })),
  };
}

async function nationalIdOfParty(
  services: Services,
  reportId: string,
  role: Role,
): Promise<string | null> {
  const userId = userIdOfParty(services, reportId, role);
  return userId ? nationalIdOf(services, userId) : null;
}
