import { act, screen, waitFor } from '@testing-library/react-native';
import { HOUR } from '@tutanak/domain';
import { mailedCode } from '@tutanak/test/account';
import { phone, world } from '@tutanak/test/app';
import { submittedReport } from '@tutanak/test/stages';

async function serverHolds(profile) {
  const ayse = await world.signIn('ayse');
  await waitFor(async () => expect(await ayse.call('GET', '/v1/me')).toMatchObject(profile));
}

test('an address is verified even if the app is killed while the code is fetched', async () => {
  await phone.signIn('ayse', '/profile/email');
  await phone.fill('Your e-mail address', 'Ayse@Example.com ');
  await phone.tap('Send a code');
  await screen.findByText(/We have sent a code/);

  await phone.restart('/profile');
  await phone.tap('E-mail');
  await phone.fill('Six-digit code', mailedCode(world));
  await phone.tap('Verify');

  expect(await screen.findByRole('button', { name: /ayse@example\.com/ })).toBeOnTheScreen();
});

test('the chosen language reaches the server, for its mail and pushes', async () => {
  await phone.signIn('ayse', '/profile');
  await serverHolds({ language: 'en' });

  await phone.tap('Türkçe', 'radio');

  await screen.findByText('Çıkış yap');
  await serverHolds({ language: 'tr' });
});

test('a notification topic can be turned off', async () => {
  await phone.signIn('ayse', '/profile/notifications');

  await phone.tap('My turn to confirm', 'switch');

  await serverHolds({ pushTopics: ['insurer'] });
});

test('allowing notifications gives the server the phone’s push token', async () => {
  await phone.signIn('ayse', '/profile/notifications');

  await phone.tap(/Allow notifications/);

  const tokens = world.services.db.$client.prepare('SELECT push_token FROM sessions').pluck();
  await waitFor(() => expect(tokens.all()).toContain(phone.device.notifications.token));
});

test('tapping the verdict’s push opens the report', async () => {
  const { driverA, report } = await submittedReport(world);
  const { notifications } = phone.device;
  await driverA.call('PUT', '/v1/me/push-token', { token: notifications.token });
  await phone.signIn('ayse');
  await world.sendVerdict(report, { status: 'accepted' });
  await world.runDueWork();

  await act(() => notifications.tap(world.services.push.sent[0].path));

  expect(await screen.findByText(report.outcome.insurerRef)).toBeOnTheScreen();
});

test('support can be called with no connection, though Profile was never opened before', async () => {
  await phone.signIn('ayse');
  await waitFor(() => expect(phone.device.stored.has('service-info')).toBe(true));
  phone.device.goOffline();
  await phone.restart('/profile');

  await phone.tap('Call support');

  expect(phone.device.handedOut).toEqual(['tel:+908500000000']);
});

test('the privacy notice opens from Welcome, with the operator’s retention period', async () => {
  world.services.settings.retentionYears = 8;
  await phone.open();

  await phone.tap('Privacy notice');

  expect(await screen.findByText(/Reports are kept for 8 years/)).toBeOnTheScreen();
});

test('the export goes to the share sheet as JSON', async () => {
  await phone.signIn('ayse', '/profile');

  await phone.tap('Export my data');

  await waitFor(() => expect(phone.device.handedOut).toHaveLength(1));
  const exported = JSON.parse(new TextDecoder().decode(phone.device.handedOut[0].bytes));
  expect(exported.account.fullName).toBe('Ayşe Deneme');
});

describe('signing out with unsent work', () => {
  async function signOutWithUnsentReport() {
    await phone.signIn('ayse', '/policies');
    await screen.findByText('20 days to renewal');
    phone.device.goOffline();
    await phone.restart();
    const id = await phone.startReport();
    await phone.restart('/profile');
    await phone.tap('Sign out');
    return id;
  }

  test('warns first', async () => {
    phone.device.agrees = false;

    await signOutWithUnsentReport();

    expect(phone.device.questions).toMatchObject([
      { title: 'Some of your work has not been sent' },
    ]);
    expect(screen.getByText('Identity number 11*******10')).toBeOnTheScreen();
  });

  test('keeps the work for the next sign-in', async () => {
    const id = await signOutWithUnsentReport();
    phone.device.goOnline();

    await phone.tap('Sign in with e-Government');

    const ayse = await world.signIn('ayse');
    await waitFor(async () => expect(await ayse.list()).toMatchObject([{ id }]));
  });
});

test('an abandoned code gives way to the address once it has expired', async () => {
  await phone.signIn('ayse', '/profile/email');
  await phone.fill('Your e-mail address', 'ayse@example.com');
  await phone.tap('Send a code');
  await screen.findByLabelText('Six-digit code');

  phone.device.clockAhead = HOUR;
  world.passTime(HOUR);
  await phone.restart('/profile/email');

  expect(await screen.findByDisplayValue('ayse@example.com')).toBeOnTheScreen();
});
