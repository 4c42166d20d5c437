import { changesBetween, type ContentChange, type ReportContent } from '@tutanak/domain';
import { isDone } from '../steps/steps.ts';
import { isLent, shownReport, type ReportDocument } from '../sync/document.ts';

/** What the driver who holds the phone last confirmed or signed. */
export function lastAgreed(document: ReportDocument): ReportContent | null {
  if (isLent(document)) return document.handover?.guestSigned?.content ?? null;
  return document.confirmed;
}

/** The edits that cleared this driver's confirmation or signature. None while it stands. */
export function changesSinceAgreeing(document: ReportDocument): ContentChange[] {
  const agreed = lastAgreed(document);
  if (!agreed || isDone(document, 'review')) return [];
  return changesBetween(agreed, shownReport(document));
}
