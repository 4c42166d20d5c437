import { screen, waitFor } from '@testing-library/react-native';
import { phone, world } from '@tutanak/test/app';
import { accountOf } from '@tutanak/test/sample-accounts';
import { completedReport, joinedReport } from '@tutanak/test/stages';

test('buttons move and turn the car', async () => {
  const { driverA, report } = await completedReport(world);
  const { car } = report.parties[0].section;
  await phone.signIn('ayse', `/reports/${report.id}/sketch`);

  await phone.tap('Move left');
  await phone.tap('Turn left');

  await waitFor(async () =>
    expect((await driverA.read(report)).parties[0].section.car).toEqual({
      ...car,
      x: car.x - 8,
      heading: 345,
    }),
  );
});

test('on another kind of road the car has to be placed again', async () => {
  const { report } = await completedReport(world);
  await phone.signIn('ayse', `/reports/${report.id}/sketch`);

  await phone.tap('Roundabout', 'radio');
  await phone.tap('Continue');

  expect(await screen.findByText(/Place it again on this one/)).toBeOnTheScreen();
});

test('driver B, who pictured it first, moves their car on that picture’s road', async () => {
  const { driverB, report } = await joinedReport(world);
  const account = accountOf('roundabout', 'first');
  await driverB.saveParty(report, account);
  await phone.signIn('burak', `/reports/${report.id}/sketch`);

  await phone.tap('Move left');

  await waitFor(async () =>
    expect((await driverB.read(report)).parties[1].section.car).toEqual({
      ...account.car,
      x: account.car.x - 8,
    }),
  );
});

test('a motorcycle is not asked about its roof', async () => {
  const { report } = await completedReport(world);
  await phone.signIn('ayse', `/reports/${report.id}/damage`);

  await phone.tap('Motorcycle', 'radio');
  await phone.tap('Choose from a list');

  expect(screen.getByRole('checkbox', { name: 'Rear' })).toBeChecked();
  expect(screen.queryByText('Roof')).toBeNull();
});
