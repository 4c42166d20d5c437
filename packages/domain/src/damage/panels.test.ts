import { expect, test } from 'vitest';
import { PANELS, sortParts } from './panels.ts';
import { DAMAGE_WORDING } from './wording.ts';

test.each(['tr', 'en'])(
  'every panel is known by its own name in %s, in capitals too',
  (language) => {
    const names = PANELS.map((panel) => DAMAGE_WORDING.panel[panel][language]);
    const capitals = names.map((name) => name.toLocaleUpperCase('tr'));

    expect(sortParts(names).panels).toEqual(PANELS);
    expect(sortParts(capitals).panels).toEqual(PANELS);
  },
);

test.each([
  ['SAG ARKA CAMURLUK SACI', 'rear_right_wing'],
  ['Kapı, ön sol (komple)', 'front_left_door'],
  ['kaput', 'bonnet'],
  ['Arka kaput', 'boot_lid'],
  ['HOOD', 'bonnet'],
  ['Tailgate', 'boot_lid'],
  ['front_right_fender', 'front_right_wing'],
  ['rearLeftDoor', 'rear_left_door'],
  ['LH quarter panel', 'rear_left_wing'],
  ['Bumper cover - rear', 'rear_bumper'],
  ['BAGAJ KAPAĞI (TEK)', 'boot_lid'],
  ['ön tampon orjinal', 'front_bumper'],
  ['TAVAN PANELİ', 'roof'],
  ['SOL ÖN KAPI DIŞ SACI', 'front_left_door'],
  ['1 adet arka tampon (yan sanayi, sensörlü)', 'rear_bumper'],
  ['ORJ. MOTOR KAPUTU', 'bonnet'],
  ['Değişen parça: ön tampon (sis farlı, 2019 model)', 'front_bumper'],
])('"%s" is the %s', (name, panel) => {
  expect(sortParts([name])).toEqual({ panels: [panel], others: [] });
});

test.each([
  'Sol ön kapı camı',
  'Ön tampon ızgarası',
  'Tavan döşemesi',
  'Left front wing mirror',
  'Sunroof',
  'Bonnet hinge',
  'Radyatör',
  'SOL ÖN ÇAMURLUK DAVLUMBAZI',
  'ön tampon braketi',
  'Ön tampon (braket)',
  'ÖN TAMPON KAPAĞI',
  'Sol ön kapı dış kolu',
  'Bagaj kapağı dış kapağı',
  'Bagaj plastik kapak',
  'Sol arka kapak',
])('"%s" is not a panel, and is still listed', (name) => {
  expect(sortParts([name])).toEqual({ panels: [], others: [name] });
});

test.each(['Ön kapı', 'left wing', 'Tampon'])(
  '"%s" could be two panels, and marks neither',
  (name) => {
    expect(sortParts([name])).toEqual({ panels: [], others: [name] });
  },
);

test('a panel that is named twice is marked once', () => {
  expect(sortParts(['ön tampon', 'Front Bumper']).panels).toEqual(['front_bumper']);
});

test('a part that is spelt in two ways is listed once', () => {
  expect(sortParts(['Sol far', 'SOL FAR', 'Sağ sis', 'SAG  SİS']).others).toEqual([
    'Sol far',
    'Sağ sis',
  ]);
});

test('parts that differ by a number are two parts', () => {
  expect(sortParts(['Park sensörü 1', 'Park sensörü 2']).others).toHaveLength(2);
});
