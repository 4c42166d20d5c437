import { expect, test } from 'vitest';
import { parseEmail, parsePhone } from './contact.ts';

test.each(['0500 123 45 67', '(500) 123-4567', '+90 500 123 45 67', '0090 0500 1234567'])(
  '"%s" is one Turkish number',
  (typed) => {
    expect(parsePhone(typed)).toEqual({ ok: true, value: '+905001234567' });
  },
);

test('a foreign number keeps its country code', () => {
  expect(parsePhone('0049 30 1234567')).toEqual({ ok: true, value: '+49301234567' });
});

test('a Turkish number with a digit missing is refused', () => {
  expect(parsePhone('+90 500 123 45 6')).toEqual({ ok: false, reason: 'phone' });
});

test('an address capitalised by a Turkish keyboard is the same address', () => {
  expect(parseEmail(' İpek@Example.COM ')).toEqual({ ok: true, value: 'ipek@example.com' });
});

test.each(['ipek', 'a@example.com, b@example.com', 'a@example.com\nBcc: b@example.com'])(
  '%j is not one address',
  (typed) => {
    expect(parseEmail(typed)).toEqual({ ok: false, reason: 'email' });
  },
);
