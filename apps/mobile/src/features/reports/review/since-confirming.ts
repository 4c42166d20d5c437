import { changesBetween, type ContentChange } from '@tutanak/domain';
import { isDone } from '../steps/steps.ts';
import { shownReport, type ReportDocument } from '../sync/document.ts';

/** The edits that cleared this driver's confirmation. None while a confirmation stands. */
export function changesSinceConfirming(document: ReportDocument): ContentChange[] {
  if (!document.confirmed || isDone(document, 'review')) return [];
  return changesBetween(document.confirmed, shownReport(document));
}
