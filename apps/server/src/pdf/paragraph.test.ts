import { expect, test } from 'vitest';
import { linesOf } from './paragraph.ts';

/** Each line's runs from left to right, when every character is 1 wide. */
function runs(paragraph: string, width = 100) {
  const lines = linesOf(paragraph, width, (text) => text.length);
  return lines.map((line) => line.runs.map(({ text }) => text));
}

test('a line ends between words', () => {
  expect(runs('bir iki üç dört', 8)).toEqual([['bir iki'], ['üç dört']]);
});

test('a word that is wider than a line is cut, and loses no letter', () => {
  expect(runs('abcdefghijk', 3)).toEqual([['abc'], ['def'], ['ghi'], ['jk']]);
});

test('a spelt-out character is not cut in two', () => {
  expect(runs('[U+738B][U+738B]', 12)).toEqual([['[U+738B]'], ['[U+738B]']]);
});

test('an empty paragraph keeps its line', () => {
  expect(runs('')).toEqual([[]]);
});

test('the first Arabic words stand on the first line, from the right', () => {
  expect(runs('كنت عند الإشارة', 8)).toEqual([['عند', ' ', 'كنت'], ['الإشارة']]);
});

test('Latin words in brackets keep their order inside Arabic', () => {
  expect(runs('سيارة (Fiat Egea) حمراء')).toEqual([['حمراء', ' (Fiat Egea) ', 'سيارة']]);
});

test('Persian digits are handed over reversed, for fontkit to turn back', () => {
  expect(runs('۱۲۳')).toEqual([['۳۲۱']]);
});

test('a non-joiner stays inside its Persian word', () => {
  expect(runs('می\u200Cکردم')).toEqual([['می\u200Cکردم']]);
});

test('a mark of direction is obeyed and not drawn', () => {
  expect(runs('\u200FFiat!')).toEqual([['!Fiat']]);
});
