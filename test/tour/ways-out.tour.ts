import { test } from '../browser/browser-test.ts';
import { t } from '../browser/look.ts';
import { answerSafetyQuestions, startReport } from '../browser/report-steps.ts';
import { completedReport, draftReport, rejectedReport } from '../support/stages.ts';

test('the wrong person, a refusal and a withdrawal', async ({ newPhone, world }) => {
  const { report } = await completedReport(world);
  const ayse = await newPhone();
  await ayse.signIn('Ayşe Deneme');
  await ayse.restart(`/reports/${report.id}`);
  await ayse.sees(t('waysOut.title'));
  await ayse.photograph('ways-out-1-detail');
  await ayse.restart(`/reports/${report.id}/invite`);
  await ayse.photograph('ways-out-2-joined');
  await ayse.restart(`/reports/${report.id}`);
  await ayse.tap(t('alone.no_agreement.name'));
  await ayse.photograph('ways-out-3-one-sided');
  await ayse.page.goBack();
  await ayse.tap(t('waysOut.withdraw.action'));
  await ayse.sees(t('next.withdrawnByYou.title'));
  await ayse.photograph('ways-out-4-withdrawn');
});

test('a rejection', async ({ newPhone, world }) => {
  const { report } = await rejectedReport(world);
  const ayse = await newPhone();
  await ayse.signIn('Ayşe Deneme');
  await ayse.restart(`/reports/${report.id}`);
  await ayse.sees(t('waysOut.correct'));
  await ayse.photograph('ways-out-5-rejected');
});

test('bringing a report along, and leaving', async ({ newPhone, world }) => {
  const { report } = await draftReport(world);
  const burak = await newPhone();
  await burak.signIn('Burak Örnek');
  await startReport(burak);
  await burak.restart(`/join/${report.id}/${report.invite.code}`);
  await answerSafetyQuestions(burak);
  await burak.sees(t('bringAlong.title'));
  await burak.photograph('ways-out-6-bring-along');
  await burak.tap(t('bringAlong.yes'));
  await burak.restart(`/reports/${report.id}`);
  await burak.tap(t('waysOut.leave.action'));
  await burak.sees(t('waysOut.departed'));
  await burak.photograph('ways-out-7-left');
});
