import { IDENTITIES } from '../../dev/identities.ts';
import type { BrowserPhone } from './browser-phone.ts';
import { t } from './look.ts';
import { answerSafetyQuestions, startReport, typeLicence } from './report-steps.ts';
import { acceptScenario, pickScenario } from './scenario-steps.ts';

type OnScreen = (name: string) => Promise<void> | void;

/** Ayşe and Burak go from Home to the receipt on her phone. `onScreen` hears of each new screen. */
export async function signOnOnePhone(phone: BrowserPhone, onScreen: OnScreen = () => {}) {
  await letGuestSign(phone, onScreen);
  await phone.tap(t('lent.takeBack'));
  await phone.tap(t('signature.open'));
  await drawSignature(phone);
  await phone.tap(t('signature.sign'));
  await phone.sees(t('receipt.title'));
  await onScreen('8-receipt');
}

export async function letGuestSign(phone: BrowserPhone, onScreen: OnScreen = () => {}) {
  await startReport(phone);
  await phone.tap(t('media.shutter'));
  await phone.tap(t('common.continue'));
  await phone.tap(t('onePhone.entry'));
  await phone.sees(t('onePhone.title'));
  await onScreen('1-plan');
  await phone.tap(t('common.continue'));
  await typeLicence(phone, '104512', '12052015');
  await phone.tap(t('common.continue'));
  await pickScenario(phone, 'rear_end', 'second');
  await onScreen('2-hand-over');
  await phone.tap(t('onePhone.handOver'));

  await onScreen('3-lent');
  await phone.tap(t('lent.unsigned.open'));
  await answerSafetyQuestions(phone);
  await phone.type(t('identity.fullName'), 'Burak Örnek');
  await phone.type(t('field.phone'), '0500 000 00 02');
  await phone.type(t('identity.national_id'), IDENTITIES.burak.nationalId);
  await onScreen('4-identity');
  await phone.tap(t('common.continue'));
  await typeDetails(phone);
  await acceptScenario(phone);
  await onScreen('5-review');
  await phone.tap(t('signature.open'));
  await drawSignature(phone);
  await onScreen('6-signature');
  await phone.tap(t('signature.sign'));
  await onScreen('7-signed');
}

async function typeDetails(phone: BrowserPhone) {
  await typeLicence(phone, '208833', '3.9.2019');
  await phone.type(t('field.plate'), '06 orn 202');
  await phone.type(t('field.make'), 'Renault');
  await phone.type(t('field.model'), 'Clio');
  await phone.tap(t('insurer.choose'));
  await phone.tap(/Allianz/, 'radio');
  await phone.type(t('field.policyNo'), '450200201');
  await phone.tap(t('common.continue'));
}

async function drawSignature({ page }: BrowserPhone) {
  const { x, y } = await page.getByLabel(t('signature.pad')).boundingBox();
  await page.mouse.move(x + 60, y + 70);
  await page.mouse.down();
  for (let step = 0; step < 36; step++) {
    await page.mouse.move(
      x + 40 + step * 5 + 20 * Math.cos(step / 2),
      y + 70 + 35 * Math.sin(step / 2),
    );
  }
  await page.mouse.up();
}
