import { screen, waitFor } from '@testing-library/react-native';
import { phone } from '@tutanak/test/app';

async function startSignedOut() {
  await phone.open();
  await phone.tap('I have just had an accident');
  await phone.answerSafetyQuestions();
  await phone.tap('Start the report');
  await phone.tap('Continue');
}

async function typeWhoTheyAre() {
  await phone.tap('On this phone');
  await phone.fill('Turkish identity number', '11111111110');
}

test('someone with no e-Government is told at the start that they cannot send', async () => {
  await phone.open('/start');

  await phone.answerSafetyQuestions();

  expect(await screen.findByText(/Without e-Government you cannot send it/)).toBeOnTheScreen();
});

test('the report does not reopen with another identity number', async () => {
  await startSignedOut();
  await typeWhoTheyAre();
  await phone.restart();
  await phone.tap(/Unsent report/);

  await phone.fill('Turkish identity number', '22222222220');
  await phone.tap('Open');

  expect(await screen.findByText('That is not the number in this report.')).toBeOnTheScreen();
});

test('signing in to invite leads on to the code', async () => {
  await startSignedOut();
  await typeWhoTheyAre();
  await phone.goBack();
  await phone.tap('On their own phone');
  phone.device.identity = 'ayse';

  await phone.tap('Sign in with e-Government');

  expect(await screen.findByText(/Valid until/)).toBeOnTheScreen();
});

test('before a number is typed, whoever signs in is asked whether the report is theirs', async () => {
  await startSignedOut();
  await phone.kill();
  await phone.signIn('ayse');

  await phone.tap('Yes, it is mine');

  expect(await screen.findByText('You have an unfinished report')).toBeOnTheScreen();
});

test('the driver is reminded before the five days end', async () => {
  phone.device.notifications.status = 'granted';

  await startSignedOut();

  await waitFor(() =>
    expect(phone.device.notifications.scheduled.signed_out).toMatchObject([
      { title: 'Your accident report is still unsent' },
    ]),
  );
});
