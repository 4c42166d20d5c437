import type { Bilingual } from '@tutanak/domain';
import { row, stack, type Block, type Pdf } from './blocks.ts';
import { printable } from './fonts.ts';
import { COLOURS, TYPE, type TextStyle } from './style.ts';

export function setStyle(pdf: Pdf, { font, size, colour }: TextStyle): Pdf {
  return pdf.font(font, size).fillColor(colour);
}

/** Wraps to its width. */
export function text(content: string, style: TextStyle = TYPE.body): Block {
  const printed = printable(content);
  return (pdf, width) => {
    // Given a height, pdfkit starts no page of its own.
    const options = { width, height: Infinity, align: style.align };
    return {
      height: pdf.font(style.font, style.size).heightOfString(printed, options),
      draw: (x, y) => setStyle(pdf, style).text(printed, x, y, options),
    };
  };
}

/** Turkish, with the English smaller beneath it. */
export function bilingual({ tr, en }: Bilingual, style: TextStyle = TYPE.body): Block {
  return stack([text(tr, style), text(en, englishOf(style))]);
}

/** A few words of Turkish, with the English smaller after them. */
export function bilingualLine({ tr, en }: Bilingual, style: TextStyle): Block {
  return (pdf, width) => {
    const turkishWidth = pdf.font(style.font, style.size).widthOfString(`${tr}  `);
    const columns = [{ width: turkishWidth, block: text(tr, style) }, text(en, englishOf(style))];
    return row(columns, { centred: true })(pdf, width);
  };
}

function englishOf(style: TextStyle): TextStyle {
  const size = Math.min(style.size * 0.85, TYPE.body.size);
  return { ...style, font: 'regular', size, colour: COLOURS.muted };
}
