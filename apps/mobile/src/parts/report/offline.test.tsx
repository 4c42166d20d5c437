import { screen, waitFor } from '@testing-library/react-native';
import { phone, world } from '@tutanak/test/app';
import { confirmedReport, draftReport } from '@tutanak/test/stages';

async function reviewOffline() {
  const stage = await confirmedReport(world);
  await phone.signIn('ayse', `/reports/${stage.report.id}/review`);
  await screen.findByText('What confirming means');
  phone.device.goOffline();
  return stage;
}

test('with no connection a driver opens the app, starts a report and shows its QR code', async () => {
  await phone.signIn('ayse');
  await waitFor(() => expect([...phone.device.stored.values()].join()).toContain('34DNM101'));
  phone.device.goOffline();
  await phone.restart();

  await phone.restart(`/reports/${await phone.startReport()}/invite`);

  expect(await screen.findByLabelText('QR code to join')).toBeOnTheScreen();
  expect(await screen.findByText(/on this phone only/)).toBeOnTheScreen();
});

test('killing the app loses no half-typed value', async () => {
  const { report } = await draftReport(world);
  await phone.signIn('ayse', `/reports/${report.id}/details`);
  await phone.fill('Date of issue', '12.0');

  await phone.restart(`/reports/${report.id}/details`);

  expect(await screen.findByDisplayValue('12.0')).toBeOnTheScreen();
});

test('Submit without a connection says so, and goes out after a restart', async () => {
  const { driverB, report } = await reviewOffline();
  await phone.tap('Submit');
  await screen.findByText('No connection – will retry');
  await phone.restart();

  phone.device.goOnline();

  await waitFor(async () => expect((await driverB.read(report)).state).toBe('submitting'));
});

test('an edit that arrives after Submit stays visible as not included', async () => {
  const { driverB, report } = await reviewOffline();
  await phone.tap('Change: Circumstances');
  await phone.fill('Statement', 'One more thing.');
  await driverB.submit(report);

  phone.device.goOnline();

  expect(await screen.findByText('Not included')).toBeOnTheScreen();
  expect(screen.getByText(/One more thing/)).toBeOnTheScreen();
});

test('a code that clashes with a live one is replaced', async () => {
  await (await world.signIn('burak')).startReport({ joinCode: '000000' });
  await phone.signIn('ayse');
  const { randomBytes } = phone.device;
  const codes = [new Uint8Array(6), new Uint8Array(6).fill(1)];
  phone.device.randomBytes = (count) => (count === 6 ? codes.shift() : randomBytes(count));

  await phone.restart(`/reports/${await phone.startReport()}/invite`);

  expect(await screen.findByText('111111')).toBeOnTheScreen();
});

test('Home says that the other driver’s edit has cancelled a waiting Submit', async () => {
  const { driverB, report } = await reviewOffline();
  await phone.tap('Submit');
  await phone.restart();

  await driverB.saveParty(report, { statement: 'One more thing.' });
  phone.device.goOnline();

  expect(
    await screen.findByText(/not submitted, because the other driver changed it/),
  ).toBeOnTheScreen();
});

test('whoever pockets the phone with unsent work is reminded, unless it gets through', async () => {
  phone.device.notifications.status = 'granted';
  const { scheduled } = phone.device.notifications;
  await reviewOffline();
  await phone.tap('Submit');

  phone.device.leaveApp();
  expect(scheduled.pocket).toMatchObject([{ title: 'Your report has not been sent yet' }]);

  phone.device.goOnline();
  await waitFor(() => expect(scheduled.pocket).toEqual([]));
});

test('a full phone says so at the first keystroke', async () => {
  const { report } = await draftReport(world);
  await phone.signIn('ayse', `/reports/${report.id}/details`);
  await screen.findByLabelText('Licence number');
  jest.spyOn(phone.device.storage, 'set').mockImplementation(() => {
    throw new Error('database or disk is full');
  });

  await phone.fill('Licence number', '1');

  expect(screen.getByText('Your phone is full')).toBeOnTheScreen();
});
