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

test('a licence that was left by Back is remembered for the next report', async () => {
  await openDetails();
  await phone.fill('Licence number', '104512');
  await phone.goBack();

  await phone.restart();
  await phone.restart(`/reports/${await phone.startReport()}/details`);

  expect(await screen.findByDisplayValue('104512')).toBeOnTheScreen();
});

test('a date gets its dots as it is typed', async () => {
  await openDetails();

  await phone.fill('Date of issue', '12052');

  expect(await screen.findByDisplayValue('12.05.2')).toBeOnTheScreen();
});

test('"Other" erases no insurer', async () => {
  const { report } = await completedReport(world);
  await phone.signIn('ayse', `/reports/${report.id}/insurer`);

  await phone.tap('Other: type the name');

  expect(screen.getByDisplayValue('Anadolu Sigorta')).toBeOnTheScreen();
});

test('a car is found by its plate and its owner’s number, which is not kept', async () => {
  await openDetails();
  await phone.tap('Scan the certificate');
  await phone.fill('Owner’s identity or tax number', '222 222 222 20');
  await phone.fill('Plate', '06 orn 202');

  await phone.tap('Find the vehicle');

  expect(await screen.findByText('Renault · Clio')).toBeOnTheScreen();
  expect([...phone.device.stored.values()].join()).not.toContain('22222222220');
});

test('a borrowed car is typed once and offered for the next report', async () => {
  const { report } = await completedReport(world);
  await phone.signIn('ayse', `/reports/${report.id}/details`);
  await phone.tap('Change');
  await phone.fill('Plate', '16 klm 45');
  await phone.tap('Continue');

  await phone.restart('/start');
  await phone.answerSafetyQuestions();

  expect(await screen.findByRole('radio', { name: /16 KLM 45/ })).toBeChecked();
});

test('a fold that is shut over a mistake names it', async () => {
  await openDetails();
  await phone.tap('Show the optional fields');
  await phone.tap('Chassis number and use');
  await phone.fill('Chassis number', 'NM4356');
  await phone.tap('Chassis number and use');

  expect(await screen.findByText('Open to mend: Chassis number')).toBeOnTheScreen();
});
