import { act, screen } from '@testing-library/react-native';
import {
  addDays,
  BLANK_VEHICLE,
  DAY,
  dayInIstanbul,
  formatInstant,
  formatMoney,
  HOUR,
} from '@tutanak/domain';
import { phone, world } from '@tutanak/test/app';
import { driverWithPolicies } from '@tutanak/test/stages';
import { RefreshControl } from 'react-native';

test('Home’s banner leads to the policy that is due', async () => {
  await phone.signIn('ayse');

  await phone.tap('20 days to renewal');

  expect(await screen.findByText('700100101')).toBeOnTheScreen();
  for (const fact of [
    'Anadolu Sigorta',
    'Fiat Egea',
    formatMoney(1_245_000),
    formatMoney(40_000_000),
  ]) {
    expect(screen.getByText(fact)).toBeOnTheScreen();
  }
});

test('a tap copies the policy number', async () => {
  await phone.signIn('ayse', '/policies/P-700100101');

  await phone.tap('Policy number');

  expect(phone.device.handedOut).toEqual(['700100101']);
});

test('a policy hands its claims line, renewal link and details to other apps', async () => {
  await phone.signIn('ayse', '/policies/P-700100101');

  await phone.tap('Call the claims line');
  await phone.tap('Renew with the insurer');
  await phone.tap('Share the policy’s details');

  expect(phone.device.handedOut).toEqual([
    'tel:+908500000071',
    'https://anadolu.example/yenile',
    expect.stringMatching(/^Anadolu Sigorta.*700100101.*34 DNM 101.*0850 000 00 71$/s),
  ]);
});

test('a list that lacks something says so', async () => {
  const ayse = await driverWithPolicies(world);
  ayse.insurerAnswers([ayse.traffic, null]);
  await ayse.refresh();

  await phone.signIn('ayse', '/policies');

  expect(await screen.findByText('Some details are missing')).toBeOnTheScreen();
  expect(screen.getByText('Policy no. 700100101')).toBeOnTheScreen();
});

test('a car that is added shows in the empty list', async () => {
  await phone.signIn('cem', '/policies');
  await screen.findByRole('button', { name: 'Add the car that you drive' });
  const { savedDetails } = phone.session;

  await act(() => savedDetails.change({ vehicles: [{ ...BLANK_VEHICLE, plate: '16KLM45' }] }));

  expect(screen.getByText('16 KLM 45')).toBeOnTheScreen();
});

test('a user with no policies is told so', async () => {
  await phone.signIn('cem', '/policies');

  expect(await screen.findByText('No policies found for your identity number')).toBeOnTheScreen();
});

test('a link to a policy that the insurer has dropped says so', async () => {
  await phone.signIn('ayse', '/policies/P-SOLD');

  expect(await screen.findByText('This policy is no longer in your list')).toBeOnTheScreen();
});

test('pulling down asks the insurer at once', async () => {
  const ayse = await driverWithPolicies(world);
  await phone.signIn('ayse', '/policies');
  await screen.findByText('Due soon');
  ayse.insurerAnswers([{ ...ayse.traffic, endDate: dayInIstanbul(new Date()) }]);

  await act(() => RefreshControl.latestRef.props.onRefresh());

  expect(await screen.findByText('Ends today')).toBeOnTheScreen();
});

test('returning to the app after 12 hours brings the list up to date', async () => {
  const ayse = await driverWithPolicies(world);
  await phone.signIn('ayse', '/policies');
  await screen.findByText('Due soon');
  ayse.insurerAnswers([{ ...ayse.traffic, endDate: addDays(dayInIstanbul(new Date()), -1) }]);

  world.passTime(12 * HOUR);
  phone.device.goOnline();

  expect(await screen.findByText('Uninsured')).toBeOnTheScreen();
});

test('when the insurer fails, the cached list shows with its time', async () => {
  const ayse = await driverWithPolicies(world);
  ayse.insurerFails();
  world.passTime(DAY);

  await phone.signIn('ayse', '/policies');

  await screen.findByText(/could not be updated/);
  expect(
    screen.getByText(`Last updated ${formatInstant(ayse.cached.fetchedAt)}`),
  ).toBeOnTheScreen();
  expect(screen.getByText('Policy no. 700100101')).toBeOnTheScreen();
});

test('with no signal, the list outlasts a failed refresh and a restart', async () => {
  await phone.signIn('ayse', '/policies');
  await screen.findByText('Due soon');
  phone.device.goOffline();
  await phone.tap(/Refresh|Try again/);
  await screen.findByText(/could not be updated/);

  await phone.restart('/policies');

  await screen.findByText(/could not be updated/);
  expect(screen.getByText('Policy no. 700100101')).toBeOnTheScreen();
});

test('a refresh that found no signal is made when the signal is back', async () => {
  const ayse = await driverWithPolicies(world);
  await phone.signIn('ayse', '/policies');
  await screen.findByText('Due soon');
  phone.device.goOffline();
  await phone.tap(/Refresh|Try again/);
  await screen.findByText(/could not be updated/);
  ayse.insurerAnswers([{ ...ayse.traffic, endDate: dayInIstanbul(new Date()) }]);

  phone.device.goOnline();

  await screen.findByText('Ends today');
  expect(screen.queryByText(/could not be updated/)).not.toBeOnTheScreen();
});

test('a first fetch that fails can be tried again', async () => {
  const down = jest.spyOn(world.services.insurer, 'fetchPolicies').mockRejectedValue(new Error());
  await phone.signIn('ayse', '/policies');
  await screen.findByText(/The insurer cannot be reached/);
  down.mockRestore();

  await phone.tap(/Try again/);

  expect(await screen.findByText('Policy no. 700100101')).toBeOnTheScreen();
});
