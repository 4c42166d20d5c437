import { accountOf } from '@tutanak/test/sample-accounts';
import { expect, test } from 'vitest';
import { BLANK_SECTION } from '../report/party.ts';
import { ROAD_KINDS } from '../report/placement.ts';
import { movementOf } from './movement.ts';
import { directionShapes } from './road-direction.ts';
import { looseCarDrawing, sketchAround, sketchDrawing, sketchSoFar } from './sketch.ts';

function leavesOf({ shapes }) {
  return shapes.flatMap((shape) => (shape.kind === 'group' ? leavesOf(shape) : shape));
}

function labelsIn(report) {
  return leavesOf(sketchDrawing(report)).flatMap(({ text }) => text ?? []);
}

function reportOf(a, scene = {}, b = {}) {
  return {
    scene: { layout: 'straight', road: null, addressText: '', ...scene },
    parties: [
      { role: 'A', section: { ...BLANK_SECTION, ...a } },
      { role: 'B', section: { ...BLANK_SECTION, ...b } },
    ],
  };
}

const IN_FRONT = accountOf('rear_end', 'second');

test.each([
  [[], ['A']],
  [['slowing'], ['A']],
  [['waiting_in_traffic'], ['Duruyor', 'A']],
  [['parked'], ['P', 'A']],
  [['reversing'], ['R', 'A']],
  [['stop_sign'], ['DUR', 'A', 'A']],
])('a car whose driver ticked %j is marked %j', (circumstances, labels) => {
  expect(labelsIn(reportOf({ ...IN_FRONT, circumstances }))).toEqual(labels);
});

test.each([
  [['turning_left', 'waiting_in_traffic'], 'standing'],
  [['reversing', 'had_stopped'], 'standing'],
  [['parked', 'opening_door'], 'door_open'],
  [['parked', 'leaving_parking'], 'door_open'],
  [['leaving_parking'], 'pulling_out'],
  [['turning_left'], 'turning_left'],
  [['slowing'], 'ahead'],
  [['parking_banned'], 'unstated'],
  [[], 'unstated'],
])('the ticks %j are drawn as %s', (circumstances, movement) => {
  expect(movementOf({ scenario: null, circumstances })).toBe(movement);
});

test.each(ROAD_KINDS)('the marks of a %s road are drawn only once it is stated', (road) => {
  const inLeftLane = accountOf('rear_end', 'second', 'moving', { mirrored: true });
  const marks = directionShapes('straight', road);
  const marksOn = (scene) =>
    sketchDrawing(reportOf(inLeftLane, scene)).shapes.filter((shape) => marks.includes(shape));

  expect(marksOn({ road })).not.toEqual([]);
  expect(marksOn({ road: null })).toEqual([]);
});

test.each([
  ['Bağdat Caddesi, Caddebostan', ['Bağdat Caddesi']],
  ['ş'.repeat(200), [`${'ş'.repeat(35)}…`]],
  [' ', []],
])('the address "%s" names the street as %j', (addressText, labels) => {
  expect(labelsIn(reportOf({}, { addressText }))).toEqual(labels);
});

test('a car that was placed on another layout is left out', () => {
  expect(labelsIn(reportOf(IN_FRONT, { layout: 'roundabout' }))).toEqual([]);
});

test.each([
  { told: 'nothing', a: {}, layout: 'roundabout' },
  { told: 'a picture', a: IN_FRONT, layout: 'straight' },
  { told: 'a tick', a: { circumstances: ['parked'] }, layout: 'straight' },
])(
  'when B pictured a roundabout and A has $told, the layout so far is $layout',
  ({ a, layout }) => {
    expect(sketchSoFar(reportOf(a, {}, accountOf('roundabout', 'first'))).scene.layout).toBe(
      layout,
    );
  },
);

test('the editor’s layers hold the same shapes as the sketch', () => {
  const report = reportOf(
    accountOf('rear_end', 'second', 'waiting_at_red'),
    { road: 'divided', addressText: 'Bağdat Caddesi' },
    accountOf('rear_end', 'first'),
  );
  const [a] = report.parties;
  const { under, over } = sketchAround(report, 'A');
  const sorted = (...drawings) =>
    drawings
      .flatMap(leavesOf)
      .map((shape) => JSON.stringify(shape))
      .toSorted();

  expect(sorted(under, looseCarDrawing(a, a.section.car), over)).toEqual(
    sorted(sketchDrawing(report)),
  );
});
