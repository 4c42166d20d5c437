import { dayInIstanbul, hourInIstanbul, instantAfter, MINUTE } from '@tutanak/domain';
import { test } from '../browser/browser-test.ts';
import { t } from '../browser/look.ts';

test('on a phone in Los Angeles, renewal comes a day nearer at Istanbul’s midnight', async ({
  newPhone,
  world,
}) => {
  const midnight = hourInIstanbul(dayInIstanbul(new Date()), 24);
  const ayse = await newPhone();
  const chromium = await ayse.page.context().newCDPSession(ayse.page);
  await chromium.send('Emulation.setTimezoneOverride', { timezoneId: 'America/Los_Angeles' });
  await ayse.page.clock.install({ time: instantAfter(midnight, -5 * MINUTE) });
  world.passTime(Date.parse(midnight) - 5 * MINUTE - Date.now());
  await ayse.signIn('Ayşe Deneme');
  await ayse.sees(t('policies.toRenewal', { count: 20 }));

  world.passTime(5 * MINUTE);
  await ayse.page.clock.fastForward(5 * MINUTE);

  await ayse.sees(t('policies.toRenewal', { count: 19 }));
});
