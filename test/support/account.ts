import { randomUUID } from 'node:crypto';
import { DAY, DAYS_UNTIL_ERASURE } from '@tutanak/domain';
import type { Driver } from './driver.ts';
import type { World } from './world.ts';

/** The six digits in the latest mail. */
export function mailedCode(world: World) {
  return /\d{6}/.exec(world.services.mailer.sent.at(-1).text)[0];
}

export async function askForCode(world: World, driver: Driver, email = 'ayse@example.com') {
  await driver.call('POST', '/v1/me/email-code', { email, language: 'en' });
  return mailedCode(world);
}

/** Gives the driver a verified address and English mail, and empties the outbox. */
export async function giveEmail(world: World, driver: Driver, email = 'ayse@example.com') {
  await driver.call('PATCH', '/v1/me', { language: 'en' });
  await driver.call('PUT', '/v1/me/email', { code: await askForCode(world, driver, email) });
  world.services.mailer.sent.length = 0;
}

export async function givePushToken(driver: Driver, token = `ExponentPushToken[${randomUUID()}]`) {
  await driver.call('PUT', '/v1/me/push-token', { token });
  return token;
}

export function requestDeletion(driver: Driver) {
  return driver.call('POST', '/v1/me/deletion', { receipt: randomUUID() });
}

export async function eraseAccount(world: World, driver: Driver) {
  await requestDeletion(driver);
  await world.runDueWork();
  world.passTime(DAYS_UNTIL_ERASURE * DAY);
  await world.runDueWork();
}
