import { expect } from '@playwright/test';
import { test } from '../browser/browser-test.ts';
import { t } from '../browser/look.ts';

test('dragging a saved query to the left deletes it', async ({ newPhone, world }) => {
  const buyer = await world.signIn('ayse');
  await buyer.saveQuery();
  const phone = await newPhone();
  await phone.signIn('Ayşe Deneme');
  await phone.restart('/damage/history');
  const { y } = await phone.page.getByText('34 ABC 12').boundingBox();

  await phone.page.mouse.move(240, y);
  await phone.page.mouse.down();
  await phone.page.mouse.move(4, y, { steps: 12 });
  await phone.page.mouse.up();

  await phone.sees(t('damageHistory.none'));
  await expect.poll(() => buyer.queryHistory()).toEqual([]);
});
