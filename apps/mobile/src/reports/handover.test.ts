import { fingerprintOf, partyOf } from '@tutanak/domain';
import {
  sampleParty,
  sampleReport,
  sampleSignature,
  SECTION_A,
  SECTION_B,
} from '@tutanak/test/samples';
import { test } from '@tutanak/test/server-test';
import { expect } from 'vitest';
import { newDocument } from './document.ts';
import { fieldText, withPartyEdit, withTyping } from './edits.ts';
import { entriesOf } from './entries.ts';
import { withGuest, withHandover, withHolder, withSignature } from './handover.ts';
import { withOwnMedia } from './own-media.ts';
import { shownReport } from './shown-report.ts';
import { changesSinceAgreeing } from './since-agreeing.ts';

const sign = (document) => withSignature(document, sampleSignature(3), new Date());

function lent() {
  const report = sampleReport({ parties: [sampleParty('A')] });
  const document = newDocument(report.id, { kind: 'held', report }, 'writer');
  const inHand = withHolder(withHandover(document), 'B');
  return withGuest(inHand, { fullName: 'Burak Örnek', maskedId: '22*******20' });
}

function signedByGuest() {
  return withHolder(sign(withPartyEdit(lent(), SECTION_B)), 'A');
}

test('what the guest enters goes into B’s section alone', () => {
  const document = withPartyEdit(lent(), SECTION_B);

  const sections = shownReport(document).parties.map(({ section }) => section);
  expect(sections).toEqual([SECTION_A, SECTION_B]);
});

test('half-typed text stays with the driver who typed it', () => {
  const withOwner = withHolder(withTyping(lent(), 'plate', '06 OR'), 'A');

  expect(fieldText(withOwner, 'plate')).toBe('34 DNM 101');
  expect(fieldText(withHolder(withOwner, 'B'), 'plate')).toBe('06 OR');
});

test('the second signature freezes what both have read', () => {
  const document = signedByGuest();

  const { signing } = shownReport(sign(document));

  expect(signing.fingerprint).toBe(fingerprintOf(shownReport(document)));
});

test('an edit after B’s signature voids it', () => {
  const edited = withPartyEdit(signedByGuest(), { statement: 'Sonradan ekledim.' });

  expect(shownReport(sign(edited)).signing).toBeNull();
});

test('a guest who has to sign again is shown what changed', () => {
  const edited = withPartyEdit(signedByGuest(), { statement: 'Sonradan ekledim.' });

  expect(changesSinceAgreeing(withHolder(edited, 'B'))).toEqual([
    { part: 'section', role: 'A', entry: 'statement' },
  ]);
});

test('a guest is not shown what the owner once confirmed with someone else', () => {
  const confirmed = sampleReport();

  expect(changesSinceAgreeing({ ...lent(), confirmed })).toEqual([]);
});

test('a photo that the owner left out is hidden from the guest alone', () => {
  const dropped = { id: 'photo', declaration: { kind: 'photo' }, transfer: { kind: 'ended' } };
  const document = withOwnMedia(lent(), dropped);

  expect(entriesOf(document)).toEqual([]);
  expect(entriesOf(withHolder(document, 'A'))).toMatchObject([{ status: 'left_out' }]);
});

test('an edit after both signatures leaves the signed version as it was', () => {
  const edited = withPartyEdit(sign(signedByGuest()), { statement: 'Sonradan.' });

  expect(partyOf(edited.unsentSigning.version.content, 'A').section).toEqual(SECTION_A);
});

test('what a visitor signs cannot be claimed', () => {
  const document = withGuest(signedByGuest(), { idKind: 'passport' });

  expect(shownReport(sign(document)).signing.claimable).toBe(false);
});
