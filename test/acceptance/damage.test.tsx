import { screen } from '@testing-library/react-native';
import { formatMoney } from '@tutanak/domain';
import { phone, world } from '@tutanak/test/app';
import { swipeAway } from '@tutanak/test/swipe';

test('acceptance 9: the result for 34ABC12 lists its events and replaced parts', async () => {
  await phone.signIn('ayse');
  await phone.tap('Damage query');

  await phone.fill('Plate or chassis number', '34ABC12');
  await phone.tap('Query');

  expect(await screen.findAllByText('Collision')).toHaveLength(2);
  for (const text of [formatMoney(1_850_000), 'Glass breakage', 'Amount not reported']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  for (const part of ['Front bumper', 'Bonnet', 'Left front wing', 'Sol far']) {
    expect(screen.getByText(part)).toBeOnTheScreen();
  }
});

test('acceptance 10: a 16-character chassis number is refused, and no call is made', async () => {
  await phone.signIn('ayse', '/damage');

  await phone.fill('Plate or chassis number', 'WVWZZZ6RZEY10000');
  await phone.tap('Query');

  expect(
    await screen.findByText('A chassis number has 17 characters. This has 16.'),
  ).toBeOnTheScreen();
  expect(phone.device.requests.filter((request) => /damage|chassis/.test(request))).toEqual([]);
});

test('acceptance 11: a query that was swiped away is gone after a restart', async () => {
  const buyer = await world.signIn('ayse');
  await buyer.saveQuery();
  await phone.signIn('ayse', '/damage/history');

  await swipeAway('34 ABC 12');
  await screen.findByText('No saved queries');
  await phone.restart('/damage/history');

  expect(await screen.findByText('No saved queries')).toBeOnTheScreen();
  expect(await buyer.queryHistory()).toEqual([]);
});
