import { expect, test } from 'vitest';
import { parseDay, withDateDots } from './day.ts';

test.each(['01.05.2015', '1/5/2015', '1-05-2015', ' 1 5 2015 ', '01052015', '2015-05-01'])(
  '"%s" is the first of May',
  (typed) => {
    expect(parseDay(typed)).toEqual({ ok: true, value: '2015-05-01' });
  },
);

test.each(['152015', '1.5', 'dün', '1.5.2015.3'])('"%s" is not guessed at', (typed) => {
  expect(parseDay(typed)).toEqual({ ok: false, reason: 'date_format' });
});

test('30 February is refused, not moved to March', () => {
  expect(parseDay('30.02.2020')).toEqual({ ok: false, reason: 'no_such_date' });
});

test.for([
  ['12', '12'],
  ['120', '12.0'],
  ['12.052', '12.05.2'],
  ['12052015', '12.05.2015'],
  ['5.3.2012', '5.3.2012'],
  ['2015-05-12', '2015-05-12'],
  ['2015.05.12', '2015.05.12'],
])('%s gets its dots as %s', ([typed, shown]) => {
  expect(withDateDots(typed)).toBe(shown);
});
