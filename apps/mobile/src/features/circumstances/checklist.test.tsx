import { screen } from '@testing-library/react-native';
import { phone, world } from '@tutanak/test/app';
import { completedReport } from '@tutanak/test/stages';

test('removing a tick removes its sentence', async () => {
  const { report } = await completedReport(world);
  await phone.signIn('ayse', `/reports/${report.id}/circumstances`);
  await screen.findByText(/^I was waiting in traffic/);

  await phone.tap('Was waiting in traffic', 'checkbox');

  expect(screen.getByText('The other vehicle ran into the rear of mine.')).toBeOnTheScreen();
});

test('a fact that is no longer offered still shows where it is ticked', async () => {
  const { driverA, report } = await completedReport(world);
  await driverA.saveParty(report, { circumstances: ['missed_priority'] });

  await phone.signIn('ayse', `/reports/${report.id}/circumstances`);

  expect(
    await screen.findByRole('checkbox', { name: 'Passed a priority sign or red light' }),
  ).toBeChecked();
});
