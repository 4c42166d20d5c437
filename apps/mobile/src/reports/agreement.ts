import {
  hasConfirmed,
  may,
  missingToConfirm,
  missingToSign,
  missingToSubmit,
  type Missing,
} from '@tutanak/domain';
import type { ReportDocument } from './document.ts';
import { shownReport } from './shown-report.ts';
import { halfTypedSteps } from './steps.ts';
import { hasUnsentContent } from './waiting.ts';

/** What holds up this driver's next button: Sign, Confirm, or Submit once they have confirmed. */
export function missingToAgree(document: ReportDocument): Missing[] {
  const { holderRole } = shownReport(document);
  const missing = missingFromReport(document);
  // Text that does not parse is no part of the report, and must not be dropped unnoticed.
  for (const part of halfTypedSteps(document)) {
    const isListed = missing.some((entry) => entry.role === holderRole && entry.part === part);
    if (!isListed) missing.unshift({ role: holderRole, part });
  }
  return missing;
}

export function mayConfirm(document: ReportDocument): boolean {
  const report = shownReport(document);
  return isAllSent(document) && may(report, 'confirm') && !hasConfirmed(report, report.myRole);
}

export function maySubmit(document: ReportDocument): boolean {
  return isAllSent(document) && may(shownReport(document), 'submit');
}

function isAllSent(document: ReportDocument): boolean {
  return !hasUnsentContent(document) && halfTypedSteps(document).length === 0;
}

function missingFromReport(document: ReportDocument): Missing[] {
  const report = shownReport(document);
  if (document.handover) return missingToSign(report);
  return hasConfirmed(report, report.myRole) ? missingToSubmit(report) : missingToConfirm(report);
}
