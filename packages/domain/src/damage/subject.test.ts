import { expect, test } from 'vitest';
import { parseDamageSubject } from './subject.ts';

test.each([
  ['TR 16 KLM 4512', 'plate', '16KLM4512'],
  ['tru zzz8jz 81100001', 'chassis', 'TRUZZZ8JZ81100001'],
  ['Plaka: 34 ABC 12', 'plate', '34ABC12'],
  ['34 ABC 12,', 'plate', '34ABC12'],
  ['araç plakası “34 abc 12”', 'plate', '34ABC12'],
  ['Şasi No: WVWZZZAUZKW012012', 'chassis', 'WVWZZZAUZKW012012'],
  ['Şase numarası (VIN): WVWZZZAUZKW012012;', 'chassis', 'WVWZZZAUZKW012012'],
  ['şasi no NM435600006B06006', 'chassis', 'NM435600006B06006'],
])('%s is a %s', (typed, inputType, inputValue) => {
  expect(parseDamageSubject(typed)).toMatchObject({ value: { inputType, inputValue } });
});

test.each([
  [' ', 'required'],
  ['Plaka:', 'required'],
  ['WVWZZZAUZKW***012', 'characters'],
  ['16 KLMN 45', 'letters'],
  ['WVWZZZ6RZEY10000', 'length'],
])('"%s" is refused as %s', (typed, reason) => {
  expect(parseDamageSubject(typed)).toEqual({ ok: false, reason });
});
