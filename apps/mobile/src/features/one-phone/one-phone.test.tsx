import { act, screen, waitFor } from '@testing-library/react-native';
import { phone, world } from '@tutanak/test/app';
import { sampleSignature, SECTION_A, SECTION_B } from '@tutanak/test/samples';
import { draftReport, signedReport } from '@tutanak/test/stages';
import { IDENTITIES } from '../../../../../dev/identities.ts';
import { signReport } from '../../reports/commands/one-phone.ts';
import { withGuest } from '../../reports/one-phone.ts';

async function handOver() {
  const { driverA, report } = await draftReport(world);
  await driverA.saveParty(report, SECTION_A);
  await phone.signIn('ayse', `/reports/${report.id}/other-driver`);
  await phone.tap('On this phone');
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

  await phone.tap('I have my phone back');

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

test('a guest cannot give the owner’s number', async () => {
  await handOver();
  await typeIdentityNumber(IDENTITIES.ayse.nationalId);
  await phone.fill('Full name', 'Burak Örnek');
  await phone.fill('Phone', '5000000002');

  await phone.tap('It is my own: check it');
  await waitFor(() => expect(phone.device.requests).toContain('POST /v1/me/identity-check'));
  await screen.findByRole('button', { name: 'It is my own: check it', disabled: false });
  await phone.tap('Continue');

  expect(screen.getByText(/the number of this phone’s owner/)).toBeOnTheScreen();
});

test('a guest’s half-typed number survives a kill', async () => {
  await handOver();
  await typeIdentityNumber('222222');

  await phone.restart();
  await phone.tap('Fill in my part');
  await phone.answerSafetyQuestions();

  expect(await screen.findByDisplayValue('222222')).toBeOnTheScreen();
});

test('a guest switches language, and the owner gets their own back', async () => {
  await handOver();

  await act(() => phone.runtime.i18n.changeLanguage('tr'));
  await phone.tap('Telefonu geri aldım');

  expect(await screen.findByText('Hand the phone over')).toBeOnTheScreen();
});

test('a guest is told before signing that the report will be sent', async () => {
  await reviewAsGuest(await handOver());

  await phone.tap('Go on to sign');

  expect(await screen.findByText(/goes to the insurers with your identity/)).toBeOnTheScreen();
});

test('a guest who cannot draw types their name, and gets a summary to photograph', async () => {
  await reviewAsGuest(await handOver());
  await phone.tap('Go on to sign');

  await phone.tap('I cannot draw');
  await phone.fill(/Type your full name/, 'burak ornek');
  await phone.tap('Sign');

  await screen.findByText('Photograph this summary');
  for (const fact of [
    'Ayşe Deneme',
    '0500 000 00 01',
    '34 DNM 101',
    'Anadolu Sigorta',
    '700100101',
  ])
    expect(screen.getByText(fact)).toBeOnTheScreen();
});

test('an old claim link leads a guest to their reports, where they can disown one', async () => {
  const { report } = await signedReport(world);
  await phone.signIn('burak', `/claim/${report.id}`);

  await phone.tap(/Submitting/);
  await phone.tap('This was not me');

  expect(await screen.findByText(/You have told our support team/)).toBeOnTheScreen();
});

test('the owner is asked before any change that would void the guest’s signature', async () => {
  const report = await handOver();
  await reviewAsGuest(report);
  await act(() => signReport(phone.session, report.id, sampleSignature(3)));
  await phone.restart();
  await phone.tap('I have my phone back');
  await screen.findByText('Go on to sign');
  expect(screen.queryByText('Change')).toBeNull();

  await phone.tap('Change the report');

  expect(phone.device.questions).toHaveLength(1);
  expect(await screen.findByLabelText('Change: Circumstances')).toBeOnTheScreen();
});
