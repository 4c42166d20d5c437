import { describe, expect, test } from 'vitest';
import { BLANK_SECTION } from '../report/party.ts';
import { SCENARIO_IDS } from '../report/placement.ts';
import { doubtsAbout } from '../review/doubts.ts';
import { turned } from './drawing.ts';
import { canBeMirrored, oppositeChoice, redraft, scenarioDraft } from './scenario-draft.ts';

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

function draftsOf(choice) {
  return [choice, oppositeChoice(choice)].map((each) => scenarioDraft(each, 'en'));
}

test.each(EVERY_PICTURE.filter(({ id }) => id !== 'door_opened'))(
  'the cars touch without overlapping in $id (mirrored: $mirrored)',
  (choice) => {
    const [first, second] = draftsOf(choice);

    expect(Math.abs(gapBetween(first.car, second.car))).toBeLessThan(2);
  },
);

test.each(EVERY_PICTURE)('the two drafts of $id (mirrored: $mirrored) raise no doubt', (choice) => {
  const [a, b] = draftsOf(choice).map((draft) => ({ ...BLANK_SECTION, ...draft }));
  const scene = { occurredAt: '2027-01-05T09:00:00.000Z', layout: a.car.layout };
  const parties = [
    { role: 'A', section: a },
    { role: 'B', section: b },
  ];

  expect(doubtsAbout({ scene, parties })).toEqual([]);
});

test('mirroring swaps left and right in the damage and in the words', () => {
  expect(scenarioDraft(choiceOf('lane_change', true), 'tr')).toMatchObject({
    impactPoint: 'front_left',
    damageZones: ['front', 'left'],
    statement: expect.stringMatching(/^Sol şeride/),
  });
});

test('mirroring a junction changes which car came from the right', () => {
  const fromRight = (choice) =>
    draftsOf(choice).map(({ circumstances }) => circumstances.includes('from_right'));

  expect(fromRight(choiceOf('junction'))).toEqual([false, true]);
  expect(fromRight(choiceOf('junction', true))).toEqual([true, false]);
});

describe('choosing again', () => {
  const rearEnd = scenarioDraft(choiceOf('rear_end'), 'tr');
  const junction = choiceOf('junction');

  test('replaces an untouched draft, even one made in the other language', () => {
    expect(redraft(rearEnd, junction, 'en')).toEqual(scenarioDraft(junction, 'en'));
  });

  test.each([
    { statement: `${rearEnd.statement} Yol ıslaktı.` },
    { circumstances: ['hit_rear', 'turning_right'] },
    { damageZones: ['front', 'roof'], impactPoint: 'front' },
  ])('keeps what the driver entered: %o', (entered) => {
    expect(redraft({ ...rearEnd, ...entered }, junction, 'tr')).toMatchObject(entered);
  });

  test('leaves a moved car alone when the picture is the same', () => {
    const car = { ...rearEnd.car, x: 120 };

    expect(redraft({ ...rearEnd, car }, rearEnd.scenario, 'tr').car).toEqual(car);
  });

  test('"Something else" takes the untouched draft away', () => {
    expect(BLANK_SECTION).toMatchObject(redraft(rearEnd, null, 'tr'));
  });
});
