import { expect } from '@playwright/test';
import { IDENTITIES } from '../../dev/identities.ts';
import { test } from '../browser/browser-test.ts';
import { t } from '../browser/look.ts';
import {
  beginAsGuest,
  bothSign,
  BURAKS_CERTIFICATE,
  lendPhone,
  lendPhoneSignedOut,
  scanCertificate,
  typeIdentity,
  typeVehicle,
} from '../browser/one-phone-steps.ts';
import { typeLicence } from '../browser/report-steps.ts';
import { acceptScenario } from '../browser/scenario-steps.ts';

const { ayse, burak } = IDENTITIES;

test('a fresh install, signed out and offline, ends in an accepted report', async ({
  newPhone,
  world,
}) => {
  const phone = await newPhone();
  await phone.goOffline();
  await lendPhoneSignedOut(phone);
  await beginAsGuest(phone);
  await typeIdentity(phone, burak);
  await phone.tap(t('common.continue'));
  await scanCertificate(phone, BURAKS_CERTIFICATE);
  await phone.tap(t('documents.add.certificate'));
  await phone.tap(t('media.shutter'));
  await phone.type(t('field.make'), 'Renault');
  await phone.type(t('field.model'), 'Clio');
  await typeLicence(phone, '208833', '3.9.2019');
  await phone.tap(t('common.continue'));
  await acceptScenario(phone);
  await bothSign(phone);
  await phone.sees(t('next.signIn.text'));
  const id = phone.reportId();

  await phone.restart();
  await phone.goOnline();
  await phone.tap(t('signedOut.open'));
  await phone.type(t('identity.national_id'), ayse.nationalId);
  await phone.tap(t('common.open'));
  await phone.signIn(ayse.fullName, t('signedOut.toSend'));
  await phone.sees(t('toDo.copyReference'));
  await world.sendVerdict({ id }, { status: 'accepted' });

  await phone.sees(t('next.accepted.title'));
  const [{ parties, media }] = world.services.insurer.submissions.values();
  expect(parties).toMatchObject([
    { nationalId: ayse.nationalId, verified: true },
    { nationalId: burak.nationalId, verified: false },
  ]);
  expect(media.map(({ kind }) => kind).sort()).toEqual([
    'certificate',
    'photo',
    'photo',
    'photo',
    'photo',
  ]);
  await expect
    .poll(() => phone.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(new RegExp(`${ayse.nationalId}|${burak.nationalId}`));
});

test('a visitor’s report goes to the insurers with their passport number', async ({
  newPhone,
  world,
}) => {
  const phone = await newPhone();
  await phone.signIn(ayse.fullName);
  await lendPhone(phone);

  await beginAsGuest(phone);
  await phone.type(t('identity.fullName'), 'Erika Muster');
  await phone.type(t('field.phone'), '+49 30 0000000');
  await phone.tap(t('identity.visitor'), 'checkbox');
  await phone.type(t('identity.passport'), 'c01x00t47');
  await phone.tap(t('common.continue'));
  await phone.tap(t('details.foreignPlate'), 'checkbox');
  await phone.type(t('field.plate'), 'M-AB 1234');
  await phone.type(t('field.plateCountry'), 'Almanya');
  await phone.type(t('field.greenCardNo'), 'D/123/456');
  await typeVehicle(phone);
  await typeLicence(phone, 'B072RRE2I55', '03092019');
  await phone.tap(t('common.continue'));
  await acceptScenario(phone);
  await bothSign(phone);

  await phone.sees(t('toDo.copyReference'));
  const [{ parties }] = world.services.insurer.submissions.values();
  expect(parties[1]).toMatchObject({ passportNo: 'C01X00T47', verified: false });
});
