import { expect, test } from 'vitest';
import { parseDay } from './day.ts';

test.each(['01.05.2015', '1/5/2015', '1-05-2015', ' 1 5 2015 ', '01052015', '2015-05-01'])(
  '"%s" is the first of May',
  (typed) => {
    expect(parseDay(typed)).toEqual({ ok: true, value: '2015-05-01' });
  },
);

test.each(['1.5.15', '152015', '1.5', 'dün', '1.5.2015.3'])('"%s" is not guessed at', (typed) => {
  expect(parseDay(typed)).toEqual({ ok: false, reason: 'date_format' });
});

test('30 February is refused, not moved to March', () => {
  expect(parseDay('30.02.2020')).toEqual({ ok: false, reason: 'no_such_date' });
});
