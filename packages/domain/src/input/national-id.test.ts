import { expect, test } from 'vitest';
import { maskId, parseNationalId } from './national-id.ts';

test('a number may be typed in groups', () => {
  expect(parseNationalId('111 111 111 10')).toEqual({ ok: true, value: '11111111110' });
});

test('the tenth digit is never negative', () => {
  expect(parseNationalId('19090909018').ok).toBe(true);
});

test('a mistyped digit fails the checksum', () => {
  expect(parseNationalId('11111211110')).toEqual({ ok: false, reason: 'id_checksum' });
});

test.each(['1111111111', '01111111110'])('%s is not an identity number', (typed) => {
  expect(parseNationalId(typed)).toEqual({ ok: false, reason: 'id_length' });
});

test('the masked form shows four digits', () => {
  expect(maskId('19090909018')).toBe('19*******18');
});
