import { screen } from '@testing-library/react-native';
import { HOUR } from '@tutanak/domain';
import { phone } from '@tutanak/test/app';

async function openStartScreen(name) {
  await phone.signIn(name);
  await phone.tap('New accident report');
  await phone.answerSafetyQuestions();
}

test('the emergency page dials 112', async () => {
  await phone.signIn('ayse', '/emergency');

  await phone.tap('Call 112');

  expect(phone.device.handedOut).toEqual(['tel:112']);
});

test('the driver’s own car and the address are filled in', async () => {
  await openStartScreen('ayse');

  expect(await screen.findByRole('radio', { name: /34 DNM 101/ })).toBeChecked();
  expect(await screen.findByDisplayValue(/Bağdat Caddesi/)).toBeOnTheScreen();
});

test('a denied location asks for the address', async () => {
  phone.device.location.requestPermission = async () => false;

  await openStartScreen('ayse');

  expect(await screen.findByText('Location is not allowed. Type the address.')).toBeOnTheScreen();
});

test('a location that arrives after Start still reaches the report', async () => {
  const fix = Promise.withResolvers();
  phone.device.location.current = () => fix.promise;
  await phone.signIn('ayse');
  await phone.startReport();

  fix.resolve({ lat: 41, lng: 29 });
  await phone.goBack();

  expect(await screen.findByText(/Bağdat Caddesi/)).toBeOnTheScreen();
});

test('a mistyped plate says what is wrong with it', async () => {
  await openStartScreen('cem');

  await phone.fill('Plate', '99 abc 12');
  await phone.tap('Start the report');

  expect(await screen.findByText(/province code from 01 to 81/)).toBeOnTheScreen();
});

test('a time in the future is refused', async () => {
  await openStartScreen('ayse');

  await phone.tap('Change the date and time');
  phone.device.datePicker.onChange(new Date(Date.now() + HOUR));
  await phone.tap('Start the report');

  expect(screen.getByText(/cannot be in the future/)).toBeOnTheScreen();
});

test('a plate typed before the report exists survives a kill', async () => {
  await openStartScreen('cem');
  await phone.fill('Plate', '16 KL');

  await phone.restart('/start');
  await phone.answerSafetyQuestions();

  expect(await screen.findByDisplayValue('16 KL')).toBeOnTheScreen();
});
