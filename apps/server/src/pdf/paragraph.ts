import bidiFactory, { type Bidi, type EmbeddingLevels } from 'bidi-js';
import { scriptOf, type Script } from './fonts.ts';

// pdfkit wraps a text in one font and from left to right only, so lines are worked out here.

// @ts-expect-error The factory is bidi-js's whole export, but its types call it the default one.
const bidi: Bidi = bidiFactory();
const graphemes = new Intl.Segmenter();

/** After spaces, and before a character that is spelt as its code point. */
const BREAKS = /(?<= )(?! )|(?=\[U\+)/;

/** Characters that one font draws in one go. */
export interface Run {
  script: Script;
  text: string;
}

export interface Line {
  /** From left to right. */
  runs: Run[];
  rightToLeft: boolean;
}

type WidthOf = (text: string) => number;

/** A printable paragraph, which holds no line break, as lines of at most that width. */
export function linesOf(paragraph: string, width: number, widthOf: WidthOf): Line[] {
  const levels = bidi.getEmbeddingLevels(paragraph);
  const rightToLeft = levels.paragraphs[0]?.level === 1;
  const lines: Line[] = [];
  let start = 0;
  for (const line of wrap(paragraph, width, widthOf)) {
    const shown = leftToRight(paragraph, levels, start, start + line.trimEnd().length);
    lines.push({ runs: runsOf(shown).map(forFontkit), rightToLeft });
    start += line.length;
  }
  return lines;
}

export function runsOf(text: string): Run[] {
  const runs: Run[] = [];
  for (const character of text.replace(/\p{Bidi_Control}/gu, '')) {
    const script = scriptOf(character) ?? 'latin';
    const last = runs.at(-1);
    if (last?.script === script) last.text += character;
    else runs.push({ script, text: character });
  }
  return runs;
}

function wrap(paragraph: string, width: number, widthOf: WidthOf): string[] {
  const lines: string[] = [];
  let line = '';
  let used = 0;
  for (const word of paragraph.split(BREAKS).flatMap((whole) => cutToFit(whole, width, widthOf))) {
    const needed = widthOf(word);
    if (line !== '' && used + needed > width) {
      lines.push(line);
      line = '';
      used = 0;
    }
    line += word;
    used += needed;
  }
  return [...lines, line];
}

/** Halves a word until its parts fit. Joined letters cannot be measured one by one. */
function cutToFit(word: string, width: number, widthOf: WidthOf): string[] {
  if (widthOf(word) <= width) return [word];
  const letters = Array.from(graphemes.segment(word), ({ segment }) => segment);
  if (letters.length <= 1) return [word];
  const middle = Math.ceil(letters.length / 2);
  const halves = [letters.slice(0, middle), letters.slice(middle)];
  return halves.flatMap((half) => cutToFit(half.join(''), width, widthOf));
}

/** One line's characters as they stand on the page, with brackets turned where they must be. */
function leftToRight(
  paragraph: string,
  levels: EmbeddingLevels,
  start: number,
  end: number,
): string {
  const mirrored = bidi.getMirroredCharactersMap(paragraph, levels.levels, start, end - 1);
  return bidi
    .getReorderedIndices(paragraph, levels, start, end - 1)
    .slice(start, end)
    .map((index) => mirrored.get(index) ?? paragraph.charAt(index))
    .join('');
}

/** fontkit joins the letters of Arabic text and then reverses it, even if it is only digits. */
function forFontkit(run: Run): Run {
  if (!/\p{Script=Arabic}/u.test(run.text)) return run;
  return { ...run, text: Array.from(run.text).reverse().join('') };
}
