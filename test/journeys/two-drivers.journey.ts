import { test } from '../browser/browser-test.ts';
import { t } from '../browser/look.ts';
import {
  joinByScanning,
  readInvite,
  startReport,
  typeFirstDetails,
} from '../browser/report-steps.ts';
import { acceptScenario, pickScenario } from '../browser/scenario-steps.ts';

test('two drivers go from sign-in through a verdict to a revised one', async ({
  newPhone,
  world,
}) => {
  const [ayse, burak] = [await newPhone(), await newPhone()];
  await ayse.signIn('Ayşe Deneme');
  await burak.signIn('Burak Örnek');

  await startReport(ayse);
  await ayse.tap(t('common.continue'));
  await joinByScanning(burak, (await readInvite(ayse)).link);
  await ayse.tap(t('common.continue'));
  for (const phone of [ayse, burak]) {
    await typeFirstDetails(phone);
    await phone.tap(t('common.continue'));
  }
  await pickScenario(ayse, 'rear_end', 'second');
  await acceptScenario(burak);
  await burak.tap(t('review.confirm'));
  await ayse.tap(t('review.confirm'));
  await ayse.tap(t('review.submit'));
  await ayse.sees(t('next.verdict.title'));
  await ayse.sees(t('toDo.copyReference'));
  const report = { id: ayse.reportId() };

  await world.sendVerdict(report, { status: 'accepted', faultShares: { A: 50, B: 50 } });
  await ayse.sees(t('result.whoPays.half_and_kasko'));
  await burak.sees(t('result.whoPays.half_and_you'));

  await world.sendVerdict(report, { status: 'accepted', faultShares: { A: 0, B: 100 } });
  await ayse.sees(t('result.whoPays.other_insurer'));
  await burak.sees(t('result.yourShare', { share: 100 }));

  await ayse.goOffline();
  await ayse.restart(`/reports/${report.id}`);
  await ayse.sees(t('result.yourShare', { share: 50 }));
  await ayse.sees(t('toDo.callOthersInsurer'));
});
