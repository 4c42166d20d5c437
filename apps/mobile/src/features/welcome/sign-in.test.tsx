import { screen, waitFor } from '@testing-library/react-native';
import { DAY, HOUR } from '@tutanak/domain';
import { phone, world } from '@tutanak/test/app';
import { draftReport, driverWithPolicies } from '@tutanak/test/stages';

test('closing the sheet says that the sign-in was cancelled', async () => {
  await phone.open();

  await phone.tap('Sign in with e-Government');

  expect(await screen.findByText('Sign-in cancelled')).toBeOnTheScreen();
});

test('a sign-in that could not reach the server offers a retry', async () => {
  phone.device.identity = 'ayse';
  phone.device.goOffline();
  await phone.open();
  await phone.tap('Sign in with e-Government');
  await screen.findByText(/could not be reached/);

  phone.device.goOnline();
  await phone.tap('Try again');

  expect(await screen.findByText('New accident report')).toBeOnTheScreen();
});

test('a sign-in finishes from the deep link after the app was killed', async () => {
  const sheet = Promise.withResolvers();
  phone.device.signInSheet.open = (url) => new Promise(() => sheet.resolve(url));
  await phone.open();
  await phone.tap('Sign in with e-Government');
  const deepLink = new URL(await world.chooseIdentity(await sheet.promise, 'ayse'));

  await phone.restart(`/welcome${deepLink.search}`);

  expect(await screen.findByText('New accident report')).toBeOnTheScreen();
});

test('the refresh token is in the keychain and nowhere else', async () => {
  await phone.signIn('ayse');

  const [refreshToken] = phone.device.secrets.values();
  expect(refreshToken).toEqual(expect.any(String));
  expect([...phone.device.stored.values()].join()).not.toContain(refreshToken);
});

test('an expired access token is refreshed unnoticed', async () => {
  await phone.signIn('ayse');
  world.passTime(HOUR);
  await draftReport(world);

  await phone.tap('My reports');

  expect(await screen.findByText('Draft')).toBeOnTheScreen();
});

test('a keychain that fails once at launch is not a sign-out', async () => {
  await phone.signIn('ayse');
  await draftReport(world);
  jest.spyOn(phone.device.keychain, 'get').mockRejectedValueOnce(new Error('locked'));

  await phone.restart();

  expect(await screen.findByText('You have an unfinished report')).toBeOnTheScreen();
  expect(screen.queryByText('Sign in again')).not.toBeOnTheScreen();
});

test('a report drafted after the sign-in expired is sent after the next one', async () => {
  await phone.signIn('ayse');
  await phone.startReport();
  world.passTime(181 * DAY);
  await phone.restart();
  const id = await phone.startReport();
  await phone.restart();

  await phone.tap(/Sign in again/);
  await phone.tap('Sign in with e-Government');

  const driver = await world.signIn('ayse');
  await waitFor(async () =>
    expect((await driver.read({ id })).parties[0].section.plate).toBe('34DNM101'),
  );
});

test('signing in again catches up with what changed meanwhile', async () => {
  await phone.signIn('ayse');
  phone.device.secrets.clear();
  await phone.restart();
  await phone.tap(/Sign in again/);
  const ayse = await driverWithPolicies(world);
  await ayse.remind(ayse.comprehensive);

  await phone.tap('Sign in with e-Government');

  await waitFor(() => expect(phone.device.notifications.scheduled.renewal).toHaveLength(1));
});
