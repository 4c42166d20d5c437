import { expect, test } from 'vitest';
import { addDays, daysBetween } from '../time.ts';
import { deadlineAfter, decisionExpectedBy, reminderBefore } from './deadlines.ts';
import { isReligiousFeast } from './religious-feasts.ts';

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

test.each([
  ['Ramazan Bayramı', '2027-03-05', '2027-03-17'],
  ['Kurban Bayramı, which ends on 19 May', '2027-05-14', '2027-05-26'],
  ['Kurban Bayramı, straight after 23 April', '2029-04-20', '2029-05-07'],
  ['the last listed feast', '2032-03-19', '2032-04-01'],
  ['an estimated feast and the day on either side', '2034-12-08', '2034-12-22'],
])('a deadline skips %s', (_feast, start, deadline) => {
  expect(deadlineAfter(`${start}T09:00:00.000Z`)).toBe(deadline);
});

test('no feast day of the Islamic calendar is missed, up to 2077', () => {
  const islamic = new Intl.DateTimeFormat('en-u-ca-islamic-umalqura', {
    month: 'numeric',
    day: 'numeric',
    timeZone: 'UTC',
  });
  const length = daysBetween('2026-01-01', '2078-01-01');
  const feastDays = Array.from({ length }, (_, index) => addDays('2026-01-01', index)).filter(
    (day) => /^(10\/[1-3]|12\/1[0-3])$/.test(islamic.format(new Date(day))),
  );

  expect(feastDays.filter(isReligiousFeast)).toHaveLength(54 * 7);
});

test.each([
  ['2027-01-07', '2027-01-12'],
  ['2027-03-08', '2027-03-16'],
])('a report submitted on %s should be decided by %s', (day, expected) => {
  expect(decisionExpectedBy(`${day}T09:00:00.000Z`)).toBe(expected);
});

test.for([
  ['2027-01-08T12:00:00Z', '2027-01-14T07:00:00.000Z'],
  ['2027-01-14T12:00:00Z', '2027-01-15T07:00:00.000Z'],
  ['2027-01-15T12:00:00Z', null],
])('at %s, the reminder of a deadline on 15 January is at %s', ([now, at]) => {
  expect(reminderBefore('2027-01-15', new Date(now))).toBe(at);
});
