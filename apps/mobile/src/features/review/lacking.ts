import {
  isSame,
  missingToConfirm,
  missingToSign,
  missingToSubmit,
  partyOf,
  type Missing,
} from '@tutanak/domain';
import { shownReport, type ReportDocument } from '../../reports/document.ts';
import { halfTypedSteps } from '../../reports/steps.ts';

/** What holds up this driver's next button: Sign, Confirm, or Submit once they have confirmed. */
export function lacking(document: ReportDocument): Missing[] {
  const report = shownReport(document);
  const confirmed = partyOf(report, report.myRole)?.confirmedAt;
  const halfTyped = halfTypedSteps(document).map((part) => ({ role: report.myRole, part }));
  const missingToAgree = confirmed ? missingToSubmit : missingToConfirm;
  const all = [...halfTyped, ...(document.handover ? missingToSign : missingToAgree)(report)];
  return all.filter((missing, index) => index === all.findIndex((other) => isSame(other, missing)));
}
