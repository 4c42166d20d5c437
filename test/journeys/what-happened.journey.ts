import { expect } from '@playwright/test';
import { scenarioTitle } from '@tutanak/domain';
import { test } from '../browser/browser-test.ts';
import { LOOK, t } from '../browser/look.ts';
import { pickCar, pickScenario } from '../browser/scenario-steps.ts';
import { accountOf } from '../support/sample-accounts.ts';
import { joinedReport } from '../support/stages.ts';

async function openPictures(newPhone, world) {
  const { driverA, report } = await joinedReport(world);
  const ayse = await newPhone();
  await ayse.signIn('Ayşe Deneme');
  await ayse.restart(`/reports/${report.id}/scenario`);
  return { ayse, onServer: () => driverA.read(report) };
}

test('a driver who goes back for another picture keeps nothing of the first', async ({
  newPhone,
  world,
}) => {
  const { ayse, onServer } = await openPictures(newPhone, world);
  await pickScenario(ayse, 'wrong_way', 'first');
  await expect.poll(onServer).toMatchObject({ scene: { road: 'one_way' } });

  await ayse.page.goBack();
  await ayse.page.goBack();
  await pickScenario(ayse, 'rear_end', 'second');

  await expect.poll(onServer).toMatchObject({
    scene: { road: null },
    parties: [{ section: accountOf('rear_end', 'second', 'waiting_at_red') }, {}],
  });
});

test('a double tap on a picture opens it once', async ({ newPhone, world }) => {
  const { ayse } = await openPictures(newPhone, world);

  await ayse.page
    .getByRole('button', { name: scenarioTitle('rear_end', LOOK.language) })
    .dblclick();
  await pickCar(ayse, 'rear_end', 'second');
  await ayse.page.goBack();

  await expect(ayse.page.getByText(t('scenario.heading'))).toBeVisible();
});
