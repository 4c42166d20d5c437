import { SKETCH_SIZE } from '../report/placement.ts';
import { INK, WHITE } from './colours.ts';
import { group, label, path, type Shape } from './drawing.ts';

const MOST_WIDTH = 252;
const TEXT_SIZE = 11;

// A drawing cannot measure text, so this allows for a name in capitals.
function widthOf(letters: string[]): number {
  return letters.reduce((width, letter) => width + (/[mw]/i.test(letter) ? 11 : 7), 0);
}

/** The street's name, in a corner, since nobody has said which arm of a junction bears it. */
export function streetPlate(addressText: string): Shape[] {
  const [street = ''] = addressText.split(',');
  const letters = [...street.trim()];
  if (letters.length === 0) return [];
  let shown = letters;
  while (widthOf(shown) > MOST_WIDTH) shown = [...shown.slice(0, -2), '…'];
  const width = widthOf(shown) + 10;
  return [
    group({ x: 6, y: SKETCH_SIZE - 15 }, [
      path(`M0 -9 H${width} V9 H0 Z`, { fill: WHITE, stroke: INK, strokeWidth: 0.8 }),
      { ...label(shown.join(''), { x: width / 2, y: 0 }, TEXT_SIZE, INK), maxWidth: width },
    ]),
  ];
}
