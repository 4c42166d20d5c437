import { screen, waitFor } from '@testing-library/react-native';
import { phone, world } from '@tutanak/test/app';
import { completedReport } from '@tutanak/test/stages';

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
