import { expect } from '@playwright/test';
import { IDENTITIES } from '../../dev/identities.ts';
import { test } from '../browser/browser-test.ts';
import { t } from '../browser/look.ts';
import { signOnOnePhone } from '../browser/one-phone-steps.ts';

async function signOffline(newPhone) {
  const ayse = await newPhone();
  await ayse.signIn('Ayşe Deneme');
  // Her policies are on the phone once Home shows the renewal.
  await ayse.sees(t('policies.toRenewal', { count: 20 }));
  await ayse.goOffline();
  await signOnOnePhone(ayse);
  return { ayse, id: ayse.reportId() };
}

test('a report signed offline on one phone is claimed and accepted', async ({
  newPhone,
  world,
}) => {
  const { ayse, id } = await signOffline(newPhone);
  await ayse.restart(`/reports/${id}`);
  await ayse.sees(t('next.claim.text'));
  await ayse.goOnline();

  const burak = await newPhone();
  await burak.restart(`/claim/${id}`);
  await burak.signIn('Burak Örnek');
  await burak.tap(t('review.confirm'));
  await ayse.tap(t('common.continue'));
  await ayse.tap(t('review.confirm'));
  await ayse.tap(t('review.submit'));
  await ayse.sees(t('report.insurerRef'));
  await world.sendVerdict({ id }, { status: 'accepted' });

  await ayse.sees(t('state.accepted'));
  await burak.sees(t('state.accepted'));
});

test('the guest’s identity number leaves the phone once it is sent', async ({ newPhone }) => {
  const { ayse } = await signOffline(newPhone);

  await ayse.goOnline();

  await expect
    .poll(() => ayse.page.evaluate(() => JSON.stringify(localStorage)))
    .not.toContain(IDENTITIES.burak.nationalId);
});
