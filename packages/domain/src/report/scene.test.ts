import { sampleScene } from '@tutanak/test/samples';
import { expect, test } from 'vitest';
import { DAY, instantAfter, MINUTE } from '../time.ts';
import { sceneAfter } from './scene.ts';

const scene = sampleScene();
const ago = (time) => ({ occurredAt: instantAfter(new Date(), -time) });

test.for([
  ['the time goes back half an hour', ago(30 * MINUTE), { coordinates: scene.coordinates }],
  ['the date goes back nine days', ago(9 * DAY), { coordinates: null }],
  [
    'a house number is added',
    { addressText: `${scene.addressText} 12` },
    { coordinates: scene.coordinates, province: 'İstanbul' },
  ],
  [
    'another street is typed',
    { addressText: 'Atatürk Bulvarı, Ankara' },
    { coordinates: null, province: '' },
  ],
  ['another province is typed', { province: 'Ankara' }, { coordinates: null, province: 'Ankara' }],
])('the place when %s', ([, change, expected]) => {
  expect(sceneAfter(scene, change, new Date())).toMatchObject(expected);
});
