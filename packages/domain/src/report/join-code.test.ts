import { randomBytes, randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { joinLink, makeJoinCode, parseJoinCode, parseJoinLink } from './join-code.ts';

test.each(['k01 11x', 'KO1-IlX', 'koİıLx'])('"%s" is read as K0111X', (typed) => {
  expect(parseJoinCode(typed)).toEqual({ ok: true, value: 'K0111X' });
});

test.each([
  ['K011X', 'code_length'],
  ['K011XU', 'code_characters'],
])('%s is refused with %s', (typed, reason) => {
  expect(parseJoinCode(typed)).toEqual({ ok: false, reason });
});

test('a link gives back its report and code', () => {
  const request = { reportId: randomUUID(), code: makeJoinCode(randomBytes) };

  const link = joinLink('https://tutanak.example', request.reportId, request.code);

  expect(parseJoinLink(link)).toEqual({ ok: true, value: request });
});

test('any other QR code is not a join link', () => {
  expect(parseJoinLink('https://menu.example/join/us').ok).toBe(false);
});
