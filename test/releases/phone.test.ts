import { sampleSignature, SECTION_A, SECTION_B } from '@tutanak/test/samples';
import { expect } from 'vitest';
import { typeField } from '../../apps/mobile/src/reports/commands/details.ts';
import {
  handOver,
  signReport,
  takeBack,
} from '../../apps/mobile/src/reports/commands/one-phone.ts';
import { heldReport, newDocument } from '../../apps/mobile/src/reports/document.ts';
import { fieldText, withPartyEdit } from '../../apps/mobile/src/reports/edits.ts';
import { Simulation } from '../sync/simulation.ts';
import { REPORTS, test, updatedPhone } from './release-test.ts';

/** Each adds the phone number that an edited report needs. Burak confirms over HTTP, and the phone's driver confirms and submits. */
async function finishWithBurak(world, phone) {
  typeField(phone.session, phone.reportId, 'phone', '0500 000 00 01');
  await phone.catchUp();
  const burak = await world.signIn('burak');
  await burak.confirm(await burak.saveParty(phone.shown, { phone: '+905000000002' }));
  await phone.catchUp();
  phone.confirm();
  await phone.catchUp();
  phone.submit();
  await phone.catchUp();
  await world.runDueWork();
  return world.services.insurer.submissions.get(phone.reportId);
}

test('every report is listed before any sync', async ({ world }) => {
  const { session } = await updatedPhone(world, 'ayse');
  const { handedOver, ...hers } = REPORTS;

  expect(
    session.reports.list
      .getState()
      .map(({ id }) => id)
      .sort(),
  ).toEqual(Object.values(hers).sort());
});

test.for(['accepted', 'signed'])(
  'the stored report "%s" is what today’s server answers',
  async (name, { world }) => {
    const phone = await updatedPhone(world, 'ayse', REPORTS[name]);

    expect(heldReport(phone.document)).toEqual(await phone.readFromServer());
  },
);

test.for(['onlyOnPhone', 'awaitingConfirm', 'signingUnsent'])(
  'the document of "%s" has today’s keys',
  async (name, { world }) => {
    const { document } = await updatedPhone(world, 'ayse', REPORTS[name]);

    expect(Object.keys(document).sort()).toEqual(
      Object.keys(newDocument(document.id, document.server)).sort(),
    );
  },
);

test('the policies show before any sync', async ({ world }) => {
  const { session, driver } = await updatedPhone(world, 'ayse');

  expect(session.queryClient.getQueryData(['policies'])).toEqual(
    await driver.call('GET', '/v1/policies'),
  );
});

test('a saved damage query shows before any sync', async ({ world }) => {
  const { session, driver } = await updatedPhone(world, 'ayse');

  expect(session.damageHistory.state.getState().queries).toEqual(await driver.queryHistory());
});

test('a licence that was saved offline reaches the server', async ({ world }) => {
  const phone = await updatedPhone(world, 'ayse');

  await phone.catchUp();

  expect((await phone.driver.call('GET', '/v1/me/details')).driver.licenceNo).toBe('104512');
});

test('unsent edits and a photo reach the insurer', async ({ world }) => {
  const phone = await updatedPhone(world, 'ayse', REPORTS.awaitingConfirm);

  expect(await finishWithBurak(world, phone)).toMatchObject({
    scene: { addressText: 'Moda Caddesi, Kadıköy' },
    parties: [{ section: { statement: 'Yağmur yağıyordu.' } }, {}],
    media: [{ kind: 'photo' }],
  });
});

test('half-typed text is still in its field', async ({ world }) => {
  const { document } = await updatedPhone(world, 'ayse', REPORTS.onlyOnPhone);

  expect(fieldText(document, 'licenceDate')).toBe('12.05.');
});

test('a draft that was only on the phone is joined with the code that it showed', async ({
  world,
}) => {
  const phone = await updatedPhone(world, 'ayse', REPORTS.onlyOnPhone);
  const { code } = phone.shown.invite;
  await phone.catchUp();

  expect(await (await world.signIn('burak')).typeCode(code)).toMatchObject({
    id: REPORTS.onlyOnPhone,
    media: [{ status: 'uploaded' }],
  });
});

test.for([
  ['submitWaiting', 'submitting'],
  ['withdrawalWaiting', 'withdrawn'],
  ['deletionWaiting', undefined],
])('what waited in "%s" is done', async ([name, state], { world }) => {
  const phone = await updatedPhone(world, 'ayse');

  await phone.catchUp();

  expect((await phone.driver.list()).find(({ id }) => id === REPORTS[name])?.state).toBe(state);
});

test('a join that waited is made', async ({ world }) => {
  const phone = await updatedPhone(world, 'cem', REPORTS.awaitingPartyB);

  await phone.catchUp();

  expect((await phone.readFromServer()).myRole).toBe('B');
});

test('an unsent signing arrives with the fingerprint that the drivers saw', async ({ world }) => {
  const phone = await updatedPhone(world, 'ayse', REPORTS.signingUnsent);
  const { fingerprint } = phone.shown.signing;

  await phone.catchUp();

  expect(await phone.readFromServer()).toMatchObject({
    signing: { fingerprint },
    media: [{ status: 'uploaded' }],
  });
});

test('on a phone that was handed over, each driver keeps their half-typed text', async ({
  world,
}) => {
  const phone = await updatedPhone(world, 'deniz', REPORTS.handedOver);
  expect(fieldText(phone.document, 'plate')).toBe('06 OR');

  takeBack(phone.session, phone.reportId);

  expect(fieldText(phone.document, 'email')).toBe('deniz@');
});

test('on a phone that was handed over, both can go on to sign', async ({ world }) => {
  const phone = await updatedPhone(world, 'deniz', REPORTS.handedOver);

  phone.edit((document) => withPartyEdit(document, SECTION_B));
  takeBack(phone.session, phone.reportId);
  phone.edit((document) => withPartyEdit(document, SECTION_A));
  handOver(phone.session, phone.reportId, 'tr');
  signReport(phone.session, phone.reportId, sampleSignature(6));
  takeBack(phone.session, phone.reportId);
  signReport(phone.session, phone.reportId, sampleSignature(4));
  await phone.catchUp();

  expect((await phone.readFromServer()).parties[1]).toMatchObject({
    fullName: 'Burak Örnek',
    section: { plate: '06ORN202' },
  });
});

test('a signing that was unsent survives a restore', async ({ world }) => {
  const backup = await world.backUp();
  const phone = await updatedPhone(world, 'ayse', REPORTS.signingUnsent);
  const { fingerprint } = phone.shown.signing;
  await phone.catchUp();

  await world.restore(backup);
  await phone.signIn(world, 'ayse');
  await new Simulation([phone]).catchUp();

  expect((await phone.readFromServer()).signing.fingerprint).toBe(fingerprint);
});
