import { randomUUID } from 'node:crypto';
import { screen, waitFor } from '@testing-library/react-native';
import { DAY, joinLink } from '@tutanak/domain';
import { phone, world } from '@tutanak/test/app';
import { draftReport } from '@tutanak/test/stages';

async function scan(reportId, code) {
  await phone.tap('Join a report');
  await phone.answerSafetyQuestions();
  await phone.scan(joinLink(world.url, reportId, code));
}

test('scanning leads to details that are filled in from the policy', async () => {
  const { report } = await draftReport(world);
  await phone.signIn('burak');

  await scan(report.id, report.invite.code);

  expect(await screen.findByText('Renault · Clio')).toBeOnTheScreen();
});

test('a link that is opened while signed out survives the sign-in', async () => {
  const { report } = await draftReport(world);
  phone.device.identity = 'burak';
  await phone.open(`/join/${report.id}/${report.invite.code}`);

  await phone.tap('Sign in with e-Government');
  await phone.answerSafetyQuestions();

  expect(await screen.findByText('Your driving licence')).toBeOnTheScreen();
});

test('joining without a connection says so, and succeeds when it returns', async () => {
  const { report } = await draftReport(world);
  await phone.signIn('burak');
  phone.device.goOffline();
  await scan(report.id, report.invite.code);
  await screen.findByText('No connection – will retry');

  phone.device.goOnline();

  expect(await screen.findByText('Your driving licence')).toBeOnTheScreen();
});

test('a scanned link waits, even through a restart, for the draft to reach the server', async () => {
  const draft = { id: randomUUID(), joinCode: 'ABC123' };
  await phone.signIn('burak');
  await scan(draft.id, draft.joinCode);
  await screen.findByText('The other driver’s phone is not online yet');
  await phone.restart();

  await (await world.signIn('ayse')).startReport(draft);

  expect(await screen.findByText(/You have joined the report/)).toBeOnTheScreen();
});

test('a link opens its own report, though an earlier join was never opened', async () => {
  const { driverA, report: earlier } = await draftReport(world);
  await phone.signIn('burak');
  phone.session.joining.begin({ reportId: earlier.id, code: earlier.invite.code });
  await screen.findByText(/You have joined the report/);
  const report = await driverA.startReport();

  await phone.restart(`/join/${report.id}/${report.invite.code}`);
  await phone.answerSafetyQuestions();
  await phone.fill('Licence number', '208833');

  await waitFor(async () =>
    expect((await driverA.read(report)).parties[1].section.licenceNo).toBe('208833'),
  );
});

test('Welcome names an invitation that was just opened', async () => {
  await phone.open(`/join/${randomUUID()}/ABC123`);

  expect(await screen.findByText(/You have been invited/)).toBeOnTheScreen();
});

test('whoever signs in a month after a link was opened lands at Home', async () => {
  await phone.open(`/join/${randomUUID()}/ABC123`);
  await screen.findByText(/You have been invited/);
  phone.device.clockAhead = 30 * DAY;
  await phone.kill();

  await phone.signIn('cem');

  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
  expect(screen.queryByText('Was anyone injured?')).toBeNull();
});

test('saying that someone is injured calls off a join that is waiting', async () => {
  await phone.signIn('burak');
  await scan(randomUUID(), 'ABC123');
  await phone.restart('/start');

  await phone.tap('Yes, someone is injured');

  expect(phone.session.joining.attempt.getState()).toBeNull();
});

test('driver A, offline, is told that the typed code does not work yet', async () => {
  await phone.signIn('ayse');
  await screen.findByText(/20 days/);
  phone.device.goOffline();

  await phone.restart(`/reports/${await phone.startReport()}/invite`);

  expect(await screen.findByText(/works only once your phone is online/)).toBeOnTheScreen();
});

test('driver B, whose typed code is not known, is told that scanning works', async () => {
  await phone.signIn('burak', '/join');
  await phone.answerSafetyQuestions();

  await phone.fill('Or type the 6-character code', 'abc123');
  await phone.tap('Join');

  expect(await screen.findByText(/scan the QR code instead/)).toBeOnTheScreen();
});

test('the screen is bright and awake for as long as it shows the QR code', async () => {
  const { report } = await draftReport(world);
  await phone.signIn('ayse', `/reports/${report.id}/invite`);
  await waitFor(() => expect(phone.device.holds).toEqual({ awake: 1, bright: 1 }));

  await phone.tap('Continue');

  await waitFor(() => expect(phone.device.holds).toEqual({ awake: 0, bright: 0 }));
});
