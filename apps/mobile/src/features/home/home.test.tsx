import { screen } from '@testing-library/react-native';
import { phone, world } from '@tutanak/test/app';
import { completedReport } from '@tutanak/test/stages';

test('a car with no compulsory cover is named', async () => {
  await phone.signIn('deniz');

  expect(await screen.findByText('35 SN 405 appears uninsured')).toBeOnTheScreen();
});

test('an unfinished report gives its deadline, and goes on where it stopped', async () => {
  await completedReport(world);
  await phone.signIn('ayse');
  await screen.findByText(/due by/);

  await phone.tap('Continue');

  expect(await screen.findByText('Waiting for you to confirm')).toBeOnTheScreen();
});
