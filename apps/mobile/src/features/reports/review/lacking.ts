import { isSame, missingToConfirm, missingToSubmit, partyOf, type Missing } from '@tutanak/domain';
import { halfTypedSteps } from '../steps/steps.ts';
import { shownReport, type ReportDocument } from '../sync/document.ts';

/** What holds up this driver's next button: Confirm, or Submit once they have confirmed. */
export function lacking(document: ReportDocument): Missing[] {
  const report = shownReport(document);
  const confirmed = partyOf(report, report.myRole)?.confirmedAt;
  const halfTyped = halfTypedSteps(document).map((part) => ({ role: report.myRole, part }));
  const all = [...halfTyped, ...(confirmed ? missingToSubmit(report) : missingToConfirm(report))];
  return all.filter((missing, index) => index === all.findIndex((other) => isSame(other, missing)));
}
