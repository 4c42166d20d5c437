import { join } from 'node:path';
import { canBeMirrored, SCENARIO_IDS, scenarioDraft, scenarioTitle } from '@tutanak/domain';
import { test } from '../browser/browser-test.ts';
import { LOOK, t } from '../browser/look.ts';
import { SECTION_A } from '../support/samples.ts';
import { completedReport, joinedReport } from '../support/stages.ts';

const draftOf = (id, car, mirrored = false) => scenarioDraft({ id, car, mirrored }, LOOK.language);

test('every scenario’s sketch, as it stands in the report', async ({ newPhone, world }) => {
  const { driverA, driverB, report } = await completedReport(world);
  const ayse = await newPhone();
  await ayse.signIn('Ayşe Deneme');
  await ayse.restart(`/reports/${report.id}/read`);

  for (const id of SCENARIO_IDS) {
    for (const mirrored of canBeMirrored(id) ? [false, true] : [false]) {
      const [first, second] = [draftOf(id, 'first', mirrored), draftOf(id, 'second', mirrored)];
      const name = mirrored ? `${id}-mirrored` : id;
      await driverA.saveScene(report, { layout: first.car.layout });
      await driverA.saveParty(report, first);
      await driverB.saveParty(report, { ...second, statement: `[${name}]` });
      // A phone that comes back online asks at once, without waiting for its next poll.
      await ayse.goOnline();
      await ayse.sees(`[${name}]`);
      await ayse.page
        .getByRole('img', { name: t(`layout.${first.car.layout}`) })
        .screenshot({ path: join(LOOK.folder, `sketch-${name}.png`) });
    }
  }
});

test('the other driver is offered a role, and tells it their own way', async ({
  newPhone,
  world,
}) => {
  const { driverA, report } = await joinedReport(world);
  await driverA.saveScene(report, { layout: 'junction' });
  await driverA.saveParty(report, { ...SECTION_A, ...draftOf('left_turn', 'second') });
  const burak = await newPhone();
  await burak.signIn('Burak Örnek');
  await burak.restart(`/reports/${report.id}/scenario`);

  await burak.sees(t('scenario.offer'));
  await burak.photograph('scenario-1-offer');
  await burak.tap(t('scenario.myOwnWay'));
  await burak.tap(scenarioTitle('junction', LOOK.language));
  await burak.tap(t('common.continue'));
  await burak.photograph('scenario-2-which-car');
  await burak.page.goBack();
  await burak.tap(t('scenario.somethingElse'));
  await burak.tap(t('circumstance.turning_left'), 'checkbox');
  await burak.tap(t('witness.title'));
  await burak.type(t('witness.name'), 'Deniz Sınama');
  await burak.photograph('scenario-3-circumstances');
  await burak.tap(t('common.continue'));
  await burak.tap(t('carPart.front'), 'checkbox');
  await burak.photograph('scenario-4-damage');
  await burak.goOffline();
  await burak.tap(t('common.continue'));
  await burak.sees(t('sync.willRetry'));
  await burak.photograph('scenario-5-sketch-offline');
});

test('the review points out mistakes and changes', async ({ newPhone, world }) => {
  const { driverB, report } = await completedReport(world);
  const ayse = await newPhone();
  await ayse.signIn('Ayşe Deneme');
  await ayse.restart(`/reports/${report.id}/review`);
  await ayse.tap(t('review.confirm'));
  await ayse.sees(t('review.confirmedAt', { time: '' }));

  await driverB.saveParty(report, {
    ...draftOf('lane_change', 'first'),
    plate: SECTION_A.plate,
    policyEnd: '2020-01-01',
  });
  await ayse.sees(t('changes.since.confirming'));
  await ayse.photograph('scenario-6-changes');
  await ayse.tap(`${t('common.change')}: ${t('step.sketch')}`);
  await ayse.photograph('scenario-7-sketch');
});

test('the licence is saved beforehand', async ({ newPhone }) => {
  const cem = await newPhone();
  await cem.signIn('Cem Poliçesiz');
  await cem.tap(t('licence.add'));
  await cem.type(t('field.licenceNo'), '104512');
  await cem.type(t('field.phone'), '0532 12');
  await cem.tap(t('common.save'));
  await cem.photograph('licence');
});
