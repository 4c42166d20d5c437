import { screen } from '@testing-library/react-native';
import { phone, world } from '@tutanak/test/app';
import { submittedReport } from '@tutanak/test/stages';

test('My reports is filtered by state', async () => {
  const { driverA } = await submittedReport(world);
  await driverA.startReport({ scene: { addressText: 'Moda Caddesi' } });
  await phone.signIn('ayse', '/reports');

  await phone.tap('Draft', 'radio');

  expect(screen.getByText(/Moda Caddesi/)).toBeOnTheScreen();
  expect(screen.queryByText(/Bağdat Caddesi/)).not.toBeOnTheScreen();
});

test('an empty list offers to start a report', async () => {
  await phone.signIn('ayse', '/reports');

  await phone.tap('New accident report');

  expect(await screen.findByText('Was anyone injured?')).toBeOnTheScreen();
});
