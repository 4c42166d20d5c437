import { sampleParty, sampleReport } from '@tutanak/test/samples';
import { expect, test } from 'vitest';
import { BLANK_SECTION } from './party.ts';
import { deriveState, timelineUpTo } from './state.ts';

const A = sampleParty('A');
const B = sampleParty('B');
const decided = (status) => ({ outcome: { kind: 'decided', verdict: { status } } });

test.for([
  ['A lacks a detail', { parties: [sampleParty('A', { section: { plate: '' } })] }, 'draft'],
  ['A has every detail', { parties: [A] }, 'awaiting_party_b'],
  [
    'B joins a draft',
    { parties: [sampleParty('A', { section: BLANK_SECTION }), B] },
    'awaiting_party_b',
  ],
  [
    'B has no circumstances',
    { parties: [A, sampleParty('B', { section: BLANK_SECTION })] },
    'awaiting_party_b',
  ],
  ['both have circumstances', {}, 'awaiting_confirm'],
  [
    'both have confirmed',
    { parties: [A, B].map((party) => ({ ...party, confirmedAt: 'now' })) },
    'awaiting_confirm',
  ],
  ['it waits for delivery', { outcome: { kind: 'submitting' } }, 'submitting'],
  ['the insurer has it', { outcome: { kind: 'submitted' } }, 'submitted'],
  ['the insurer accepts', decided('accepted'), 'accepted'],
  ['the insurer rejects', decided('rejected'), 'rejected'],
  ['it is withdrawn', { outcome: { kind: 'withdrawn' } }, 'withdrawn'],
])('the state when %s', ([, change, state]) => {
  expect(deriveState(sampleReport(change))).toBe(state);
});

test('a report that falls back drops the states that it has left', () => {
  const timeline = [
    { state: 'draft', at: 'first' },
    { state: 'awaiting_party_b', at: 'second' },
  ];

  expect(timelineUpTo(timeline, 'draft', 'third')).toEqual([{ state: 'draft', at: 'first' }]);
});
