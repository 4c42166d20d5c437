import { buffer } from 'node:stream/consumers';
import type { Bilingual } from '@tutanak/domain';
import PDFDocument from 'pdfkit';
import {
  box,
  indented,
  row,
  stack,
  type Block,
  type Flow,
  type Measured,
  type Pdf,
} from './blocks.ts';
import { registerFonts } from './fonts.ts';
import { GAP } from './form.ts';
import { COLOURS, TYPE } from './style.ts';
import { bilingual, longText, slashed, text } from './text.ts';

const MARGINS = { top: 72, bottom: 50, left: 30, right: 30 };
const HEADER_TOP = 26;
const HEADER_ASIDE_WIDTH = 270;
const FOOTER_GAP = 8;

/** What every page of a document repeats. */
export interface Letterhead {
  title: Bilingual;
  /** A few words, stamped in red beside the title. */
  stamp?: Bilingual;
  /** The number to file the document under. It stands beside the title when no stamp does. */
  reference?: { label: Bilingual; value: string };
  /** Up to two lines of small print, beside the page number. */
  footer: string[];
  /** Leaves the English out of the whole document. */
  turkishOnly?: boolean;
}

/** An A4 document, whose pages `write` fills with the `place` functions. */
export function renderPdf(letterhead: Letterhead, write: (pdf: Pdf) => void): Promise<Buffer> {
  const document = new PDFDocument({
    size: 'A4',
    margins: MARGINS,
    bufferPages: true,
    lang: 'tr',
    info: { Title: letterhead.title.tr, Creator: 'Tutanak' },
  });
  const pdf = Object.assign(document, { turkishOnly: letterhead.turkishOnly ?? false });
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

/** Places a block, and beneath it a text that may run on over pages. */
export function placeWithText(
  pdf: Pdf,
  lead: Block,
  content: string,
  { gap = 0, inset = 0 },
): void {
  placeColumns(pdf, lead, [[indented(longText(content), inset)]], gap);
}

/** Places columns of equal width that may run on over pages, beneath `lead` on each of them. */
export function placeColumns(pdf: Pdf, lead: Block, columns: Flow[][], gap: number): void {
  const head = lead(pdf, contentWidth(pdf));
  const pitch = (contentWidth(pdf) + GAP) / columns.length;
  let waiting = columns.map((column) => column.flatMap((flow) => flow(pdf, pitch - GAP)));

  while (waiting.some((pieces) => pieces.length > 0)) {
    const tallestFirst = Math.max(...waiting.map(([first]) => first?.height ?? 0));
    const top = makeRoom(pdf, head.height + tallestFirst, gap);
    head.draw(MARGINS.left, top);
    const filled = waiting.map((pieces, index) =>
      fillColumn(pdf, pieces, MARGINS.left + index * pitch, top + head.height),
    );
    pdf.y = Math.max(...filled.map(({ bottom }) => bottom));
    waiting = filled.map(({ rest }) => rest);
  }
}

/** Draws the first piece, and as many more as fit on this page. */
function fillColumn(
  pdf: Pdf,
  pieces: Measured[],
  left: number,
  top: number,
): { bottom: number; rest: Measured[] } {
  let bottom = top;
  for (const [index, { height, draw }] of pieces.entries()) {
    if (index > 0 && bottom + height > pdf.page.maxY())
      return { bottom, rest: pieces.slice(index) };
    draw(left, bottom);
    bottom += height;
  }
  return { bottom, rest: [] };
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

function besideTitle({ stamp, reference, turkishOnly }: Letterhead): Block | null {
  if (stamp) {
    const words = bilingual(stamp, { ...TYPE.strong, colour: COLOURS.danger, align: 'center' });
    return box(words, { padding: [4, 4], fill: COLOURS.dangerGround, border: COLOURS.danger });
  }
  if (!reference) return null;
  return stack([
    text(slashed(reference.label, turkishOnly), { ...TYPE.label, align: 'right' }),
    text(reference.value, { ...TYPE.strong, align: 'right' }),
  ]);
}

function footer(letterhead: Letterhead, pageNumber: string): Block {
  return row([
    text(letterhead.footer.join('\n'), TYPE.label),
    { width: 40, block: text(pageNumber, { ...TYPE.strong, align: 'right' }) },
  ]);
}
