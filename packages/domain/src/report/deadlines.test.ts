import { expect, test } from 'vitest';
import { deadlineAfter } from './deadlines.ts';

test('five business days from a Thursday end on the next Thursday', () => {
  expect(deadlineAfter('2027-01-07T09:00:00.000Z')).toBe('2027-01-14');
});

test('five business days from a Saturday end on Friday', () => {
  expect(deadlineAfter('2027-01-09T09:00:00.000Z')).toBe('2027-01-15');
});

test('a public holiday is no business day', () => {
  expect(deadlineAfter('2027-04-19T09:00:00.000Z')).toBe('2027-04-27');
});

test('the count starts from the day that it is in Istanbul', () => {
  expect(deadlineAfter('2027-01-06T21:30:00.000Z')).toBe('2027-01-14');
});
