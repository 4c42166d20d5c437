import { expect, test } from 'vitest';
import { parseOwnerNumber, parseRegistrationQr } from './registration.ts';

test.for([
  ['AB123456-34DNM101-11111111110', { plate: '34DNM101', ownerNumber: '11111111110' }],
  ['C1234-34 DNM 101-1234567890\n', { plate: '34DNM101', ownerNumber: '1234567890' }],
  ['AB123456-99DNM101-11111111110', undefined],
  ['https://tutanak.example/join/1/2', undefined],
])('a certificate’s QR code that holds %j', ([text, registration]) => {
  expect(parseRegistrationQr(text).value).toEqual(registration);
});

test.for([
  ['123 456 7890', { value: '1234567890' }],
  ['11111111110', { value: '11111111110' }],
  ['11111111111', { reason: 'id_checksum' }],
  ['12345', { reason: 'owner_number' }],
])('an owner’s number typed as %s', ([typed, parsed]) => {
  expect(parseOwnerNumber(typed)).toMatchObject(parsed);
});
