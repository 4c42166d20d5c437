import { screen, waitFor } from '@testing-library/react-native';
import { phone, world } from '@tutanak/test/app';
import { draftReport } from '@tutanak/test/stages';

async function reportedCrashes() {
  const { reports } = world.services.monitor;
  await waitFor(() => expect(reports).not.toHaveLength(0));
  return reports.map(([{ message }]) => message);
}

async function openBrokenScreen() {
  // React prints each error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  phone.device.QrScanner = () => {
    throw new Error('The camera broke');
  };
  await phone.signIn('burak', '/join');
  await phone.answerSafetyQuestions();
  await screen.findByText('The app ran into a problem');
}

afterEach(() => jest.restoreAllMocks());

test('a screen that breaks offers the way back to Home', async () => {
  await openBrokenScreen();

  await phone.tap('Back to Home');

  expect(await screen.findByText('New accident report')).toBeVisible();
});

test('a screen that breaks is reported', async () => {
  await openBrokenScreen();

  expect(await reportedCrashes()).toEqual(['The camera broke']);
});

test('an error that ended the app offline is reported once it is back', async () => {
  await phone.signIn('ayse');
  phone.device.goOffline();
  phone.device.throwUncaught(new Error('Out of memory'));
  await phone.restart();

  phone.device.goOnline();

  expect(await reportedCrashes()).toEqual(['Out of memory']);
});

test('an identity number in an error is not even stored', async () => {
  await phone.open();

  phone.device.throwUncaught(new Error('Cannot read 11111111110'));

  expect(phone.device.stored.get('crashes')).toContain('Cannot read [redacted]');
  expect(phone.device.stored.get('crashes')).not.toContain('11111111110');
});

async function syncWithBug() {
  const { report } = await draftReport(world);
  await phone.signIn('ayse', `/reports/${report.id}`);
  await screen.findByText('All steps');
  const { api, syncLoop } = phone.session;
  api.readReportIfChanged = () => undefined.version;
  await syncLoop.run();
  await syncLoop.run();
}

test('a bug in the sync loop is reported, once', async () => {
  await syncWithBug();

  expect(await reportedCrashes()).toEqual([expect.stringContaining('version')]);
});

test('a bug in the sync loop is not blamed on the server', async () => {
  await syncWithBug();

  expect(await screen.findByText(/The app ran into a problem/)).toBeVisible();
});
