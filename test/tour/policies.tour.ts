import { test } from '../browser/browser-test.ts';
import { t } from '../browser/look.ts';

const numbered = (policyNo) => t('policies.shortNumber', { policyNo });

test('a policy that is due, and its reminder', async ({ newPhone }) => {
  const ayse = await newPhone();
  await ayse.signIn('Ayşe Deneme');
  await ayse.sees(t('policies.see'));
  await ayse.photograph('policies-1-banner');
  await ayse.tap(t('home.policies'));
  await ayse.photograph('policies-2-list');
  await ayse.tap(numbered('700100101'));
  await ayse.tap(t('reminder.title'), 'switch');
  await ayse.photograph('policies-3-detail');

  await ayse.goOffline();
  await ayse.page.evaluate(() => localStorage.setItem('preview/notifications', 'denied'));
  await ayse.restart('/policies');
  await ayse.tap(numbered('700100102'));
  await ayse.sees(t('policies.notUpdated'));
  await ayse.photograph('policies-4-offline-and-denied');
});

test('renewed and expired policies', async ({ newPhone }) => {
  const deniz = await newPhone();
  await deniz.signIn('Deniz Sınama');
  await deniz.tap(t('home.policies'));
  await deniz.sees(t('policies.status.expired'));
  await deniz.photograph('policies-5-every-status');
  await deniz.tap(numbered('400400401'));
  await deniz.photograph('policies-6-renewed');
});

test('an insurer that fails, and then has no policies', async ({ newPhone, world }) => {
  const { insurer } = world.services;
  insurer.fetchPolicies = () => Promise.reject(new Error('The insurer is down.'));
  const cem = await newPhone();
  await cem.signIn('Cem Poliçesiz');
  await cem.tap(t('home.policies'));
  await cem.sees(t('failure.insurer_unavailable'));
  await cem.photograph('policies-7-failed');

  insurer.fetchPolicies = async () => [];
  await cem.tap(t('common.retry'));
  await cem.sees(t('policies.none'));
  await cem.photograph('policies-8-none');
});
