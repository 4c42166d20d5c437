import { join } from 'node:path';
import { canBeMirrored, SCENARIO_IDS, scenarioTitle, VEHICLE_KINDS } from '@tutanak/domain';
import { test } from '../browser/browser-test.ts';
import { LOOK, t } from '../browser/look.ts';
import { acceptScenario, giveAnswer, pickCar, pickScenario } from '../browser/scenario-steps.ts';
import { accountOf } from '../support/sample-accounts.ts';
import { SECTION_A } from '../support/samples.ts';
import { SITUATIONS } from '../support/situations.ts';
import { completedReport, joinedReport } from '../support/stages.ts';

/** Gives a function that has both drivers tell an accident, and photographs its sketch. */
async function openSketches(newPhone, world) {
  const { driverA, driverB, report } = await completedReport(world);
  const ayse = await newPhone();
  await ayse.signIn('Ayşe Deneme');
  await ayse.restart(`/reports/${report.id}/read`);

  return async (name, a, b, road = null) => {
    await driverA.saveScene(report, { layout: a.car.layout, road });
    await driverA.saveParty(report, a);
    await driverB.saveParty(report, { ...b, statement: `[${name}]` });
    // A phone that comes back online asks at once, without waiting for its next poll.
    await ayse.goOnline();
    await ayse.sees(`[${name}]`);
    await ayse.page
      .getByRole('img', { name: t(`layout.${a.car.layout}`) })
      .screenshot({ path: join(LOOK.folder, `sketch-${name.replaceAll(' ', '-')}.png`) });
  };
}

test('the sketch of each situation that insurers decide by', async ({ newPhone, world }) => {
  const photograph = await openSketches(newPhone, world);

  for (const { name, picture, answers, road } of SITUATIONS) {
    const [a, b] = [
      accountOf(picture, 'first', answers[0]),
      accountOf(picture, 'second', answers[1]),
    ];
    await photograph(name, a, b, road);
  }
});

test('the sketch of each picture from its other side', async ({ newPhone, world }) => {
  const photograph = await openSketches(newPhone, world);

  for (const id of SCENARIO_IDS.filter(canBeMirrored)) {
    const mirrored = (car) => accountOf(id, car, 'unsure', { mirrored: true });
    await photograph(`mirrored ${id}`, mirrored('first'), mirrored('second'));
  }
});

test('each kind of vehicle', async ({ newPhone, world }) => {
  const { report } = await completedReport(world);
  const ayse = await newPhone();
  await ayse.signIn('Ayşe Deneme');

  for (const kind of VEHICLE_KINDS) {
    await ayse.restart(`/reports/${report.id}/damage`);
    await ayse.tap(t(`vehicleKind.${kind}`), 'radio');
    await ayse.photograph(`vehicle-${kind}-damage`);
    await ayse.restart(`/reports/${report.id}/sketch`);
    await ayse.sees(t('sketch.hint'));
    await ayse.photograph(`vehicle-${kind}-sketch`);
  }
});

test('driver A tells a lane change, and adds to it', async ({ newPhone, world }) => {
  const { report } = await joinedReport(world);
  const ayse = await newPhone();
  await ayse.signIn('Ayşe Deneme');
  await ayse.restart(`/reports/${report.id}/scenario`);

  await ayse.sees(t('scenario.heading'));
  await ayse.photograph('telling-1-pictures');
  await ayse.tap(scenarioTitle('lane_change', LOOK.language));
  await pickCar(ayse, 'lane_change', 'second', 'braked_hard');
  await ayse.tap(t('road.divided'), 'radio');
  await ayse.photograph('telling-2-questions');
  await ayse.tap(t('common.continue'));
  await ayse.restart(`/reports/${report.id}/circumstances`);
  await ayse.tap(t('circumstances.group.lanes'));
  await ayse.tap(t('circumstance.in_right_lane'), 'checkbox');
  await ayse.tap(t('circumstances.group.lanes'));
  await ayse.photograph('telling-3-circumstances');
});

test('driver B tells it first', async ({ newPhone, world }) => {
  const { report } = await joinedReport(world);
  const [ayse, burak] = [await newPhone(), await newPhone()];
  await burak.signIn('Burak Örnek');
  await burak.restart(`/reports/${report.id}/scenario`);
  await pickScenario(burak, 'junction', 'first');
  await burak.restart(`/reports/${report.id}/sketch`);
  await burak.sees(t('sketch.hint'));
  await burak.photograph('b-first-1-sketch');

  await ayse.signIn('Ayşe Deneme');
  await ayse.restart(`/reports/${report.id}/scenario`);
  await acceptScenario(ayse, 'green_light');
  await ayse.restart(`/reports/${report.id}/sketch`);
  await ayse.sees(t('sketch.hint'));
  await ayse.photograph('b-first-2-accepted');
});

test('the other driver is offered a role, and tells it their own way', async ({
  newPhone,
  world,
}) => {
  const { driverA, report } = await joinedReport(world);
  await driverA.saveScene(report, { layout: 'junction' });
  await driverA.saveParty(report, {
    ...SECTION_A,
    ...accountOf('left_turn', 'second', 'green_light'),
  });
  const burak = await newPhone();
  await burak.signIn('Burak Örnek');
  await burak.restart(`/reports/${report.id}/scenario`);

  await burak.tap(t('scenario.accept'));
  await burak.photograph('scenario-0-unanswered');
  await giveAnswer(burak, 'green_light');
  await burak.photograph('scenario-1-offer');
  await burak.tap(t('scenario.myOwnWay'));
  await burak.tap(scenarioTitle('junction', LOOK.language));
  await burak.tap(t('common.continue'));
  await burak.photograph('scenario-2-which-car');
  await burak.page.goBack();
  await burak.tap(t('scenario.somethingElse'));
  await burak.tap(t('circumstances.group.turns'));
  await burak.tap(t('circumstance.turning_left'), 'checkbox');
  await burak.tap(t('witness.title'));
  await burak.type(t('witness.name'), 'Deniz Sınama');
  await burak.photograph('scenario-3-circumstances');
  await burak.tap(t('common.continue'));
  await burak.tap(t('damageStep.byName'));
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
    ...accountOf('overtaking', 'first', 'overtaking_allowed'),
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
  await cem.tap(t('common.done'));
  await cem.photograph('licence');
});
