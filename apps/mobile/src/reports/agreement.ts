import {
  hasConfirmed,
  may,
  missingToConfirm,
  missingToSign,
  missingToSubmit,
  type Missing,
} from '@tutanak/domain';
import { guestOf, isLent, ownerRole, type ReportDocument } from './document.ts';
import { filesNeedingChoice } from './entries.ts';
import { afterChoosingOnePhone, guestProgress } from './one-phone.ts';
import { isClosed, shownReport } from './shown-report.ts';
import { mistypedSteps, needsMending } from './steps.ts';
import { hasUnsentContent } from './waiting.ts';

/** What holds up this driver's next button: Sign, Confirm, or Submit once they have confirmed. */
export function missingToAgree(document: ReportDocument): Missing[] {
  const { holderRole } = shownReport(document);
  const missing = missingFromReport(document);
  // Text that does not parse is no part of the report, and must not be dropped unnoticed.
  for (const part of mistypedSteps(document)) {
    const isListed = missing.some((entry) => entry.role === holderRole && entry.part === part);
    if (!isListed) missing.unshift({ role: holderRole, part });
  }
  return missing;
}

export function mayConfirm(document: ReportDocument): boolean {
  const report = shownReport(document);
  const hasChosen = filesNeedingChoice(document).length === 0;
  return (
    hasChosen &&
    isAllSent(document) &&
    may(report, 'confirm') &&
    !hasConfirmed(report, report.myRole)
  );
}

export function maySubmit(document: ReportDocument): boolean {
  return isAllSent(document) && may(shownReport(document), 'submit');
}

export function maySign(document: ReportDocument): boolean {
  const isTheirTurn = isLent(document) || guestProgress(document) === 'signed';
  return (
    isTheirTurn && missingToAgree(document).length === 0 && !needsMending(document, 'identity')
  );
}

export function mayHandOver(document: ReportDocument): boolean {
  const shared = afterChoosingOnePhone(document);
  const ownPartIsDone = missingToAgree(shared).every(({ role }) => role === 'B');
  return (
    ownerRole(document) === 'A' &&
    !isClosed(document) &&
    ownPartIsDone &&
    !needsMending(document, 'identity')
  );
}

function isAllSent(document: ReportDocument): boolean {
  return !hasUnsentContent(document) && mistypedSteps(document).length === 0;
}

function missingFromReport(document: ReportDocument): Missing[] {
  const report = shownReport(document);
  if (guestOf(document)) return missingToSign(report);
  return hasConfirmed(report, report.myRole) ? missingToSubmit(report) : missingToConfirm(report);
}
