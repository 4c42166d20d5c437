import { NO_CHANGE, vehicleDetailsOf } from '@tutanak/domain';
import { SECTION_A } from '@tutanak/test/samples';
import { driverWithPolicies } from '@tutanak/test/stages';
import { test } from '../browser/browser-test.ts';
import { t } from '../browser/look.ts';

const numbered = (policyNo) => t('policies.shortNumber', { policyNo });

test('a policy that is due, and its reminder', async ({ newPhone }) => {
  const ayse = await newPhone();
  await ayse.signIn('Ayşe Deneme');
  await ayse.sees(t('policies.toRenewal', { count: 20 }));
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

test('renewed and lapsed policies', async ({ newPhone }) => {
  const deniz = await newPhone();
  await deniz.signIn('Deniz Sınama');
  await deniz.photograph('policies-5-banner');
  await deniz.tap(t('home.policies'));
  await deniz.sees(t('policies.status.lapsed'));
  await deniz.photograph('policies-5-every-status');
  await deniz.tap(numbered('400400401'));
  await deniz.photograph('policies-6-renewed');
  await deniz.restart('/policies');
  await deniz.tap(numbered('610400404'));
  await deniz.photograph('policies-6-lapsed');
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

  const details = { ...NO_CHANGE, vehicles: [vehicleDetailsOf(SECTION_A)] };
  await (await world.signIn('cem')).call('PATCH', '/v1/me/details', details);
  await cem.restart('/policies');
  await cem.sees(t('policies.savedVehicles'));
  await cem.photograph('policies-8-saved-car');
});

test('a policy without its amounts', async ({ newPhone, world }) => {
  const stage = await driverWithPolicies(world);
  const coverages = [{ name: 'İhtiyari mali mesuliyet', limitKurus: null }];
  stage.insurerAnswers([stage.traffic, { ...stage.comprehensive, premiumKurus: null, coverages }]);
  await stage.refresh();
  const ayse = await newPhone();
  await ayse.signIn('Ayşe Deneme');
  await ayse.tap(t('home.policies'));
  await ayse.sees(t('policies.incomplete'));
  await ayse.photograph('policies-9-incomplete');
  await ayse.tap(numbered('700100102'));
  await ayse.photograph('policies-9-no-amounts');
});
