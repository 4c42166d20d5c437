import { formatFingerprint, type Bilingual, type ReportContent } from '@tutanak/domain';
import { box, stack, type Pdf } from '../blocks.ts';
import { fitsOnPage, place, placeAlongside, renderPdf, type Letterhead } from '../document.ts';
import { GAP, INSET } from '../form.ts';
import { COLOURS, TYPE } from '../style.ts';
import { bilingual } from '../text.ts';
import { loadAttachments, type Source } from './attachments.ts';
import { placeMedia } from './media.ts';
import { codePointNote, correctionNote, withdrawalNote } from './notes.ts';
import { betweenSides, sideBySide } from './parties.ts';
import { timeAndPlace, witnessLines, witnessRemark } from './scene.ts';
import { sketchAndDamage } from './sketch.ts';
import { placeStatements } from './statements.ts';

const DISCLAIMER =
  'Tutanak uygulamasıyla hazırlanmıştır; resmî form değildir. Saatler UTC+3. / Made with the Tutanak app; not the official form. Times are UTC+3.';

const NO_WITNESS = { tr: 'Tanık bildirilmedi', en: 'No witness was named' };
const WITNESSES_FOLLOW = { tr: '8. bölümden sonra listelenmiştir', en: 'Listed after box 8' };

/** What sets one of a report's PDFs apart from the others. They share the form itself. */
interface Edition extends Omit<Letterhead, 'footer'> {
  /** Nothing of a driver or of their media is printed unless it is in here. */
  content: ReportContent;
  fingerprint: string | null;
  notes: (Bilingual | null)[];
  /** Places what follows the statements. */
  placeClosing?: (pdf: Pdf) => void;
}

export async function renderEdition(
  source: Source,
  { content, fingerprint, notes, placeClosing, ...header }: Edition,
): Promise<Buffer> {
  const attachments = await loadAttachments(source, content);
  const footer = [DISCLAIMER, `Tutanak no / Report number: ${content.id}`];
  if (fingerprint) footer.push(`Parmak izi / Fingerprint: ${formatFingerprint(fingerprint)}`);
  const history = [withdrawalNote(source.report), correctionNote(source.report)];

  return renderPdf({ ...header, footer }, (pdf) => {
    placeNotes(pdf, [...notes, ...history, codePointNote(content)]);
    place(pdf, timeAndPlace(content.scene), GAP);
    placeWitnessesAndParties(pdf, content);
    place(pdf, sketchAndDamage(content), GAP);
    placeStatements(pdf, content);
    placeClosing?.(pdf);
    placeMedia(pdf, attachments);
  });
}

/** Witnesses come first, as on paper, unless they would push the drivers off the first page. */
function placeWitnessesAndParties(pdf: Pdf, content: ReportContent): void {
  const witnesses = witnessLines(content);
  const parties = sideBySide(content);
  const comeFirst = witnesses.length > 0 && fitsOnPage(pdf, stack([...witnesses, ...parties]), GAP);
  const remark = witnessRemark(witnesses.length > 0 ? WITNESSES_FOLLOW : NO_WITNESS);

  place(pdf, comeFirst ? stack(witnesses) : remark);
  placeAlongside(pdf, betweenSides(content), parties, GAP);
  if (!comeFirst) for (const line of witnesses) place(pdf, line);
}

function placeNotes(pdf: Pdf, notes: (Bilingual | null)[]): void {
  const lines = notes
    .filter((note) => note !== null)
    .map((note) => bilingual(note, { ...TYPE.strong, size: 8 }));
  if (lines.length === 0) return;
  place(pdf, box(stack(lines, 3), { padding: [INSET, INSET], border: COLOURS.ink }));
}
