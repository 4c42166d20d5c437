import { scenarioTitle } from '@tutanak/domain';
import { test } from '../browser/browser-test.ts';
import { LOOK, t } from '../browser/look.ts';
import {
  answerSafetyQuestions,
  readInvite,
  takeSuggestedPhotos,
  typeFirstDetails,
} from '../browser/report-steps.ts';
import { pickCar } from '../browser/scenario-steps.ts';
import { SECTION_B } from '../support/samples.ts';

test('a report from Welcome to the verdict', async ({ newPhone, world }) => {
  const ayse = await newPhone();
  await ayse.sees(t('auth.headline'));
  await ayse.photograph('report-01-welcome');
  await ayse.signIn('Ayşe Deneme');
  await ayse.photograph('report-02-home');
  await ayse.tap(t('home.newReport'));
  await ayse.photograph('report-03-injury');
  await ayse.tap(t('safety.injuredNo'));
  await ayse.photograph('report-04-police');
  await ayse.tap(t('safety.noneApply'));
  await ayse.photograph('report-05-start');
  await ayse.tap(t('start.start'));
  await takeSuggestedPhotos(ayse);
  await ayse.sees(t('otherDriver.question'));
  await ayse.photograph('report-05a-other-driver');
  const { code } = await readInvite(ayse);
  await ayse.photograph('report-06-invite');
  await ayse.tap(t('common.continue'));
  await ayse.photograph('report-07-details');
  await typeFirstDetails(ayse);
  await ayse.tap(t('common.change'));
  await ayse.photograph('report-07a-details-changed');
  await ayse.tap(t('common.continue'));
  await ayse.photograph('report-08-what-happened');
  await ayse.tap(scenarioTitle('rear_end', LOOK.language));
  await pickCar(ayse, 'rear_end', 'second');
  await ayse.photograph('report-09-which-car');
  await ayse.tap(t('common.continue'));
  await ayse.photograph('report-10-review-waiting');

  await ayse.restart(`/reports/${ayse.reportId()}`);
  await ayse.photograph('report-10a-unsent');
  await ayse.restart();
  await ayse.photograph('report-10b-home-unfinished');

  const burak = await world.signIn('burak');
  const report = await burak.confirm(await burak.saveParty(await burak.typeCode(code), SECTION_B));
  await ayse.restart(`/reports/${report.id}/review`);
  await ayse.sees(t('review.notAnAdmission'));
  await ayse.photograph('report-11-review');
  await ayse.tap(t('review.confirm'));
  await ayse.tap(t('review.submit'));
  await ayse.sees(t('toDo.copyReference'));
  await ayse.photograph('report-12-submitted');
  await world.sendVerdict(report, { status: 'accepted', faultShares: { A: 100, B: 0 } });
  await ayse.sees(t('objection.title'));
  await ayse.photograph('report-13-decided');
  await world.sendVerdict(report, { status: 'accepted', faultShares: { A: 50, B: 50 } });
  await ayse.sees(t('result.revised'));
  await ayse.photograph('report-13a-revised');
  await ayse.keepSharedFile(t('pdf.report.share'), 'report-accepted.pdf');
  await ayse.restart();
  await ayse.tap(t('reports.title'));
  await ayse.photograph('report-14-my-reports');
});

test('turning away and joining', async ({ newPhone }) => {
  const cem = await newPhone();
  await cem.signIn('Cem Poliçesiz');
  await cem.tap(t('join.title'));
  await cem.tap(t('safety.injuredYes'));
  await cem.photograph('join-1-emergency');
  await cem.page.goBack();
  await answerSafetyQuestions(cem);
  await cem.type(t('join.code'), 'abc123');
  await cem.tap(t('join.join'));
  await cem.sees(t('failure.join_code_invalid'));
  await cem.photograph('join-2-wrong-code');
});
