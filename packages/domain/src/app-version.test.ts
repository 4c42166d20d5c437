import { expect, test } from 'vitest';
import { isAppOutdated } from './app-version.ts';

test.for([
  [undefined, true],
  ['1.9.9', true],
  ['two', true],
  ['2.0.0', false],
  ['2.0.1', false],
  ['10.0.0', false],
])('whether app version %s is too old', ([version, isOutdated]) => {
  expect(isAppOutdated(version)).toBe(isOutdated);
});
