import { fingerprintOf } from '@tutanak/domain';
import {
  sampleParty,
  sampleReport,
  sampleSignature,
  SECTION_A,
  SECTION_B,
} from '@tutanak/test/samples';
import { expect, test } from 'vitest';
import { newDocument } from './document.ts';
import { fieldText, withPartyEdit, withTyping } from './edits.ts';
import { entriesOf, mayRemove } from './entries.ts';
import { afterChoosingOnePhone, afterPassingTo, afterSigning, withGuest } from './one-phone.ts';
import { withOwnMedia } from './own-media.ts';
import { shownReport } from './shown-report.ts';
import { changesSinceAgreeing } from './since-agreeing.ts';

const signed = (document) => afterSigning(document, sampleSignature(3), new Date());
const withOwner = (document) => afterPassingTo(document, 'with_owner');
const lentAgain = (document) => afterPassingTo(document, 'with_guest');

function lent() {
  const report = sampleReport({ parties: [sampleParty('A')] });
  const inHand = lentAgain(
    afterChoosingOnePhone(newDocument(report.id, { kind: 'held', report }, 'writer')),
  );
  return withGuest(inHand, { fullName: 'Burak Örnek', maskedId: '22*******20' });
}

function signedByGuest(document = lent()) {
  return withOwner(signed(withPartyEdit(document, SECTION_B)));
}

function withFile(document, kind, change = {}) {
  const declaration = { kind, sha256: 'a'.repeat(64), takenAt: null, coordinates: null };
  return withOwnMedia(document, {
    id: kind,
    declaration,
    transfer: { kind: 'undeclared' },
    ...change,
  });
}

test('what the guest enters goes into B’s section alone', () => {
  const { parties } = shownReport(withPartyEdit(lent(), SECTION_B));

  expect(parties.map(({ section }) => section)).toEqual([SECTION_A, SECTION_B]);
});

test('half-typed text stays with the driver who typed it', () => {
  const document = withOwner(withTyping(lent(), 'plate', '06 OR'));

  expect(fieldText(document, 'plate')).toBe('34 DNM 101');
  expect(fieldText(lentAgain(document), 'plate')).toBe('06 OR');
});

test('the second signature freezes what both have read, and submits it', () => {
  const document = signedByGuest();

  expect(shownReport(signed(document))).toMatchObject({
    state: 'submitting',
    signing: { fingerprint: fingerprintOf(shownReport(document)) },
  });
});

test('an edit after B’s signature voids it', () => {
  const edited = withPartyEdit(signedByGuest(), { statement: 'Sonradan ekledim.' });

  expect(shownReport(signed(edited)).signing).toBeNull();
});

test('a guest who has to sign again is shown what changed', () => {
  const edited = withPartyEdit(signedByGuest(), { statement: 'Sonradan ekledim.' });

  expect(changesSinceAgreeing(lentAgain(edited))).toEqual([
    { part: 'section', role: 'A', entry: 'statement' },
  ]);
});

test('a guest is not shown what the owner once confirmed with someone else', () => {
  expect(changesSinceAgreeing({ ...lent(), confirmed: sampleReport() })).toEqual([]);
});

test('a photo that the owner left out is hidden from the guest alone', () => {
  const document = withFile(lent(), 'photo', { transfer: { kind: 'left_out' } });

  expect(entriesOf(document)).toEqual([]);
  expect(entriesOf(withOwner(document))).toMatchObject([{ status: 'left_out' }]);
});

test('neither driver sees the other’s papers', () => {
  const document = withFile(withFile(lent(), 'licence', { ofGuest: true }), 'certificate');

  expect(entriesOf(document)).toMatchObject([{ item: { kind: 'licence', role: 'B' } }]);
  expect(entriesOf(withOwner(document))).toMatchObject([
    { item: { kind: 'certificate', role: 'A' } },
  ]);
});

test('a photo that the guest has signed for cannot be deleted', () => {
  const document = signedByGuest(withFile(lent(), 'photo'));

  expect(mayRemove(document, entriesOf(document)[0])).toBe(false);
});

test('nothing is edited after both signatures', () => {
  const document = signed(signedByGuest());

  expect(withPartyEdit(document, { statement: 'Sonradan.' })).toEqual(document);
});
