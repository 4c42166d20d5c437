import { screen, waitFor } from '@testing-library/react-native';
import { DAY } from '@tutanak/domain';
import { phone, world } from '@tutanak/test/app';
import { samplePhoto } from '@tutanak/test/media';
import { completedReport, draftReport, rejectedReport } from '@tutanak/test/stages';

async function takePhoto() {
  phone.device.camera.sees = await samplePhoto();
  await phone.tap('Take photo');
  await screen.findByText('2 of 4');
}

test('removing the wrong person shows a new code', async () => {
  const { driverA, report } = await completedReport(world);
  await phone.signIn('ayse', `/reports/${report.id}/invite`);

  await phone.tap('Wrong person?');

  await screen.findByText('Show this to the other driver');
  expect(screen.getByText((await driverA.read(report)).invite.code)).toBeOnTheScreen();
});

test('what a removed driver wrote offline reaches their own report', async () => {
  const { driverA, driverB, report } = await completedReport(world);
  await phone.signIn('burak', `/reports/${report.id}/circumstances`);
  await screen.findByLabelText(/statement/i);
  phone.device.goOffline();
  await phone.fill(/statement/i, 'Written in the tunnel.');
  await driverA.separate(report);

  phone.device.goOnline();

  await waitFor(async () => {
    const { parties } = await driverB.read((await driverB.list())[0]);
    expect(parties[0].section.statement).toBe('Written in the tunnel.');
  });
});

test('a photo that a removed driver took offline reaches their own report', async () => {
  const { driverA, driverB, report } = await completedReport(world);
  await phone.signIn('burak', `/reports/${report.id}/camera`);
  await screen.findByRole('button', { name: 'Take photo' });
  phone.device.goOffline();
  await takePhoto();
  await driverA.separate(report);

  phone.device.goOnline();

  await waitFor(async () => {
    const { media } = await driverB.read((await driverB.list())[0]);
    expect(media).toMatchObject([{ status: 'uploaded' }]);
  });
});

test('a driver who leaves is led to their own report', async () => {
  const { report } = await completedReport(world);
  await phone.signIn('burak', `/reports/${report.id}`);

  await phone.tap('Leave the report');
  await phone.tap('Open my own report');

  expect(await screen.findByText(/moved to this one, which is your own/)).toBeOnTheScreen();
});

test('a withdrawal made offline takes effect on reconnecting', async () => {
  const { report } = await completedReport(world);
  await phone.signIn('ayse', `/reports/${report.id}`);
  await screen.findByText('All steps');
  phone.device.goOffline();
  await phone.tap('Withdraw the report');

  phone.device.goOnline();

  expect(await screen.findByText('You withdrew this report')).toBeOnTheScreen();
});

test('an expired code is renewed and sent as a link', async () => {
  world.passTime(-2 * DAY);
  const driverA = await world.signIn('ayse');
  const report = await driverA.startReport({ scene: { occurredAt: world.services.now() } });
  world.passTime(2 * DAY);
  await phone.signIn('ayse', `/reports/${report.id}/invite`);

  await phone.tap('Get a new code');
  await phone.tap('Send the link');

  const { invite } = await driverA.read(report);
  expect(phone.device.handedOut[0]).toContain(`/join/${report.id}/${invite.code}`);
});

test('the plate of a driver who left is on the server before the one-sided PDF is made', async () => {
  const { driverA, report } = await draftReport(world);
  await phone.signIn('ayse', `/reports/${report.id}`);
  await phone.tap('We cannot agree, or they have left');
  await screen.findByText('Why can the other driver not take part?');
  await phone.tap('We cannot agree, or they have left');
  await phone.fill('The other vehicle’s plate', '34 kk 9');

  await phone.tap('Get the one-sided PDF');

  await waitFor(() => expect(phone.device.handedOut).toHaveLength(1));
  expect((await driverA.read(report)).parties[0].section.otherPlate).toBe('34 KK 9');
});

test('a driver who had started a report too brings its photo along', async () => {
  const { driverA, report } = await draftReport(world);
  await phone.signIn('burak');
  await phone.startReport();
  await takePhoto();
  await phone.restart(`/join/${report.id}/${report.invite.code}`);
  await phone.answerSafetyQuestions();

  await phone.tap('Bring my photos and details');

  await waitFor(async () => {
    expect((await driverA.read(report)).media).toMatchObject([{ role: 'B', status: 'uploaded' }]);
  });
});

test('a rejected report that has been corrected leads to its copy, and is not corrected again', async () => {
  const { driverB, report } = await rejectedReport(world);
  await driverB.correct(report);
  await phone.signIn('ayse');

  await phone.tap(/Rejected/);

  expect(await screen.findByText('Open the corrected report')).toBeOnTheScreen();
  expect(screen.queryByText('Correct and send again')).toBeNull();
});

test('a rejected report leads to its corrected copy', async () => {
  const { report } = await rejectedReport(world);
  await phone.signIn('burak', `/reports/${report.id}`);

  await phone.tap('Correct and send again');

  expect(await screen.findByText(/corrected copy of a rejected report/)).toBeOnTheScreen();
});

test('a driver who has withdrawn goes on with a record of their own', async () => {
  const { driverA, report } = await completedReport(world);
  await driverA.withdraw(report);
  await phone.signIn('ayse', `/reports/${report.id}/own-record`);

  await phone.tap('Add to my record');

  expect(await screen.findByText('All steps')).toBeOnTheScreen();
  expect(screen.getByText('Burak Örnek')).toBeOnTheScreen();
});

test('a record of one’s own becomes a joint report when the other driver turns up', async () => {
  const { driverA, driverB, report } = await draftReport(world);
  await driverA.saveScene(report, { aloneBecause: 'owner_absent' });
  await phone.signIn('ayse', `/reports/${report.id}/own-record`);

  await phone.tap('The other driver is here now');
  await phone.tap('On their own phone');

  await waitFor(async () => expect((await driverA.read(report)).scene.aloneBecause).toBeNull());
  expect((await driverB.scan(report)).myRole).toBe('B');
});
