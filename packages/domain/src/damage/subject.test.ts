import { expect, test } from 'vitest';
import { parseDamageSubject } from './subject.ts';

test.each([
  ['TR 16 KLM 4512', 'plate', '16KLM4512'],
  ['tru zzz8jz 81100001', 'chassis', 'TRUZZZ8JZ81100001'],
])('%s is a %s', (typed, inputType, inputValue) => {
  expect(parseDamageSubject(typed)).toMatchObject({ value: { inputType, inputValue } });
});

test.each([
  [' ', 'required'],
  ['16 KLMN 45', 'letters'],
  ['WVWZZZ6RZEY10000', 'length'],
])('"%s" is refused as %s', (typed, reason) => {
  expect(parseDamageSubject(typed)).toEqual({ ok: false, reason });
});
