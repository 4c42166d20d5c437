import { screen, waitFor } from '@testing-library/react-native';
import { phone, world } from '@tutanak/test/app';
import { draftReport, submittedReport } from '@tutanak/test/stages';

test('a rejection appears with its reason', async () => {
  const { report } = await submittedReport(world);
  await phone.signIn('burak', `/reports/${report.id}`);

  await world.sendVerdict(report, { status: 'rejected', reason: 'Poliçe iptal edilmiş.' });

  expect(await screen.findByText('Poliçe iptal edilmiş.')).toBeOnTheScreen();
});

test('fault shares appear with how to object', async () => {
  const { report } = await submittedReport(world);
  await world.sendVerdict(report, { status: 'accepted', faultShares: { A: 0, B: 100 } });

  await phone.signIn('burak', `/reports/${report.id}`);

  expect(await screen.findByText('100%')).toBeOnTheScreen();
  expect(screen.getByText(/You may object once/)).toBeOnTheScreen();
});

test('the PDF goes to the share sheet', async () => {
  const { report } = await submittedReport(world);
  await phone.signIn('ayse', `/reports/${report.id}`);

  await phone.tap('Save or share the PDF');

  await waitFor(() => expect(phone.device.handedOut).toHaveLength(1));
  expect(Buffer.from(phone.device.handedOut[0].bytes).toString('latin1')).toMatch(/^%PDF/);
});

test('a draft that is deleted offline is deleted on the server later', async () => {
  const { driverA, report } = await draftReport(world);
  await phone.signIn('ayse', `/reports/${report.id}`);
  await screen.findByText('Your steps');
  phone.device.goOffline();
  await phone.tap('Delete the draft');
  await screen.findByText('No reports yet');

  phone.device.goOnline();

  await waitFor(async () => expect(await driverA.list()).toEqual([]));
});
