import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { joinLink } from '@tutanak/domain';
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

  expect(await screen.findByRole('radio', { name: /06 ORN 202/ })).toBeChecked();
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
