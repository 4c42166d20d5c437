import { joinLink } from '@tutanak/domain';
import type { BrowserPhone } from './browser-phone.ts';
import { t } from './look.ts';

export async function answerSafetyQuestions(phone: BrowserPhone) {
  await phone.tap(t('safety.injuredNo'));
  await phone.tap(t('safety.noneApply'));
}

export async function startReport(phone: BrowserPhone) {
  await phone.tap(t('home.newReport'));
  await answerSafetyQuestions(phone);
  await phone.sees(t('details.anotherVehicle'));
  await phone.tap(t('start.start'));
}

/** Opens the invite screen, and reads it as the other driver would. */
export async function readInvite(phone: BrowserPhone) {
  await phone.tap(t('otherDriver.theirPhone.title'));
  const code = await phone.page.getByLabel(t('invite.spokenCode', { code: '' })).innerText();
  return { code, link: joinLink(phone.apiUrl, phone.reportId(), code) };
}

export async function joinByScanning(phone: BrowserPhone, link: string) {
  await phone.tap(t('join.title'));
  await answerSafetyQuestions(phone);
  await phone.scan(link);
}

export async function typeLicence(phone: BrowserPhone, number: string, date: string) {
  await phone.type(t('field.licenceNo'), number);
  await phone.tap('B', 'radio');
  await phone.type(t('field.licenceDate'), date);
}

/** What a driver whose car is known types on their first report. */
export async function typeFirstDetails(phone: BrowserPhone) {
  await typeLicence(phone, '104512', '12052015');
  await phone.type(t('field.phone'), '5000000001');
}

/** One tap each. After the last, the camera goes on by itself. */
export async function takeSuggestedPhotos(phone: BrowserPhone) {
  for (const shot of ['scene', 'otherSide', 'ownDamage', 'otherDamage']) {
    await phone.sees(t(`media.shot.${shot}`));
    await phone.tap(t('media.shutter'));
  }
}
