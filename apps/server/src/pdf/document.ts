import { buffer } from 'node:stream/consumers';
import type { Bilingual } from '@tutanak/domain';
import PDFDocument from 'pdfkit';
import { box, row, stack, type Block, type Pdf } from './blocks.ts';
import { printable, registerFonts } from './fonts.ts';
import { COLOURS, TYPE } from './style.ts';
import { bilingual, setStyle, text } from './text.ts';

const MARGINS = { top: 72, bottom: 60, left: 30, right: 30 };
const HEADER_TOP = 26;
const HEADER_ASIDE_WIDTH = 270;
const FOOTER_GAP = 8;
const TWO_LINES = 24;

/** What every page of a document repeats. */
export interface Letterhead {
  title: Bilingual;
  /** A few words, stamped in red beside the title. */
  stamp?: Bilingual;
  /** The number to file the document under. It stands beside the title when no stamp does. */
  reference?: { label: Bilingual; value: string };
  /** Up to three lines of small print, beside the page number. */
  footer: string[];
}

/** An A4 document, whose pages `write` fills with the `place` functions. */
export function renderPdf(letterhead: Letterhead, write: (pdf: Pdf) => void): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margins: MARGINS,
    bufferPages: true,
    lang: 'tr',
    info: { Title: letterhead.title.tr, Creator: 'Tutanak' },
  });
  registerFonts(pdf);
  write(pdf);

  const { count } = pdf.bufferedPageRange();
  const width = contentWidth(pdf);
  for (let page = 0; page < count; page++) {
    pdf.switchToPage(page);
    header(letterhead)(pdf, width).draw(MARGINS.left, HEADER_TOP);
    const foot = footer(letterhead, `${page + 1} / ${count}`);
    foot(pdf, width).draw(MARGINS.left, pdf.page.maxY() + FOOTER_GAP);
  }
  pdf.end();
  return buffer(pdf);
}

/** Puts a block `gap` beneath the last one, or on a new page if it does not fit on this one. */
export function place(pdf: Pdf, block: Block, gap = 0): void {
  const { height, draw } = block(pdf, contentWidth(pdf));
  const top = makeRoom(pdf, height, gap);
  draw(MARGINS.left, top);
  pdf.y = top + height;
}

/** Places a block, and beneath it a text that may run on over pages, which no block can. */
export function placeWithText(
  pdf: Pdf,
  lead: Block,
  content: string,
  { gap = 0, inset = 0 },
): void {
  const { height, draw } = lead(pdf, contentWidth(pdf));
  const top = makeRoom(pdf, height + TWO_LINES, gap);
  draw(MARGINS.left, top);
  const width = contentWidth(pdf) - 2 * inset;
  setStyle(pdf, TYPE.body).text(printable(content), MARGINS.left + inset, top + height, { width });
}

/** Places a block whole, and from the same top some lines, which may run on to the next page. */
export function placeAlongside(pdf: Pdf, block: Block, lines: Block[], gap: number): void {
  const { height, draw } = block(pdf, contentWidth(pdf));
  const top = makeRoom(pdf, height, gap);
  const { page } = pdf;
  draw(MARGINS.left, top);
  pdf.y = top;
  for (const line of lines) place(pdf, line);
  if (pdf.page === page) pdf.y = Math.max(pdf.y, top + height);
}

export function fitsOnPage(pdf: Pdf, block: Block, gap: number): boolean {
  return pdf.y + gap + block(pdf, contentWidth(pdf)).height <= pdf.page.maxY();
}

/** Gives the top of a free space of that height, on a new page if this one has none. */
function makeRoom(pdf: Pdf, height: number, gap: number): number {
  if (pdf.y + gap + height > pdf.page.maxY()) pdf.addPage();
  return pdf.y === MARGINS.top ? pdf.y : pdf.y + gap;
}

function contentWidth(pdf: Pdf): number {
  return pdf.page.width - MARGINS.left - MARGINS.right;
}

function header(letterhead: Letterhead): Block {
  const name = bilingual(letterhead.title, TYPE.title);
  const block = besideTitle(letterhead);
  return block ? row([name, { width: HEADER_ASIDE_WIDTH, block }], { centred: true }) : name;
}

function besideTitle({ stamp, reference }: Letterhead): Block | null {
  if (stamp) {
    const words = bilingual(stamp, { ...TYPE.strong, colour: COLOURS.danger, align: 'center' });
    return box(words, { padding: [4, 4], fill: COLOURS.dangerGround, border: COLOURS.danger });
  }
  if (!reference) return null;
  return stack([
    text(`${reference.label.tr} / ${reference.label.en}`, { ...TYPE.label, align: 'right' }),
    text(reference.value, { ...TYPE.strong, align: 'right' }),
  ]);
}

function footer(letterhead: Letterhead, pageNumber: string): Block {
  return row([
    text(letterhead.footer.join('\n'), TYPE.label),
    { width: 40, block: text(pageNumber, { ...TYPE.strong, align: 'right' }) },
  ]);
}
