import { screen, waitFor } from '@testing-library/react-native';
import { phone } from '@tutanak/test/app';

test('a licence and phone number typed beforehand are filled into a report', async () => {
  await phone.signIn('ayse');
  await phone.tap('Add my licence');
  await phone.fill('Licence number', '104512');
  await phone.tap('B', 'radio');
  await phone.fill('Date of issue', '12/5/2015');
  await phone.fill('Phone', '(532) 123-4567');
  await phone.goBack();

  await phone.restart(`/reports/${await phone.startReport()}/details`);

  expect(await screen.findByText('104512 · B · 12.05.2015')).toBeOnTheScreen();
  expect(screen.getByText('0532 123 45 67')).toBeOnTheScreen();
});

test('a saved licence can be removed', async () => {
  await phone.signIn('ayse', '/licence');
  await phone.fill('Licence number', '104512');

  await phone.tap('Remove my licence');
  await phone.goBack();

  expect(await screen.findByText('Have your licence ready')).toBeOnTheScreen();
});

test('a car is saved from the empty list of policies, and can be removed', async () => {
  await phone.signIn('cem', '/policies');
  await phone.tap('Add');
  await phone.fill('Plate', '16 klm 45');
  await phone.fill('Make', 'Fiat');
  await phone.fill('Model', 'Doblo');
  await phone.tap('Save');

  await phone.tap('Remove: 16 KLM 45');

  await waitFor(() => expect(screen.queryByText('16 KLM 45')).toBeNull());
});

test('Home does not ask again once the driver has said no', async () => {
  await phone.signIn('ayse');
  await phone.tap('No thanks');

  await phone.restart();

  await screen.findByText('New accident report');
  expect(screen.queryByText('Have your licence ready')).not.toBeOnTheScreen();
});
