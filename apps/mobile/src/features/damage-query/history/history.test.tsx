import { screen, waitFor } from '@testing-library/react-native';
import { phone, world } from '@tutanak/test/app';
import { swipeAway } from '@tutanak/test/swipe';

async function openHistoryOfOneQuery() {
  const buyer = await world.signIn('ayse');
  await buyer.saveQuery();
  await phone.signIn('ayse', '/damage/history');
  await screen.findByText('34 ABC 12');
  return buyer;
}

test('a saved result opens offline after a restart', async () => {
  const { id } = await (await world.signIn('ayse')).queryPlate();
  await phone.signIn('ayse', `/damage/${id}`);
  await phone.tap('Save');
  await screen.findByRole('button', { name: 'Saved' });

  phone.device.goOffline();
  await phone.restart('/damage/history');
  await phone.tap(/34 ABC 12.*Queried/);

  expect(await screen.findByText('Front bumper')).toBeOnTheScreen();
});

test('a query deleted offline is deleted on the server once the signal is back', async () => {
  const buyer = await openHistoryOfOneQuery();
  phone.device.goOffline();
  await phone.tap('Delete: 34 ABC 12');
  await screen.findByText('No saved queries');
  await phone.restart();

  phone.device.goOnline();

  await waitFor(async () => expect(await buyer.queryHistory()).toEqual([]));
});

test('a swipe that is not confirmed deletes nothing', async () => {
  await openHistoryOfOneQuery();
  phone.device.agrees = false;

  await swipeAway('34 ABC 12');

  expect(phone.device.questions).toMatchObject([{ message: expect.stringContaining('34 ABC 12') }]);
  expect(screen.getByText('34 ABC 12')).toBeOnTheScreen();
});

test('an unchanged history is not downloaded again', async () => {
  await openHistoryOfOneQuery();

  await phone.runtime.auth.session.getState().damageHistory.refresh();

  expect(phone.device.requests.filter((sent) => sent === 'GET /v1/damage-queries')).toHaveLength(1);
});
