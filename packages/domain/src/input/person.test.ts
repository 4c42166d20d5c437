import { expect, test } from 'vitest';
import { isSameName } from './person.ts';

test.for([
  ['burak ornek', 'BURAK ÖRNEK', true],
  ['Işıl Çelik', 'ISIL CELIK', true],
  ['Burak Örnek', 'MEHMET BURAK ÖRNEK', true],
  ['Ayşe Deneme', 'AYŞE YILMAZ DENEME', true],
  ['Berk Örnek', 'BURAK ÖRNEK', false],
  ['Burak Ö.', 'BURAK ÖRNEK', false],
  ['Örnek', 'BURAK ÖRNEK', false],
])('whether %s is %s', ([typed, official, isSame]) => {
  expect(isSameName(typed, official)).toBe(isSame);
});
