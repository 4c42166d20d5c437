import { BLANK_SECTION, HOUR, instantAfter } from '@tutanak/domain';
import { sampleParty, sampleReport, sampleScene } from '@tutanak/test/samples';
import { expect, test } from 'vitest';
import { newDocument } from '../../reports/document.ts';
import { whatNext } from './what-next.ts';

const now = new Date();
const confirmedAt = now.toISOString();
const [a, b] = [sampleParty('A'), sampleParty('B')];
const blank = (party) => ({ ...party, section: BLANK_SECTION });
const confirmed = (party) => ({ ...party, confirmedAt });
const file = (kind, status) => ({ media: [{ id: 'file', role: 'A', kind, status }] });
const submitted = (hoursAgo) => ({
  outcome: { kind: 'submitting', submittedAt: instantAfter(now, -hoursAgo * HOUR) },
});

test.for([
  ['yourPart', { parties: [blank(a)] }],
  ['join', { parties: [a] }],
  ['ownRecord', { parties: [a], scene: { ...sampleScene(), aloneBecause: 'owner_absent' } }],
  ['otherPart', { parties: [a, blank(b)] }],
  ['uploads', file('photo', 'pending')],
  ['failedUpload', file('video', 'failed')],
  ['yourConfirmation', file('video', 'pending')],
  ['otherConfirmation', { parties: [confirmed(a), b] }],
  ['submit', { parties: [confirmed(a), confirmed(b)] }],
  ['delivery', submitted(0.9)],
  ['overdue', submitted(1.1)],
])('driver A is told what is next: %s', ([next, change]) => {
  const report = sampleReport(change);

  expect(whatNext(newDocument(report.id, { kind: 'held', report }, 'writer'), now)).toBe(next);
});
