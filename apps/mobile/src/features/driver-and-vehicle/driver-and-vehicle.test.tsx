import { screen, waitFor } from '@testing-library/react-native';
import { phone, world } from '@tutanak/test/app';
import { completedReport, draftReport } from '@tutanak/test/stages';

async function openDetails() {
  const { driverA, report } = await draftReport(world);
  await phone.signIn('ayse', `/reports/${report.id}/details`);
  const sectionOnServer = async () => (await driverA.read(report)).parties[0].section;
  return { driverA, sectionOnServer };
}

test('an insurer is found however its name is capitalised', async () => {
  const { sectionOnServer } = await openDetails();

  await phone.tap('Choose the insurer');
  await phone.fill('Search insurers', 'ALLİANZ');
  await phone.tap('Allianz Sigorta', 'radio');

  await waitFor(async () => expect(await sectionOnServer()).toMatchObject({ insurerCode: '045' }));
});

test('an insurer that is not listed is typed by name', async () => {
  const { sectionOnServer } = await openDetails();

  await phone.tap('Choose the insurer');
  await phone.tap('Other: type the name');
  await phone.fill('Insurer', 'Örnek Sigorta');

  await waitFor(async () =>
    expect(await sectionOnServer()).toMatchObject({
      insurerCode: '',
      insurerName: 'Örnek Sigorta',
    }),
  );
});

test('Continue keeps a wrong date and says how to mend it', async () => {
  await openDetails();

  await phone.fill('Date of issue', '30.02.2015');
  await phone.tap('Continue');

  expect(await screen.findByText(/There is no such day/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('30.02.2015')).toBeOnTheScreen();
});

test('the licence is remembered for the next report', async () => {
  await openDetails();
  await phone.tap(/34 DNM 101/, 'radio');
  await phone.fill('Licence number', '104512');
  await phone.tap('B', 'radio');
  await phone.fill('Date of issue', '12052015');
  await phone.tap('Continue');

  await phone.restart();
  await phone.restart(`/reports/${await phone.startReport()}/details`);

  expect(await screen.findByDisplayValue('104512')).toBeOnTheScreen();
});

test('a borrowed car is typed once and offered for the next report', async () => {
  const { report } = await completedReport(world);
  await phone.signIn('ayse', `/reports/${report.id}/details`);
  await phone.fill('Plate', '16 klm 45');
  await phone.tap('Continue');

  await phone.restart('/start');
  await phone.answerSafetyQuestions();

  expect(await screen.findByRole('radio', { name: /16 KLM 45/ })).toBeChecked();
});

test('a fold that is shut over a mistake names it', async () => {
  await openDetails();

  await phone.tap('Chassis number and use');
  await phone.fill('Chassis number', 'NM4356');
  await phone.tap('Chassis number and use');

  expect(await screen.findByText('Open to mend: Chassis number')).toBeOnTheScreen();
});
