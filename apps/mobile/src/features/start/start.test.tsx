import { screen } from '@testing-library/react-native';
import { DAY, HOUR } from '@tutanak/domain';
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

test('a double tap on "None of these apply" starts no report', async () => {
  await phone.signIn('ayse', '/start');
  await phone.tap('No, nobody is injured');

  await phone.doubleTap('None of these apply', 'Start the report');

  expect(phone.session.reports.list.getState()).toEqual([]);
});

test('a rough position fills nothing in, and says why', async () => {
  phone.device.location.current = async () => 'approximate';

  await openStartScreen('ayse');

  expect(await screen.findByText(/only a rough position/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Place of the accident')).toHaveDisplayValue('');
});

test('the phone’s position is dropped from an accident of nine days ago', async () => {
  await openStartScreen('ayse');
  await screen.findByText('Your location is attached');
  await phone.tap('Change the date and time');

  phone.device.datePicker.onChange(new Date(Date.now() - 9 * DAY));

  expect(await screen.findByText('Use my location')).toBeOnTheScreen();
});

test.each([
  ['Only one vehicle is involved', 'Tell your kasko insurer'],
  ['Three or more vehicles are involved', 'Fill in paper forms'],
  ['A vehicle has no traffic insurance', 'Call 112 for the police'],
])('"%s" says what to do, and leads to a record of one’s own', async (situation, advice) => {
  await phone.open('/start');
  await phone.tap('No, nobody is injured');
  await phone.tap(situation);
  await screen.findByText(advice);

  await phone.tap('Keep my own record');
  await phone.tap('Continue');

  expect(phone.session.reports.list.getState()).toMatchObject([{ isOwnRecord: true }]);
});
