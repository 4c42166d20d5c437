import { test } from '../browser/browser-test.ts';
import { t } from '../browser/look.ts';
import { mailedCode } from '../support/account.ts';

test('Profile, from the privacy notice to a deletion request', async ({ newPhone, world }) => {
  const ayse = await newPhone();
  await ayse.tap(t('auth.privacy'));
  await ayse.sees(t('support.call'));
  await ayse.photograph('profile-01-privacy');
  await ayse.page.goBack();
  await ayse.signIn('Ayşe Deneme');
  await ayse.tap(t('home.profile'));
  await ayse.photograph('profile-02-profile');

  await ayse.tap(t('email.title'));
  await ayse.type(t('email.address'), 'ayse@example');
  await ayse.tap(t('email.sendCode'));
  await ayse.photograph('profile-03-email-mistyped');
  await ayse.type(t('email.address'), '.com');
  await ayse.tap(t('email.sendCode'));
  await ayse.sees(t('email.codeHint'));
  await ayse.type(t('email.code'), mailedCode(world));
  await ayse.photograph('profile-04-email-code');
  await ayse.tap(t('email.verify'));
  await ayse.sees(t('email.done'));
  await ayse.keepSharedFile(t('myData.export'), 'profile-export.json');
  await ayse.restart('/profile/email');
  await ayse.sees(t('email.remove'));
  await ayse.photograph('profile-05-email-verified');

  await ayse.page.evaluate(() => localStorage.setItem('preview/notifications', 'denied'));
  await ayse.goOffline();
  await ayse.restart('/profile/notifications');
  await ayse.tap(t('notifications.insurer.title'), 'switch');
  await ayse.sees(t('failure.offline'));
  await ayse.photograph('profile-06-notifications-blocked-offline');
  await ayse.goOnline();

  await ayse.restart('/profile');
  await ayse.tap(t('deletion.title'));
  await ayse.photograph('profile-07-deletion');
  await ayse.tap(t('deletion.request'));
  await ayse.sees(t('deletion.received'));
  await ayse.photograph('profile-08-deletion-requested');
  await ayse.tap(t('auth.signIn'));
  await ayse.page.getByRole('link', { name: 'Ayşe Deneme' }).click();
  await ayse.sees(t('keepAccount.title'));
  await ayse.photograph('profile-09-keep-account');
  await ayse.tap(t('keepAccount.keep'));
  await ayse.sees(t('home.newReport'));
});
