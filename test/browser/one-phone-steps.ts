import { IDENTITIES } from '../../dev/identities.ts';
import type { BrowserPhone } from './browser-phone.ts';
import { t } from './look.ts';
import {
  answerSafetyQuestions,
  startReport,
  takeSuggestedPhotos,
  typeFirstDetails,
  typeLicence,
} from './report-steps.ts';
import { acceptScenario, pickScenario } from './scenario-steps.ts';

export const BURAKS_CERTIFICATE = `AB123456-06ORN202-${IDENTITIES.burak.nationalId}`;

/** Ayşe, signed in for the first time, does her part and hands her phone over. */
export async function lendPhone(phone: BrowserPhone) {
  await startReport(phone);
  await phone.tap(t('media.shutter'));
  await phone.tap(t('common.continue'));
  await phone.tap(t('otherDriver.thisPhone.title'));
  await typeFirstDetails(phone);
  await phone.tap(t('common.continue'));
  await tellAndHandOver(phone);
}

/** The same from Welcome, with nobody signed in. */
export async function lendPhoneSignedOut(
  phone: BrowserPhone,
  onScreen = async (_name: string) => {},
) {
  await phone.tap(t('auth.justCrashed'));
  await answerSafetyQuestions(phone);
  await phone.type(t('field.plate'), '34 dnm 101');
  await onScreen('start');
  await phone.tap(t('start.start'));
  await takeSuggestedPhotos(phone);
  await phone.tap(t('otherDriver.thisPhone.title'));
  await typeIdentity(phone, IDENTITIES.ayse);
  await phone.tap(t('common.continue'));
  await onScreen('details');
  await typeVehicle(phone);
  await typeLicence(phone, '104512', '12052015');
  await phone.tap(t('common.continue'));
  await tellAndHandOver(phone);
}

export async function tellAndHandOver(phone: BrowserPhone) {
  await pickScenario(phone, 'rear_end', 'second');
  await phone.tap(t('onePhone.handOver'));
}

export async function beginAsGuest(phone: BrowserPhone) {
  await phone.tap(t('lent.unsigned.open'));
  await answerSafetyQuestions(phone);
}

export async function typeIdentity(phone: BrowserPhone, { fullName, nationalId }) {
  await phone.type(t('identity.fullName'), fullName);
  await phone.type(t('field.phone'), '5000000002');
  await phone.type(t('identity.national_id'), nationalId);
}

/** All but the plate. */
export async function typeVehicle(phone: BrowserPhone) {
  await phone.type(t('field.make'), 'Renault');
  await phone.type(t('field.model'), 'Clio');
  await phone.type(t('field.policyNo'), '450200201');
  await phone.tap(t('insurer.choose'));
  await phone.tap(/Allianz/, 'radio');
}

export async function scanCertificate(phone: BrowserPhone, code: string) {
  await phone.tap(t('certificate.scan'));
  await phone.scan(code, t('certificate.heading'));
}

/** Burak, with signal, from being handed the phone up to Review. */
export async function fillInAsGuest(phone: BrowserPhone) {
  await beginAsGuest(phone);
  await typeIdentity(phone, IDENTITIES.burak);
  await phone.tap(t('common.continue'));
  await scanCertificate(phone, BURAKS_CERTIFICATE);
  await phone.sees(/Renault/);
  await typeLicence(phone, '208833', '03092019');
  await phone.tap(t('common.continue'));
  await acceptScenario(phone);
}

export async function sign(phone: BrowserPhone, button: string) {
  await phone.tap(t('signature.open'));
  await drawSignature(phone);
  await phone.tap(button);
}

export async function bothSign(phone: BrowserPhone) {
  await sign(phone, t('signature.sign'));
  await phone.tap(t('lent.takeBack'));
  await sign(phone, t('signature.signAndSend'));
}

export async function drawSignature({ page }: BrowserPhone) {
  const { x, y } = await page.getByLabel(t('signature.pad')).boundingBox();
  await page.mouse.move(x + 60, y + 60);
  await page.mouse.down();
  for (let step = 0; step < 30; step++) {
    await page.mouse.move(
      x + 40 + step * 5 + 20 * Math.cos(step / 2),
      y + 60 + 35 * Math.sin(step / 2),
    );
  }
  await page.mouse.up();
}
