import type { Bilingual } from '@tutanak/domain';
import { box, row, stack, type Block } from './blocks.ts';
import { printable } from './fonts.ts';
import { COLOURS, TYPE, type TextStyle } from './style.ts';
import { bilingual, bilingualLine, text } from './text.ts';

/** How far text stands from the edge of its box. */
export const INSET = 4;
/** The space between two boxes. */
export const GAP = 6;

const LABEL_WIDTH = 76;
const LONG_VALUE_LENGTH = 120;

export function heading(title: Bilingual): Block {
  return box(bilingualLine(title, TYPE.heading), { padding: [2.5, INSET], fill: COLOURS.ground });
}

/** One ruled line of a form. */
export function ruled(block: Block): Block {
  return box(block, { padding: [1.8, INSET], underline: COLOURS.rule });
}

export function field(label: Bilingual, block: Block): Block {
  const name = { width: LABEL_WIDTH, block: bilingual(label, TYPE.small) };
  return ruled(row([name, block], { centred: true }));
}

/** A field whose label stands above it, for where several share a line. */
export function captioned(label: Bilingual, block: Block): Block {
  return stack([bilingualLine(label, TYPE.label), block]);
}

/** Stands where a picture would. */
export function notice(words: Bilingual): Block {
  const centred = bilingual(words, { ...TYPE.body, align: 'center' });
  return box(centred, { padding: [16, GAP], border: COLOURS.rule });
}

/** What was filled in. A dash leaves no blank to write in later, and a long value is set small. */
export function entry(value: string, style: TextStyle = TYPE.body): Block {
  if (value === '') return text('–', { ...style, font: 'regular', colour: COLOURS.muted });
  const isLong = printable(value).length > LONG_VALUE_LENGTH;
  return text(value, isLong ? { ...style, size: TYPE.small.size } : style);
}
