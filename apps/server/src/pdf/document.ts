import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { box, row, type Block, type Pdf } from './blocks.ts';
import { FONTS, printable } from './fonts.ts';
import { COLOURS, TYPE } from './style.ts';
import { bilingual, setStyle, text, type Bilingual } from './text.ts';

const MARGINS = { top: 72, bottom: 60, left: 30, right: 30 };
const HEADER_TOP = 26;
const FOOTER_GAP = 8;

/** What every page of a document repeats. */
export interface Letterhead {
  title: Bilingual;
  /** A few words, stamped in red beside the title. */
  stamp?: Bilingual;
  /** Up to three lines of small print, beside the page number. */
  footer: string[];
}

/** An A4 document, whose pages `write` fills with `place` and `flowText`. */
export function renderPdf(letterhead: Letterhead, write: (pdf: Pdf) => void): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A4',
    margins: MARGINS,
    bufferPages: true,
    lang: 'tr',
    info: { Title: letterhead.title.tr, Creator: 'Tutanak' },
  });
  for (const [name, font] of Object.entries(FONTS)) pdf.registerFont(name, font);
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
  if (pdf.y > MARGINS.top) pdf.y += gap;
  if (pdf.y + height > pdf.page.maxY()) pdf.addPage();
  const top = pdf.y;
  draw(MARGINS.left, top);
  pdf.y = top + height;
}

/** For text that may be longer than a page, which no block can be. */
export function flowText(pdf: Pdf, content: string, inset = 0): void {
  const width = contentWidth(pdf) - 2 * inset;
  setStyle(pdf, TYPE.body).text(printable(content), MARGINS.left + inset, pdf.y, { width });
}

function contentWidth(pdf: Pdf): number {
  return pdf.page.width - MARGINS.left - MARGINS.right;
}

function header({ title, stamp }: Letterhead): Block {
  const name = bilingual(title, TYPE.title);
  if (!stamp) return name;
  const words = bilingual(stamp, { ...TYPE.strong, colour: COLOURS.danger, align: 'center' });
  const block = box(words, { padding: [4, 4], fill: COLOURS.dangerGround, border: COLOURS.danger });
  return row([name, { width: 270, block }], { centred: true });
}

function footer(letterhead: Letterhead, pageNumber: string): Block {
  return row([
    text(letterhead.footer.join('\n'), TYPE.label),
    { width: 40, block: text(pageNumber, { ...TYPE.strong, align: 'right' }) },
  ]);
}
