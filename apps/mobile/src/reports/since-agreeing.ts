import { changesBetween, partyOf, type ContentChange, type ReportContent } from '@tutanak/domain';
import { guestOf, isLent, type ReportDocument } from './document.ts';
import { shownReport } from './shown-report.ts';
import { isDone } from './steps.ts';

interface Agreed {
  by: 'confirming' | 'signing';
  content: ReportContent;
}

/** What the driver who holds the phone last confirmed or signed. */
export function lastAgreed(document: ReportDocument): Agreed | null {
  const { confirmed } = document;
  if (confirmed && !isLent(document)) return { by: 'confirming', content: confirmed };
  // A guest is shown it only if they were in it, as in the report that this one corrects.
  const guest = guestOf(document);
  if (
    confirmed &&
    guest &&
    !guest.signed &&
    partyOf(confirmed, 'B')?.maskedId === guest.maskedId &&
    shownReport(document).origin?.kind === 'correction'
  ) {
    return { by: 'signing', content: confirmed };
  }
  const signed = isLent(document) ? guestOf(document)?.signed : shownReport(document).signing;
  return signed ? { by: 'signing', content: signed.content } : null;
}

/** None while a confirmation stands. */
export function changesSinceAgreeing(document: ReportDocument): ContentChange[] {
  const agreed = lastAgreed(document);
  if (!agreed || isDone(document, 'review')) return [];
  return changesBetween(agreed.content, shownReport(document));
}
