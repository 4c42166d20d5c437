import { expect, test } from 'vitest';
import { decodeChassis } from './decode-chassis.ts';
import { MAKES } from './makes.ts';

const JANUARY_2027 = new Date('2027-01-15');

test.each([
  ['WVWZZZ6RZEY100001', 'Volkswagen', 'Polo', 2014],
  ['TMBAG7NE5K0100002', 'Skoda', 'Octavia', 2019],
  ['NLHBN51GAPZ100003', 'Hyundai', 'i20', 2023],
  ['W0L0AHL6985100004', 'Opel', 'Astra', 2008],
  ['XP7YGCEK5RB100005', 'Tesla', 'Model Y', 2024],
  ['LSJW74U90NZ100006', 'MG', null, 2022],
])('%s is a %s %s of %i', (chassis, make, model, year) => {
  expect(decodeChassis(chassis, JANUARY_2027)).toEqual({ make, model, year });
});

test.each([
  ['NM435600006100007', 'Fiat', 'Egea'],
  ['VF1RJA00568100008', 'Renault', 'Clio'],
  ['UU1HSDADG51100009', 'Dacia', 'Duster'],
  ['WDD2050401R100010', 'Mercedes-Benz', 'C-Class'],
  ['NMTBZ3BE1LR100011', 'Toyota', 'Corolla'],
  ['WF05XXGCC5GR10012', 'Ford', null],
  ['WBA8E1108JA100013', 'BMW', null],
])('%s is a %s, whose position 10 is not a year', (chassis, make, model) => {
  expect(decodeChassis(chassis, JANUARY_2027)).toEqual({ make, model, year: null });
});

test.each([
  ['VR3UPHNKSP5100025', '208'],
  ['VR3UHZKXZPT100026', '208'],
  ['VR3USHNSSPJ100027', '2008'],
  ['VR3UKZKWZRJ100028', '2008'],
  ['VR7BAHNSANE100029', 'C4'],
  ['VR7BFZKXCPE100030', 'C4 X'],
  ['VR7BDHNSAPE100031', 'C4 / C4 X'],
])('its body letter tells that %s is a %s', (chassis, model) => {
  expect(decodeChassis(chassis).model).toBe(model);
});

test.each([
  ['AAVZZZ6RZEU100032', 'Volkswagen'],
  ['8AJBA3CE5M1100033', 'Toyota'],
  ['X7LLZBR0A51100034', 'Renault'],
  ['MAKGM2650B4100035', 'Honda'],
])('%s is from a plant abroad, and gives %s but no model', (chassis, make) => {
  expect(decodeChassis(chassis)).toEqual({ make, model: null, year: null });
});

test('an unknown maker gives nothing', () => {
  expect(decodeChassis('8ZZAB12C3DE100014')).toEqual({ make: null, model: null, year: null });
});

test('the longest prefix names the make', () => {
  expect(decodeChassis('VF1HJD40162100015').make).toBe('Dacia');
});

test('models that share a code are named together', () => {
  expect(decodeChassis('TMBEK6NW1M3100016').model).toBe('Scala / Kamiq');
});

test.each([
  ['1FAFP4040SF100017', 1995],
  ['1FA6P8TH0S5100018', 2025],
])('position 7 tells that the North American %s is of %i', (chassis, year) => {
  expect(decodeChassis(chassis, JANUARY_2027).year).toBe(year);
});

test.each([
  ['W0L000087S5100019', 1995],
  ['VXKUPHNKSS4100020', 2025],
])('its layout tells that the Opel %s is of %i', (chassis, year) => {
  expect(decodeChassis(chassis, JANUARY_2027).year).toBe(year);
});

test.each(['WVWZZZ1HZSW100021', 'KMHVF21NPSU100022', 'WP0ZZZ99ZRS100023'])(
  '%s could be of two years, so it gives none',
  (chassis) => {
    expect(decodeChassis(chassis, JANUARY_2027).year).toBeNull();
  },
);

test('a model year that has not begun is not given', () => {
  const of2028 = 'WVWZZZCDZWW100024';

  expect(decodeChassis(of2028, JANUARY_2027).year).toBeNull();
  expect(decodeChassis(of2028, new Date('2027-09-01')).year).toBe(2028);
});

test('no prefix belongs to two makes', () => {
  const prefixes = MAKES.flatMap((make) => make.prefixes.split(' '));

  expect(prefixes).toEqual([...new Set(prefixes)]);
});

test('no code belongs to two models of a make', () => {
  for (const { models } of MAKES) {
    const codes = Object.values(models?.codes ?? {}).flatMap((list) => list.split(' '));

    expect(codes).toEqual([...new Set(codes)]);
  }
});
