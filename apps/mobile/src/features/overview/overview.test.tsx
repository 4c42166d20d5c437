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

  expect(await screen.findByText('Your share of the fault: 100%')).toBeOnTheScreen();
  expect(screen.getByText(/You may object once/)).toBeOnTheScreen();
});

async function openVerdict(name, faultShares) {
  const { report } = await submittedReport(world);
  await world.sendVerdict(report, { status: 'accepted', faultShares });
  await phone.signIn(name, `/reports/${report.id}`);
  return report;
}

test('a driver who is not at fault calls the other driver’s insurer', async () => {
  const report = await openVerdict('ayse', { A: 0, B: 100 });

  await phone.tap('Call the other driver’s insurer');

  expect(phone.device.handedOut).toEqual([`tel:${report.outcome.phones.B.claimsPhone}`]);
});

test('an insurer that gives no phone numbers is still named', async () => {
  const { insurer } = world.services;
  const submit = insurer.submitReport.bind(insurer);
  insurer.submitReport = async (...parts) => ({ ...(await submit(...parts)), phones: undefined });

  await openVerdict('ayse', { A: 0, B: 100 });

  expect(
    await screen.findByText(/Allianz Sigorta\sIts claims line is on its website/),
  ).toBeOnTheScreen();
});

test('a driver is reminded before the time to object ends', async () => {
  const report = await openVerdict('burak', { A: 0, B: 100 });

  await phone.tap('Remind me before then', 'switch');

  await waitFor(() =>
    expect(phone.device.notifications.scheduled.report).toMatchObject([
      { title: 'The time to object is ending', path: `/reports/${report.id}` },
    ]),
  );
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
  await screen.findByText('All steps');
  phone.device.goOffline();
  await phone.tap('Delete the draft');
  await screen.findByText('No reports yet');

  phone.device.goOnline();

  await waitFor(async () => expect(await driverA.list()).toEqual([]));
});
