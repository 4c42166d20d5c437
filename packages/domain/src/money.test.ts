import { expect, test } from 'vitest';
import { formatMoney } from './money.ts';

test.for([
  [0, '0'],
  [1_850_000, '18.500'],
  [1_850_050, '18.500,50'],
  [5, '0,05'],
])('%s kuruş are %s lira', ([kurus, lira]) => {
  expect(formatMoney(kurus)).toBe(`${lira}\u00a0₺`);
});
