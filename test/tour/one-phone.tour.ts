import { IDENTITIES } from '../../dev/identities.ts';
import { test } from '../browser/browser-test.ts';
import { t } from '../browser/look.ts';
import {
  beginAsGuest,
  bothSign,
  BURAKS_CERTIFICATE,
  drawSignature,
  fillInAsGuest,
  lendPhone,
  lendPhoneSignedOut,
  scanCertificate,
  sign,
  typeIdentity,
  typeVehicle,
} from '../browser/one-phone-steps.ts';
import { takeSuggestedPhotos, typeLicence } from '../browser/report-steps.ts';
import { acceptScenario } from '../browser/scenario-steps.ts';

test('one phone, with nobody signed in', async ({ newPhone }) => {
  const phone = await newPhone();
  await lendPhoneSignedOut(phone, (name) => phone.photograph(`one-phone-01-${name}`));
  await phone.photograph('one-phone-02-lent');
  await beginAsGuest(phone);
  await typeIdentity(phone, IDENTITIES.burak);
  await phone.photograph('one-phone-03-identity');
  await phone.tap(t('common.continue'));
  await scanCertificate(phone, BURAKS_CERTIFICATE);
  await phone.photograph('one-phone-04-not-looked-up');
  await phone.tap(t('certificate.typeRest'));
  await typeVehicle(phone);
  await typeLicence(phone, '208833', '03092019');
  await phone.tap(t('documents.add.licence'));
  await phone.photograph('one-phone-05-licence-photo');
  await phone.tap(t('media.shutter'));
  await phone.sees(t('documents.added'));
  await phone.photograph('one-phone-06-details');
  await phone.tap(t('common.continue'));
  await acceptScenario(phone);
  await phone.photograph('one-phone-07-review');
  await phone.tap(t('signature.open'));
  await drawSignature(phone);
  await phone.photograph('one-phone-08-signature');
  await phone.tap(t('signature.sign'));
  await phone.photograph('one-phone-09-summary');
  await phone.tap(t('lent.takeBack'));
  await sign(phone, t('signature.signAndSend'));
  await phone.photograph('one-phone-10-unsent');
  await phone.restart();
  await phone.photograph('one-phone-11-welcome');
  await phone.tap(t('signedOut.open'));
  await phone.photograph('one-phone-12-locked');
});

test('the owner edits after the guest has signed', async ({ newPhone }) => {
  const ayse = await newPhone();
  await ayse.signIn('Ayşe Deneme');
  await lendPhone(ayse);
  await fillInAsGuest(ayse);
  await sign(ayse, t('signature.sign'));
  await ayse.tap(t('lent.takeBack'));
  await ayse.tap(t('signature.voiding.action'));
  await ayse.tap(`${t('common.change')}: ${t('step.circumstances')}`);
  await ayse.type(t('field.statement'), 'Yol ıslaktı.');
  await ayse.tap(t('common.continue'));
  await ayse.tap(t('onePhone.handOver'));
  await ayse.tap(t('lent.changed.open'));
  await ayse.sees(t('changes.since.signing'));
  await ayse.photograph('one-phone-13-changed');
  await bothSign(ayse);
  await ayse.sees(t('toDo.copyReference'));
  await ayse.keepSharedFile(t('pdf.report.share'), 'one-phone.pdf');

  const burak = await newPhone();
  await burak.signIn('Burak Örnek');
  await burak.restart(`/reports/${ayse.reportId()}`);
  await burak.sees(t('dispute.why'));
  await burak.photograph('one-phone-14-guests-account');
});

test('no joint report', async ({ newPhone }) => {
  const ayse = await newPhone();
  await ayse.signIn('Ayşe Deneme');
  await ayse.tap(t('home.newReport'));
  await ayse.tap(t('safety.injuredNo'));
  await ayse.tap(t('alone.owner_absent.name'));
  await ayse.photograph('own-record-1-what-to-do');
  await ayse.tap(t('alone.keepRecord'));
  await ayse.sees(t('details.anotherVehicle'));
  await ayse.tap(t('common.continue'));
  await takeSuggestedPhotos(ayse);
  await ayse.type(t('field.phone'), '5000000001');
  await ayse.photograph('own-record-2-note');
  const id = ayse.reportId();
  await ayse.restart(`/reports/${id}`);
  await ayse.photograph('own-record-3-overview');
  await ayse.restart(`/reports/${id}/certificate`);
  await ayse.photograph('certificate');
  await ayse.restart('/licence');
  await ayse.photograph('profile-10-licence');
  await ayse.tap(t('policies.addVehicle'));
  await ayse.photograph('profile-11-vehicle');
});
