import { pdfText, pdfWords, samplePdfWith } from '@tutanak/test/pdf';
import { FOREIGN_PROSE } from '@tutanak/test/worst-case';
import { expect, test } from 'vitest';

async function textOf(statement: string) {
  return pdfText(await samplePdfWith({ statement }));
}

test('Turkish letters survive extraction', async () => {
  const statement = 'Pijamalı hasta yağız şoföre çabucak güvendi. ĞÜŞİÖÇI trafik 500 ₺';

  expect(await textOf(statement)).toContain(statement);
});

test('Georgian letters survive extraction', async () => {
  expect(await textOf(FOREIGN_PROSE.georgian)).toContain(FOREIGN_PROSE.georgian);
});

test.for(['arabic', 'persian'])('%s is printed in its own letters', async (language) => {
  const text = await textOf(FOREIGN_PROSE[language]);

  expect(text).toMatch(/\p{Script=Arabic}/u);
  expect(text).not.toContain('[U+');
});

test('Arabic lines of different lengths begin at the same right edge', async () => {
  const words = pdfWords(await samplePdfWith({ statement: '771 كنت\n772 كنت عند الإشارة' }));

  const rightEdge = (number) => words.find(({ text }) => text === number).right;
  expect(rightEdge('771')).toBeCloseTo(rightEdge('772'), 1);
});

test('a character that no font has is spelt out and explained', async () => {
  const text = await textOf('Araç 🚗, adı 王');

  expect(text).toContain('Araç [U+1F697], adı [U+738B]');
  expect(text).toContain('Unicode kodlarıyla');
});
