import { act, screen } from '@testing-library/react-native';
import { phone, world } from '@tutanak/test/app';
import { SECTION_A, SECTION_B } from '@tutanak/test/samples';
import { draftReport, signedReport } from '@tutanak/test/stages';
import { withGuest } from '../../reports/one-phone.ts';

async function handOver() {
  const { driverA, report } = await draftReport(world);
  await driverA.saveParty(report, SECTION_A);
  await phone.signIn('ayse', `/reports/${report.id}/invite`);
  await phone.tap('The other driver can’t use the app now');
  await phone.tap('Hand the phone over');
  return report;
}

async function typeIdentityNumber(typed) {
  await phone.tap('Fill in my part');
  await phone.answerSafetyQuestions();
  await phone.fill('Turkish identity number', typed);
}

async function reviewAsGuest({ id }) {
  const section = { ...SECTION_B, phone: '+905000000002' };
  const guest = { fullName: 'Burak Örnek', maskedId: '22*******20', section };
  const { reports } = phone.runtime.auth.session.getState();
  await act(() => reports.edit(id, (document) => withGuest(document, guest)));
  await phone.tap('Fill in my part');
}

test('a guest who restarts the app at the owner’s policies is turned back', async () => {
  await handOver();

  await phone.restart('/policies');

  expect(await screen.findByText('Your turn, driver B')).toBeOnTheScreen();
  expect(screen.queryByText(/Anadolu/, { includeHiddenElements: true })).toBeNull();
});

test('a guest is not offered the owner’s vehicles', async () => {
  const { id } = await handOver();

  await phone.restart(`/reports/${id}/details`);

  await screen.findByLabelText('Plate');
  expect(screen.queryByText(/Egea/)).toBeNull();
});

test('only whoever can unlock the phone takes it back', async () => {
  await handOver();
  phone.device.screenLock.isOwner = async () => false;

  await phone.tap('This is my phone');

  expect(screen.getByText('Your turn, driver B')).toBeOnTheScreen();
});

test('the guest’s identity number is kept in the keychain and nowhere else', async () => {
  await handOver();

  await typeIdentityNumber('222 222 222 20');

  expect([...phone.device.secrets.values()]).toContain('22222222220');
  expect([...phone.device.stored.values()].join()).not.toContain('22222222220');
});

test('a mistyped identity number is pointed out', async () => {
  await handOver();
  await typeIdentityNumber('22222222221');

  await phone.tap('Continue');

  expect(screen.getByText(/One of the digits is wrong/)).toBeOnTheScreen();
});

test('a report that changes after the guest has read it cannot be signed unread', async () => {
  const report = await handOver();
  await reviewAsGuest(report);
  await phone.tap('Go on to sign');
  await screen.findByLabelText('Signature pad');

  await (await world.signIn('ayse')).saveParty(report, { statement: 'From my tablet.' });

  expect(await screen.findByText('The report has changed')).toBeOnTheScreen();
  expect(screen.queryByLabelText('Signature pad')).toBeNull();
});

test('someone else who opens the claim link is told why it is not theirs', async () => {
  const { report } = await signedReport(world);

  await phone.signIn('cem', `/claim/${report.id}`);

  expect(await screen.findByText(/signed with another identity number/)).toBeOnTheScreen();
});
