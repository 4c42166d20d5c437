import { expect } from '@playwright/test';
import { SKETCH_SIZE } from '@tutanak/domain';
import { test } from '../browser/browser-test.ts';
import { t } from '../browser/look.ts';
import { SECTION_A } from '../support/samples.ts';
import { completedReport } from '../support/stages.ts';

const { car } = SECTION_A;

async function openSketch(newPhone, world) {
  const { driverA, report } = await completedReport(world);
  const ayse = await newPhone();
  await ayse.signIn('Ayşe Deneme');
  await ayse.restart(`/reports/${report.id}/sketch`);
  await ayse.sees(t('sketch.hint'));
  const { mouse } = ayse.page;
  const board = await ayse.page
    .locator(`svg[viewBox="0 0 ${SKETCH_SIZE} ${SKETCH_SIZE}"]`)
    .first()
    .boundingBox();
  const scale = board.width / SKETCH_SIZE;

  return {
    carOnServer: async () => (await driverA.read(report)).parties[0].section.car,
    /** Between two points in the units of the sketch. */
    async drag(from, to) {
      await mouse.move(board.x + from.x * scale, board.y + from.y * scale);
      await mouse.down();
      await mouse.move(board.x + to.x * scale, board.y + to.y * scale, { steps: 30 });
      await mouse.up();
    },
  };
}

const about = (value) => expect.closeTo(value, -1);

test('dragging the car moves it', async ({ newPhone, world }) => {
  const { drag, carOnServer } = await openSketch(newPhone, world);

  await drag(car, { x: 126, y: 60 });

  await expect.poll(carOnServer).toEqual({ ...car, x: about(126), y: about(60) });
});

test('dragging the knob around the car turns it', async ({ newPhone, world }) => {
  const { drag, carOnServer } = await openSketch(newPhone, world);

  await drag({ x: car.x + 54, y: car.y }, { x: car.x, y: car.y - 54 });

  await expect.poll(carOnServer).toEqual({ ...car, heading: about(270) });
});
