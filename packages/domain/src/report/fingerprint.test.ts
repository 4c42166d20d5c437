import { expect, test } from 'vitest';
import { fingerprintOf } from './fingerprint.ts';
import { BLANK_SECTION } from './party.ts';
import { CONTENT_FORMATS } from './report.ts';
import { blankScene } from './scene.ts';

const CONTENT = {
  id: '7d0c1a52-6f0e-4c57-9d55-0b5e6a3f1c11',
  scene: {
    ...blankScene('2027-01-07T08:15:00.000Z'),
    coordinates: { lat: 40.97712, lng: 29.05231 },
    addressText: 'Bağdat Caddesi',
    layout: 'straight',
  },
  parties: [
    {
      role: 'A',
      fullName: 'Ayşe Deneme',
      maskedId: '11*******10',
      section: {
        ...BLANK_SECTION,
        plate: '34DNM101',
        witnesses: [{ name: 'Tanık Kişi', phone: '', address: '' }],
        scenario: { id: 'rear_end', car: 'second', mirrored: false },
        circumstances: ['waiting_in_traffic'],
        car: { layout: 'straight', x: 174, y: 120, heading: 0 },
      },
    },
  ],
  media: ['b', 'a'].map((id) => ({
    id,
    role: 'A',
    kind: 'photo',
    sha256: id.repeat(64),
    takenAt: null,
    coordinates: null,
  })),
};

// If one of these changes, every printed fingerprint of its format has stopped matching.
const PINNED = {
  1: '135b312f86ddf94703352d7139b03756a9cad2898b42b070d163b26ae680222c',
  2: 'd6d9a25fdbf79ed8cd4d77cc970da28886b13e9702a1a74edf398f869e3a2df0',
};

test.for(CONTENT_FORMATS)('the fingerprint of format %i never changes', (format) => {
  expect(fingerprintOf({ ...CONTENT, format })).toBe(PINNED[format]);
});

test('a field that came later is no part of an older format', () => {
  const parties = CONTENT.parties.map((party) => ({
    ...party,
    section: { ...party.section, colour: 'red' },
  }));

  expect(fingerprintOf({ ...CONTENT, parties, format: 1 })).toBe(PINNED[1]);
});
