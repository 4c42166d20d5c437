import { screen, waitFor } from '@testing-library/react-native';
import { DAY } from '@tutanak/domain';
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

async function openResultAndLoseSignal() {
  const buyer = await world.signIn('ayse');
  await phone.signIn('ayse', `/damage/${(await buyer.queryPlate()).id}`);
  await screen.findByText('2019 Volkswagen Golf');
  phone.device.goOffline();
  return buyer;
}

test('a result and note saved offline reach a server that has since erased the query', async () => {
  const buyer = await openResultAndLoseSignal();
  await phone.tap('Save');
  await phone.fill('Your note', 'Satıcı <Ali>, 850.000 ₺');
  await phone.restart('/damage/history');
  await screen.findByText('Satıcı <Ali>, 850.000 ₺');
  world.passTime(DAY);
  await world.runDueWork();

  phone.device.goOnline();

  await waitFor(async () =>
    expect(await buyer.queryHistory()).toMatchObject([{ note: 'Satıcı <Ali>, 850.000 ₺' }]),
  );
});

test('"No connection" does not stay beside a save that succeeded', async () => {
  await openResultAndLoseSignal();
  await phone.tap('Share PDF');
  await screen.findByText(/No connection/);

  await phone.tap('Save');

  await screen.findByRole('button', { name: 'Saved' });
  expect(screen.queryByText(/No connection/)).not.toBeOnTheScreen();
});

test('a note from the user’s other phone shows', async () => {
  const buyer = await openHistoryOfOneQuery();
  const [{ id }] = await buyer.queryHistory();
  await buyer.call('PUT', `/v1/damage-queries/${id}/note`, { note: 'Cumartesi ekspertiz' });

  phone.device.goOnline();

  expect(await screen.findByText('Cumartesi ekspertiz')).toBeOnTheScreen();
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
