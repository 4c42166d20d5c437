import { screen, waitFor } from '@testing-library/react-native';
import { requestDeletion } from '@tutanak/test/account';
import { phone, world } from '@tutanak/test/app';
import { draftReport, driverWithPolicies } from '@tutanak/test/stages';

async function signInDuringDeletion() {
  await requestDeletion((await draftReport(world)).driverA);
  phone.device.identity = 'ayse';
  await phone.open();
  await phone.tap('Sign in with e-Government');
}

test('a deletion request erases the user from the phone at once', async () => {
  const ayse = await driverWithPolicies(world);
  await ayse.remind(ayse.comprehensive);
  await phone.signIn('ayse');
  await phone.startReport();
  await phone.restart('/profile/deletion');
  const { device } = phone;
  await waitFor(() => expect(device.notifications.scheduled.renewal).toHaveLength(1));
  const { id } = phone.runtime.auth.session.getState().account;
  const eraseFolder = jest.spyOn(device.files, 'eraseFolder');

  await phone.tap('Request deletion');

  await screen.findByText(/has been erased from this phone/);
  expect([...device.stored.keys()].filter((key) => key.includes(id))).toEqual([]);
  expect([...device.stored.values()].join()).not.toContain('Ayşe');
  expect(device.secrets.size).toBe(0);
  expect(device.notifications.scheduled.renewal).toEqual([]);
  expect(eraseFolder).toHaveBeenCalledWith(`users/${id}`);
});

test('a request that does not reach the server erases nothing', async () => {
  await phone.signIn('ayse');
  await phone.startReport();
  phone.device.goOffline();
  await phone.restart('/profile/deletion');

  await phone.tap('Request deletion');

  await screen.findByText('No connection. Try again when you are online.');
  await phone.restart();
  expect(await screen.findByText('You have an unfinished report')).toBeOnTheScreen();
});

test('keeping the account at the next sign-in brings its reports back', async () => {
  await signInDuringDeletion();

  await phone.tap('Keep my account');

  expect(await screen.findByText('You have an unfinished report')).toBeOnTheScreen();
});

test('not keeping the account signs out and leaves the request standing', async () => {
  await signInDuringDeletion();

  await phone.tap('Delete it, and sign out');

  await screen.findByText(/We have your deletion request/);
  expect((await world.signIn('ayse')).session.account.deletionRequestedAt).not.toBeNull();
});

test('a request whose reply is lost is finished all the same', async () => {
  await phone.signIn('ayse');
  const { network } = phone.device;
  const { fetch } = network;
  network.fetch = async (request) => {
    const response = await fetch(request);
    if (request.url.endsWith('/me/deletion')) throw new TypeError('Network request failed');
    return response;
  };
  await phone.restart('/profile/deletion');

  await phone.tap('Request deletion');

  expect(await screen.findByText(/We have your deletion request/)).toBeOnTheScreen();
});

test('"Delete it" makes the request, though another phone has kept the account', async () => {
  await signInDuringDeletion();
  await screen.findByText('Keep your account?');
  await (await world.signIn('ayse')).call('DELETE', '/v1/me/deletion');

  await phone.tap('Delete it, and sign out');

  await screen.findByText(/We have your deletion request/);
  expect((await world.signIn('ayse')).session.account.deletionRequestedAt).not.toBeNull();
});
