import { sampleParty, sampleReport } from '@tutanak/test/samples';
import { expect, test } from 'vitest';
import { BLANK_SECTION, ROLES } from './party.ts';
import { refusalOf, removalRefusal } from './permissions.ts';

const REPORTS = {
  'a draft': { parties: [sampleParty('A', { section: BLANK_SECTION })] },
  'a complete report': {},
  'a report, as B': { myRole: 'B' },
  'a confirmed report': { parties: ROLES.map((role) => sampleParty(role, { confirmedAt: 'now' })) },
  'a signed report': { signing: { content: { media: [{ id: 'signed' }] } } },
  'a signed report, as its guest': {
    myRole: 'B',
    signing: {},
    parties: [sampleParty('A'), sampleParty('B', { verified: false })],
  },
  'a signed report, as its owner': {
    signing: {},
    parties: [sampleParty('A'), sampleParty('B', { verified: false })],
  },
  'a submitted report': { outcome: { kind: 'submitted' } },
  'a rejected report': { outcome: { kind: 'decided', verdict: { status: 'rejected' } } },
};

test.for([
  ['editScene', 'a draft', null],
  ['editScene', 'a report, as B', 'not_allowed'],
  ['delete', 'a draft', null],
  ['delete', 'a complete report', 'not_a_draft'],
  ['withdraw', 'a complete report', null],
  ['withdraw', 'a report, as B', 'not_allowed'],
  ['editOwnPart', 'a report, as B', null],
  ['editOwnPart', 'a signed report, as its guest', 'not_allowed'],
  ['submit', 'a signed report, as its guest', 'not_allowed'],
  ['submit', 'a signed report, as its owner', null],
  ['dispute', 'a signed report, as its guest', null],
  ['dispute', 'a signed report, as its owner', 'not_allowed'],
  ['withdraw', 'a submitted report', 'report_closed'],
  ['separate', 'a complete report', null],
  ['separate', 'a report, as B', null],
  ['separate', 'a draft', 'not_allowed'],
  ['separate', 'a signed report', 'report_signed'],
  ['separate', 'a submitted report', 'report_closed'],
  ['invite', 'a draft', null],
  ['invite', 'a complete report', 'report_full'],
  ['confirm', 'a draft', 'report_incomplete'],
  ['confirm', 'a complete report', null],
  ['submit', 'a complete report', 'report_incomplete'],
  ['submit', 'a confirmed report', null],
  ['correct', 'a submitted report', 'not_allowed'],
  ['correct', 'a rejected report', null],
])('%s on %s: %s', ([action, report, refusal]) => {
  expect(refusalOf(sampleReport(REPORTS[report]), action)).toBe(refusal);
});

test.for([
  ['a complete report', { role: 'A', status: 'uploaded' }, null],
  ['a complete report', { role: 'B', status: 'pending' }, null],
  ['a complete report', { role: 'B', status: 'uploaded' }, 'not_allowed'],
  ['a signed report', { id: 'signed', role: 'A', status: 'uploaded' }, 'report_signed'],
  ['a submitted report', { role: 'A', status: 'uploaded' }, 'report_closed'],
])('A removes from %s the item %j: %s', ([report, item, refusal]) => {
  expect(removalRefusal(sampleReport(REPORTS[report]), item)).toBe(refusal);
});
