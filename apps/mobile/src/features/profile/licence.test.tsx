import { screen } from '@testing-library/react-native';
import { phone } from '@tutanak/test/app';

test('a licence and phone number saved beforehand are filled into a report', async () => {
  await phone.signIn('ayse');
  await phone.tap('Add my licence');
  await phone.fill('Licence number', '104512');
  await phone.tap('B', 'radio');
  await phone.fill('Date of issue', '12/5/2015');
  await phone.fill('Phone', '(532) 123-4567');
  await phone.tap('Save');

  await phone.restart(`/reports/${await phone.startReport()}/details`);

  expect(await screen.findByDisplayValue('12.05.2015')).toBeOnTheScreen();
  expect(screen.getByText('0532 123 45 67')).toBeOnTheScreen();
});

test('Home does not ask again once the driver has said no', async () => {
  await phone.signIn('ayse');
  await phone.tap('No thanks');

  await phone.restart();

  await screen.findByText('New accident report');
  expect(screen.queryByText('Have your licence ready')).not.toBeOnTheScreen();
});
