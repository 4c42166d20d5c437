import { accountOf } from '@tutanak/test/sample-accounts';
import { expect, test } from 'vitest';
import { draftedStatement, wholeStatement } from './statement.ts';

const BEHIND = { ...accountOf('rear_end', 'first', 'braked_hard'), statement: 'It was raining.' };
const RAN_INTO = 'I ran into the rear of the vehicle ahead in my lane.';

test.each([
  ['tr', 'Ani fren yaptım. Aynı şeritte önümdeki araca arkadan çarptım.\nIt was raining.'],
  ['en', `I braked hard. ${RAN_INTO}\nIt was raining.`],
])(
  'the draft is in the reader’s language (%s), and the driver’s words as written',
  (language, text) => {
    expect(wholeStatement(BEHIND, language)).toBe(text);
  },
);

test.each([
  [{ circumstances: ['hit_rear'] }, RAN_INTO],
  [{ circumstances: ['braked_hard'] }, 'I braked hard.'],
  [{ damageZones: ['rear'] }, 'I braked hard.'],
  [{ circumstances: ['parked'] }, ''],
])('after the edit %o the draft says no more than "%s"', (edit, text) => {
  expect(draftedStatement({ ...BEHIND, ...edit }, 'en')).toBe(text);
});

test('a driver who is not sure says only what the picture does', () => {
  expect(draftedStatement(accountOf('rear_end', 'first', 'unsure'), 'en')).toBe(RAN_INTO);
});

test('mirroring swaps left and right', () => {
  const mirrored = accountOf('lane_change', 'first', 'unsure', { mirrored: true });

  expect(draftedStatement(mirrored, 'tr')).toMatch(/^Solumdaki şeride/);
});

test('a section from the first release drafts nothing', () => {
  expect(wholeStatement({ ...BEHIND, scenarioAnswer: null }, 'tr')).toBe('It was raining.');
});
