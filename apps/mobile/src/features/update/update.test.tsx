import { screen, waitFor } from '@testing-library/react-native';
import { OLDEST_APP_VERSION } from '@tutanak/domain';
import { phone, world } from '@tutanak/test/app';
import { completedReport } from '@tutanak/test/stages';

async function editWithOldApp() {
  const stage = await completedReport(world);
  await phone.signIn('ayse', `/reports/${stage.report.id}/circumstances`);
  await screen.findByLabelText('Statement');
  phone.device.goOffline();
  await phone.fill('Statement', 'It was raining.');
  await phone.kill();
  phone.device.appVersion = '1.9.0';
  phone.device.goOnline();
  await phone.open();
  await screen.findByText('Please update');
  return stage;
}

test('an app that is too old leads to its store', async () => {
  await editWithOldApp();

  await phone.tap('Update');

  expect(phone.device.handedOut).toEqual(['https://store.example/tutanak']);
});

test('what an old app could not send goes out after the update', async () => {
  const { driverA, report } = await editWithOldApp();

  phone.device.appVersion = OLDEST_APP_VERSION;
  await phone.restart();

  await waitFor(async () =>
    expect((await driverA.read(report)).parties[0].section.statement).toBe('It was raining.'),
  );
});
