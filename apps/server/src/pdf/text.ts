import type { Bilingual } from '@tutanak/domain';
import { row, stack, sum, type Block, type Flow, type Measured, type Pdf } from './blocks.ts';
import { printable, reachOf, setFont } from './fonts.ts';
import { linesOf, runsOf, type Line, type Run } from './paragraph.ts';
import { COLOURS, TYPE, type TextStyle } from './style.ts';

/** How much of a line's spare width lies to its left. */
const SPARE_ON_LEFT = { left: 0, center: 0.5, right: 1 };

/** Wraps to its width, and stays on one page. */
export function text(content: string, style: TextStyle = TYPE.body): Block {
  return stack([longText(content, style)]);
}

/** Wraps to its width. A page may end after any line. */
export function longText(content: string, style: TextStyle = TYPE.body): Flow {
  const paragraphs = printable(content).split('\n');
  return (pdf, width) =>
    paragraphs
      .flatMap((paragraph) => linesOf(paragraph, width, (part) => textWidth(pdf, part, style)))
      .map((line) => measureLine(pdf, line, width, style));
}

/** Turkish, with the English smaller beneath it unless the document is in Turkish only. */
export function bilingual({ tr, en }: Bilingual, style: TextStyle = TYPE.body): Block {
  return (pdf, width) => {
    if (pdf.turkishOnly) return text(tr, style)(pdf, width);
    return stack([text(tr, style), text(en, englishOf(style))])(pdf, width);
  };
}

/** A few words of Turkish, with the English smaller after them unless the document is in Turkish only. */
export function bilingualLine({ tr, en }: Bilingual, style: TextStyle): Block {
  return (pdf, width) => {
    if (pdf.turkishOnly) return text(tr, style)(pdf, width);
    const turkish = { width: textWidth(pdf, `${tr}  `, style), block: text(tr, style) };
    return row([turkish, text(en, englishOf(style))], { centred: true })(pdf, width);
  };
}

/** Both languages in one string, or the Turkish alone, for small print. */
export function slashed({ tr, en }: Bilingual, turkishOnly = false): string {
  return turkishOnly ? tr : `${tr} / ${en}`;
}

function englishOf(style: TextStyle): TextStyle {
  const size = Math.min(style.size * 0.85, TYPE.body.size);
  return { ...style, font: 'regular', size, colour: COLOURS.muted };
}

function measureLine(pdf: Pdf, line: Line, width: number, style: TextStyle): Measured {
  const reaches = [reachOf('latin'), ...line.runs.map(({ script }) => reachOf(script))];
  const above = style.size * Math.max(...reaches.map((reach) => reach.above));
  const below = style.size * Math.max(...reaches.map((reach) => reach.below));
  const align = style.align ?? (line.rightToLeft ? 'right' : 'left');
  return {
    height: above + below,
    draw(x, y) {
      const runs = line.runs.map((run) => ({ ...run, width: runWidth(pdf, run, style) }));
      let left = x + (width - sum(runs.map((run) => run.width))) * SPARE_ON_LEFT[align];
      pdf.fillColor(style.colour);
      for (const run of runs) {
        setFont(pdf, run.script, style);
        pdf.text(run.text, left, y + above, { lineBreak: false, baseline: 'alphabetic' });
        left += run.width;
      }
    },
  };
}

export function textWidth(pdf: Pdf, content: string, style: TextStyle): number {
  return sum(runsOf(content).map((run) => runWidth(pdf, run, style)));
}

function runWidth(pdf: Pdf, run: Run, style: TextStyle): number {
  return setFont(pdf, run.script, style).widthOfString(run.text);
}
