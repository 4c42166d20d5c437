import { expect, test } from 'vitest';
import { VEHICLE_KINDS } from '../policy/vehicle-kind.ts';
import { BLANK_SECTION } from '../report/party.ts';
import { SCENARIO_IDS, settledPlacement } from '../report/placement.ts';
import { doubtsAbout } from '../review/doubts.ts';
import { turned } from './drawing.ts';
import { redraft } from './redraft.ts';
import { canBeMirrored, chosenRoad, oppositeChoice, roadIn } from './scenario-draft.ts';
import { SCENARIO_GROUPS } from './scenarios.ts';

const choiceOf = (id, mirrored = false) => ({ id, car: 'first', mirrored });
const EVERY_PICTURE = [
  ...SCENARIO_IDS.map((id) => choiceOf(id)),
  ...SCENARIO_IDS.filter(canBeMirrored).map((id) => choiceOf(id, true)),
];

/** How far a point lies outside a car's body, taken as a box with round corners. */
function distanceTo(car, point) {
  const { x, y } = turned({ x: point.x - car.x, y: point.y - car.y }, -car.heading);
  const [across, along] = [Math.abs(x) - 4.4, Math.abs(y) - 22.4];
  const inside = Math.min(Math.max(across, along), 0);
  return Math.hypot(Math.max(across, 0), Math.max(along, 0)) + inside - 10;
}

/** Negative when the cars overlap. */
function gapBetween(one, other) {
  let halfGap = Infinity;
  for (let x = one.x - 40; x <= one.x + 40; x += 0.5) {
    for (let y = one.y - 40; y <= one.y + 40; y += 0.5) {
      halfGap = Math.min(halfGap, Math.max(distanceTo(one, { x, y }), distanceTo(other, { x, y })));
    }
  }
  return 2 * halfGap;
}

function draftsOf(choice, vehicleKind = null) {
  const blank = { ...BLANK_SECTION, vehicleKind };
  return [choice, oppositeChoice(choice)].map((each) => ({
    ...blank,
    ...redraft(blank, { choice: each, answer: 'unsure' }),
  }));
}

test('every picture is offered, and only once', () => {
  expect(SCENARIO_GROUPS.flatMap(({ ids }) => ids).toSorted()).toEqual(SCENARIO_IDS.toSorted());
});

test.each(EVERY_PICTURE.filter(({ id }) => id !== 'door_opened' && id !== 'fallen_load'))(
  'the cars touch without overlapping in $id (mirrored: $mirrored)',
  (choice) => {
    const [first, second] = draftsOf(choice);

    expect(Math.abs(gapBetween(first.car, second.car))).toBeLessThan(2);
  },
);

test.each(EVERY_PICTURE)('the two drafts of $id (mirrored: $mirrored) raise no doubt', (choice) => {
  const [a, b] = draftsOf(choice);
  const scene = { occurredAt: '2027-01-05T09:00:00.000Z', layout: a.car.layout };
  const parties = [
    { role: 'A', section: a },
    { role: 'B', section: b },
  ];

  expect(doubtsAbout({ scene, parties })).toEqual([]);
});

test.each(VEHICLE_KINDS)('every picture has room on the sketch for a %s', (kind) => {
  const cars = EVERY_PICTURE.flatMap((choice) => draftsOf(choice, kind)).map(({ car }) => car);

  expect(cars.map(settledPlacement)).toEqual(cars);
});

test('mirroring swaps left and right in the damage', () => {
  expect(draftsOf(choiceOf('lane_change', true))[0]).toMatchObject({
    impactPoint: 'front_left',
    damageZones: ['front', 'left'],
  });
});

test('mirroring a junction changes which car came from the right', () => {
  const fromRight = (choice) =>
    draftsOf(choice).map(({ circumstances }) => circumstances.includes('from_right'));

  expect(fromRight(choiceOf('junction'))).toEqual([false, true]);
  expect(fromRight(choiceOf('junction', true))).toEqual([true, false]);
});

test.each([
  ['lane_change', null, null],
  ['lane_change', 'divided', 'divided'],
  ['u_turn', 'one_way', null],
  ['wrong_way', 'two_way', 'one_way'],
  ['rear_end', null, null],
  ['rear_end', 'divided', 'divided'],
  ['junction', 'divided', null],
])('in %s a road stated as %s is %s', (id, stated, road) => {
  expect(roadIn(id, stated)).toBe(road);
});

test.each([
  ['wrong_way', null],
  ['lane_change', 'one_way'],
])('on leaving %s a one-way road becomes %s', (id, road) => {
  expect(chosenRoad('one_way', choiceOf(id))).toBe(road);
});
