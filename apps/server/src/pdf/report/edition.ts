import type { Bilingual, ReportContent } from '@tutanak/domain';
import { box, stack, type Pdf } from '../blocks.ts';
import { place, renderPdf, type Letterhead } from '../document.ts';
import { GAP, INSET } from '../form.ts';
import { COLOURS, TYPE } from '../style.ts';
import { bilingual, slashed } from '../text.ts';
import { loadAttachments, type Source } from './attachments.ts';
import { placeCircumstances } from './circumstances.ts';
import { drivers } from './drivers.ts';
import { placeFileHashes, placeFingerprint } from './hashes.ts';
import { placePhotos } from './media.ts';
import { codePointNote, correctionNote, withdrawalNote } from './notes.ts';
import { placePaperwork } from './parties.ts';
import { timeAndPlace } from './scene.ts';
import type { PrintedParty } from './sides.ts';
import { sketchAndDamage } from './sketch.ts';
import { placeStatements } from './statements.ts';
import { placeWitnesses } from './witnesses.ts';

const DISCLAIMER = {
  tr: 'Tutanak uygulamasıyla hazırlanmıştır; resmî form değildir. Saatler UTC+3.',
  en: 'Made with the Tutanak app; not the official form. Times are UTC+3.',
};
const REPORT_NUMBER = { tr: 'Tutanak no', en: 'Report number' };

/** What sets one of a report's PDFs apart from the others. They share the form itself. */
interface Edition extends Pick<Letterhead, 'title' | 'stamp' | 'reference'> {
  /** Nothing of a driver or of their media is printed unless it is in here. */
  content: ReportContent;
  fingerprint: string | null;
  /** The public page that vouches for the fingerprint. */
  verifyUrl?: string;
  notes: (Bilingual | null)[];
  /** Places what follows the paperwork. */
  placeClosing?: (pdf: Pdf) => void;
}

export async function renderEdition(
  source: Source,
  { content, fingerprint, verifyUrl, notes, placeClosing, ...header }: Edition,
): Promise<Buffer> {
  const attachments = await loadAttachments(source, content);
  const hasVisitor = source.report.signing?.guestIdKind === 'passport';
  const turkishOnly = !hasVisitor && !content.parties.some(needsEnglish);
  const footer = [
    slashed(DISCLAIMER, turkishOnly),
    `${slashed(REPORT_NUMBER, turkishOnly)}: ${content.id}`,
  ];
  const history = [withdrawalNote(source.report), correctionNote(source.report)];

  return renderPdf({ ...header, footer, turkishOnly }, (pdf) => {
    placeNotes(pdf, [...notes, ...history, codePointNote(content)]);
    placeAccident(pdf, content);
    leaveFirstPage(pdf);
    placePaperwork(pdf, content);
    placeWitnesses(pdf, content);
    placeClosing?.(pdf);
    placePhotos(pdf, attachments);
    placeFileHashes(pdf, attachments);
    if (fingerprint) placeFingerprint(pdf, fingerprint, verifyUrl);
  });
}

function needsEnglish({ section }: PrintedParty): boolean {
  return section.language === 'en' || section.foreignPlate;
}

/** What a claims handler decides from. */
function placeAccident(pdf: Pdf, content: ReportContent): void {
  place(pdf, timeAndPlace(content.scene), GAP);
  place(pdf, drivers(content), GAP);
  place(pdf, sketchAndDamage(content), GAP);
  placeCircumstances(pdf, content);
  placeStatements(pdf, content);
}

function leaveFirstPage(pdf: Pdf): void {
  if (pdf.bufferedPageRange().count === 1) pdf.addPage();
}

function placeNotes(pdf: Pdf, notes: (Bilingual | null)[]): void {
  const lines = notes
    .filter((note) => note !== null)
    .map((note) => bilingual(note, { ...TYPE.strong, size: 8 }));
  if (lines.length === 0) return;
  place(pdf, box(stack(lines, 3), { padding: [INSET, INSET], border: COLOURS.ink }));
}
