import { expect, test } from 'vitest';
import { parseChassis } from './chassis.ts';

test.each(['TMBAG7NE5K0100002', 'tmb ag7ne5 k0100002', ' TMB-AG7NE5.K0100002\n'])(
  '%j is cleaned',
  (typed) => {
    expect(parseChassis(typed)).toMatchObject({ ok: true, value: 'TMBAG7NE5K0100002' });
  },
);

test.each([
  ['TMBAG7NE5K010000', 'length'],
  ['TMBAG7NE5K01000022', 'length'],
  ['TMBAG7NE5K0ı00002', 'letter_i'],
  ['TMBAG7NE5Ko100002', 'letter_o'],
  ['TMBAG7NE5KQ100002', 'letter_q'],
  ['TMBAĞ7NE5K0100002', 'characters'],
])('%s is refused for its %s', (typed, reason) => {
  expect(parseChassis(typed)).toEqual({ ok: false, reason });
});

test.each(['1HGCM82633A004352', '1M8GDM9AXKP042788'])('%s matches its check digit', (typed) => {
  expect(parseChassis(typed)).toMatchObject({ ok: true, doubted: false });
});

test.each(['1HGCM82603A004352', 'LSJW74U9ZNZ100006'])(
  '%s is doubted, since its region requires a check digit',
  (typed) => {
    expect(parseChassis(typed)).toMatchObject({ ok: true, doubted: true });
  },
);

test('a European number needs no check digit', () => {
  expect(parseChassis('WVWZZZ6RZEY100001')).toMatchObject({ ok: true, doubted: false });
});
