import { expect, test } from 'vitest';
import { formatPlate, parseForeignPlate, parsePlate } from './plate.ts';

test.each([
  ['16KLM45', '16KLM45'],
  ['07 yz 908', '07YZ908'],
  ['41-AC.2210', '41AC2210'],
  ['tr 01 B 7702', '01B7702'],
  ['81\u00a0D\t54321', '81D54321'],
  ['06 dis 44', '06DIS44'],
  ['06 DİL 44', '06DIL44'],
  ['06 kıl 44', '06KIL44'],
])('%s is the plate %s', (typed, value) => {
  expect(parsePlate(typed)).toEqual({ ok: true, value });
});

test.each([
  ['', 'province'],
  ['00 KL 450', 'province'],
  ['99 KL 450', 'province'],
  ['6 KL 450', 'province'],
  ['16 KLMN 45', 'letters'],
  ['16 ŞK 450', 'letters'],
  ['16 KL 4', 'digits'],
  ['16 KL 45012', 'digits'],
  ['16 KL 45A', 'digits'],
])('"%s" is refused for its %s', (typed, reason) => {
  expect(parsePlate(typed)).toEqual({ ok: false, reason });
});

test('a foreign plate may have any letters and digits', () => {
  expect(parseForeignPlate('mü-ab 123')).toEqual({ ok: true, value: 'MÜ-AB 123' });
});

test('a plate is shown in its three groups', () => {
  expect(formatPlate('16KLM45')).toBe('16 KLM 45');
});
