import { screen } from '@testing-library/react-native';
import { phone, world } from '@tutanak/test/app';
import { confirmedReport, draftReport } from '@tutanak/test/stages';

test('acceptance 1: after signing in, Home shows the three tiles and "No reports yet"', async () => {
  await phone.signIn('ayse');

  for (const name of ['New accident report', 'My policies', 'Damage query']) {
    expect(screen.getByRole('button', { name })).toBeOnTheScreen();
  }
  expect(screen.getByText('No reports yet')).toBeOnTheScreen();
});

test('acceptance 3: an injury creates no report and shows the emergency message', async () => {
  await phone.signIn('ayse');

  await phone.tap('New accident report');
  await phone.tap('Yes, someone is injured');

  expect(await screen.findByText('Call 112 now')).toBeOnTheScreen();
  await phone.restart();
  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
  expect(await (await world.signIn('ayse')).list()).toEqual([]);
});

test('acceptance 4: a second user who enters the code becomes party B', async () => {
  const { driverA, report } = await draftReport(world);
  await phone.signIn('burak');

  await phone.tap('Join a report');
  await phone.answerSafetyQuestions();
  await phone.fill('Or type the 6-character code', report.invite.code);
  await phone.tap('Join');

  expect(await screen.findByText('Your driving licence')).toBeOnTheScreen();
  expect(await driverA.read(report)).toMatchObject({
    state: 'awaiting_party_b',
    parties: [{ role: 'A' }, { role: 'B', fullName: 'Burak Örnek' }],
  });
});

test('acceptance 5: editing the statement clears both confirmations and disables Submit', async () => {
  const { driverB, report } = await confirmedReport(world);
  await phone.signIn('ayse', `/reports/${report.id}/review`);
  expect(await screen.findByRole('button', { name: 'Submit' })).toBeEnabled();

  await phone.tap('Change: Circumstances');
  await phone.fill('Statement', 'I had stopped at the light.');
  await phone.tap('Continue');

  await screen.findByRole('button', { name: 'Confirm', disabled: false });
  expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  expect((await driverB.read(report)).parties.map((party) => party.confirmedAt)).toEqual([
    null,
    null,
  ]);
});

test('acceptance 8: once the insurer acknowledges, the report is submitted and shows its reference', async () => {
  const { driverA, report } = await confirmedReport(world);
  await phone.signIn('ayse', `/reports/${report.id}/review`);

  await phone.tap('Submit');
  await screen.findByText('Submitting');
  await world.runDueWork();

  expect(await screen.findByText('Submitted')).toBeOnTheScreen();
  expect(screen.getByText((await driverA.read(report)).outcome.insurerRef)).toBeOnTheScreen();
});
