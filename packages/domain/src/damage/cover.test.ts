import { expect, test } from 'vitest';
import { coverGaps } from './cover.ts';

function policy(branch, from, to) {
  return { insurerCode: '007', branch, from, to };
}

function gapsOn1June2024(insuranceHistory, events = []) {
  const result = { events, replacedParts: [], insuranceHistory };
  return coverGaps({ result, queriedAt: '2024-06-01T09:00:00.000Z' });
}

test.each(['2024-01-10', '2024-01-11'])(
  'a renewal on %s leaves no gap after 10 January',
  (from) => {
    const history = [
      policy('comprehensive', '2023-01-10', '2024-01-10'),
      policy('comprehensive', from, '2025-01-10'),
    ];

    expect(gapsOn1June2024(history)).toEqual([]);
  },
);

test('the days between two policies are a gap, in whatever order they arrive', () => {
  const history = [
    policy('comprehensive', '2024-03-01', '2025-03-01'),
    policy('comprehensive', '2023-01-10', '2024-01-10'),
  ];

  expect(gapsOn1June2024(history)).toEqual([{ from: '2024-01-11', to: '2024-02-29' }]);
});

test('a policy that lies within another leaves no gap', () => {
  const history = [
    policy('comprehensive', '2023-01-10', '2025-01-10'),
    policy('comprehensive', '2023-03-01', '2023-04-01'),
  ];

  expect(gapsOn1June2024(history)).toEqual([]);
});

test('traffic insurance alone is a gap up to the day of the query', () => {
  const history = [policy('traffic', '2023-09-01', '2024-09-01')];

  expect(gapsOn1June2024(history)).toEqual([{ from: '2023-09-01', to: '2024-06-01' }]);
});

test('a policy that has not begun covers nothing yet', () => {
  const history = [
    policy('comprehensive', '2023-01-10', '2024-01-10'),
    policy('comprehensive', '2024-07-01', '2025-07-01'),
  ];

  expect(gapsOn1June2024(history)).toEqual([{ from: '2024-01-11', to: '2024-06-01' }]);
});

test('an event before the first policy shows that the car was on the road uncovered', () => {
  const history = [policy('comprehensive', '2024-01-10', '2025-01-10')];

  expect(gapsOn1June2024(history, [{ date: '2022-05-05' }])).toEqual([
    { from: '2022-05-05', to: '2024-01-09' },
  ]);
});

test('a traffic policy that starts today, with nothing else, is a gap of that one day', () => {
  const history = [policy('traffic', '2024-06-01', '2025-06-01')];

  expect(gapsOn1June2024(history)).toEqual([{ from: '2024-06-01', to: '2024-06-01' }]);
});
