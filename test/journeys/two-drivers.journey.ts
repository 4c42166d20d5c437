import { test } from '../browser/browser-test.ts';
import { t } from '../browser/look.ts';
import { joinByScanning, readInvite, startReport, typeLicence } from '../browser/report-steps.ts';
import { acceptScenario, pickScenario } from '../browser/scenario-steps.ts';

test('two drivers go from sign-in to an accepted report', async ({ newPhone, world }) => {
  const [ayse, burak] = [await newPhone(), await newPhone()];
  await ayse.signIn('Ayşe Deneme');
  await burak.signIn('Burak Örnek');

  await startReport(ayse);
  await ayse.tap(t('common.continue'));
  await joinByScanning(burak, (await readInvite(ayse)).link);
  await ayse.tap(t('common.continue'));
  for (const phone of [ayse, burak]) {
    await typeLicence(phone, '104512', '12052015');
    await phone.tap(t('common.continue'));
  }
  await pickScenario(ayse, 'rear_end', 'second');
  await acceptScenario(burak);
  await burak.tap(t('review.confirm'));
  await ayse.tap(t('review.confirm'));
  await ayse.tap(t('review.submit'));
  await ayse.sees(t('report.insurerRef'));
  await world.sendVerdict({ id: ayse.reportId() }, { status: 'accepted' });

  await ayse.sees(t('state.accepted'));
  await burak.sees(t('state.accepted'));
});
