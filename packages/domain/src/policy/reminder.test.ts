import { expect, test } from 'vitest';
import { DAY, instantAfter } from '../time.ts';
import { pendingReminders, reminderTime } from './reminder.ts';

const END = '2027-03-31';
const NOW = new Date('2027-01-10T12:00:00+03:00');

const istanbul = (time) => new Date(`${time}:00+03:00`);
const reminding = (days) => ({
  id: days,
  branch: 'home',
  startDate: '2026-06-01',
  endDate: '2027-06-01',
  remindAt: instantAfter(NOW, days * DAY),
});

test.each([
  ['30 days before the end', '2027-01-10T12:00', '2027-03-01T10:00'],
  ['the next morning once that hour has passed', '2027-03-01T10:00', '2027-03-02T10:00'],
  ['the same morning when it is set after midnight', '2027-03-11T00:30', '2027-03-11T10:00'],
  ['the last day at the latest', '2027-03-30T23:30', '2027-03-31T10:00'],
])('a reminder is for %s', (_when, now, expected) => {
  expect(reminderTime(END, istanbul(now))).toBe(istanbul(expected).toISOString());
});

test('there is no reminder for a morning after the policy has ended', () => {
  expect(reminderTime(END, istanbul('2027-03-31T15:00'))).toBeNull();
});

test('a reminder that has gone off is not pending', () => {
  expect(pendingReminders([reminding(-1)], NOW)).toEqual([]);
});

test('a policy that is already renewed needs no reminder', () => {
  const renewal = { branch: 'home', startDate: '2027-06-01', endDate: '2028-06-01' };

  expect(pendingReminders([reminding(1), renewal], NOW)).toEqual([]);
});

test('of 100 reminders, the soonest 64 are pending', () => {
  const latestFirst = Array.from({ length: 100 }, (_, index) => reminding(100 - index));

  const pending = pendingReminders(latestFirst, NOW).map(({ policy }) => policy.id);

  expect(pending).toEqual(Array.from({ length: 64 }, (_, index) => index + 1));
});
