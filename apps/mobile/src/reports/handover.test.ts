import { fingerprintOf, partyOf } from '@tutanak/domain';
import { SECTION_A, SECTION_B } from '@tutanak/test/samples';
import { test } from '@tutanak/test/server-test';
import { sampleSignature } from '@tutanak/test/signing';
import { completedReport, draftReport } from '@tutanak/test/stages';
import { expect } from 'vitest';
import { newDocument, shownReport } from './document.ts';
import { fieldText, withPartyEdit, withTyping } from './edits.ts';
import { entriesOf } from './entries.ts';
import { withGuest, withHandover, withHolder, withSignature } from './handover.ts';
import { withOwnMedia } from './own-media.ts';
import { changesSinceAgreeing } from './since-agreeing.ts';

const sign = (document) => withSignature(document, sampleSignature(3), new Date());

async function lent(world) {
  const { driverA, report } = await draftReport(world);
  const document = newDocument(await driverA.saveParty(report, SECTION_A), 'writer');
  const inHand = withHolder(withHandover(document), 'B');
  return withGuest(inHand, { fullName: 'Burak Örnek', maskedId: '22*******20' });
}

async function signedByGuest(world) {
  return withHolder(sign(withPartyEdit(await lent(world), SECTION_B)), 'A');
}

test('what the guest enters goes into B’s section alone', async ({ world }) => {
  const document = withPartyEdit(await lent(world), SECTION_B);

  const sections = shownReport(document).parties.map(({ section }) => section);
  expect(sections).toEqual([SECTION_A, SECTION_B]);
});

test('half-typed text stays with the driver who typed it', async ({ world }) => {
  const withOwner = withHolder(withTyping(await lent(world), 'plate', '06 OR'), 'A');

  expect(fieldText(withOwner, 'plate')).toBe('34 DNM 101');
  expect(fieldText(withHolder(withOwner, 'B'), 'plate')).toBe('06 OR');
});

test('the second signature freezes what both have read', async ({ world }) => {
  const document = await signedByGuest(world);

  const { signing } = shownReport(sign(document));

  expect(signing.fingerprint).toBe(fingerprintOf(shownReport(document)));
});

test('an edit after B’s signature voids it', async ({ world }) => {
  const edited = withPartyEdit(await signedByGuest(world), { statement: 'Sonradan ekledim.' });

  expect(shownReport(sign(edited)).signing).toBeNull();
});

test('a guest who has to sign again is shown what changed', async ({ world }) => {
  const edited = withPartyEdit(await signedByGuest(world), { statement: 'Sonradan ekledim.' });

  expect(changesSinceAgreeing(withHolder(edited, 'B'))).toEqual([
    { part: 'section', role: 'A', entry: 'statement' },
  ]);
});

test('a guest is not shown what the owner once confirmed with someone else', async ({ world }) => {
  const { report: confirmed } = await completedReport(world);

  expect(changesSinceAgreeing({ ...(await lent(world)), confirmed })).toEqual([]);
});

test('a photo that the owner left out is hidden from the guest alone', async ({ world }) => {
  const dropped = { id: 'photo', declaration: { kind: 'photo' }, transfer: { kind: 'ended' } };
  const document = withOwnMedia(await lent(world), dropped);

  expect(entriesOf(document)).toEqual([]);
  expect(entriesOf(withHolder(document, 'A'))).toMatchObject([{ status: 'left_out' }]);
});

test('an edit after both signatures leaves the signed version as it was', async ({ world }) => {
  const edited = withPartyEdit(sign(await signedByGuest(world)), { statement: 'Sonradan.' });

  expect(partyOf(edited.unsentSigning.version.content, 'A').section).toEqual(SECTION_A);
});

test('what a visitor signs cannot be claimed', async ({ world }) => {
  const document = withGuest(await signedByGuest(world), { idKind: 'passport' });

  expect(shownReport(sign(document)).signing.claimable).toBe(false);
});
