import { expect, test } from 'vitest';
import { BLANK_SECTION } from '../report/party.ts';
import { SAME_WAY_ARROWS } from './roads.ts';
import { scenarioDraft, scenarioDrawing } from './scenario-draft.ts';
import { sketchDrawing } from './sketch.ts';

function labelsIn({ shapes }) {
  return shapes.flatMap((shape) => (shape.kind === 'group' ? labelsIn(shape) : (shape.text ?? [])));
}

function sketchOf(change, layout = 'straight') {
  const draft = scenarioDraft({ id: 'rear_end', car: 'second', mirrored: false }, 'en');
  const section = { ...BLANK_SECTION, ...draft, ...change };
  return sketchDrawing({ scene: { layout }, parties: [{ role: 'A', section }] });
}

test.each([
  ['waiting_in_traffic', '0 km/h'],
  ['parked', 'P'],
  ['reversing', 'R'],
])('a car whose driver ticked %s is signed "%s"', (circumstance, sign) => {
  expect(labelsIn(sketchOf({ circumstances: [circumstance] }))).toEqual([sign, 'A']);
});

test('only a car that kept to the left lane makes both lanes run one way', () => {
  const runsOneWay = (id, mirrored) =>
    scenarioDrawing({ id, mirrored }).shapes.includes(SAME_WAY_ARROWS);

  expect(runsOneWay('rear_end', true)).toBe(true);
  expect(runsOneWay('overtaking', false)).toBe(false);
  expect(runsOneWay('oncoming', false)).toBe(false);
});

test('a car that was placed on another layout is left out', () => {
  expect(labelsIn(sketchOf({}, 'roundabout'))).toEqual([]);
});
