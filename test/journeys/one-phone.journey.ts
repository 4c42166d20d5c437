import { expect } from '@playwright/test';
import { IDENTITIES } from '../../dev/identities.ts';
import { test } from '../browser/browser-test.ts';
import { t } from '../browser/look.ts';
import { signOnOnePhone } from '../browser/one-phone-steps.ts';

test('one-phone', async ({ newPhone, world }) => {
  const ayse = await newPhone();
  await ayse.signIn('Ayşe Deneme');
  // Her policies are on the phone once Home shows the renewal.
  await ayse.sees(t('policies.toRenewal', { count: 20 }));
  await ayse.goOffline();
  await signOnOnePhone(ayse);
  const id = ayse.reportId();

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
  const onHerPhone = await ayse.page.evaluate(() => JSON.stringify(localStorage));
  expect(onHerPhone).not.toContain(IDENTITIES.burak.nationalId);
});
