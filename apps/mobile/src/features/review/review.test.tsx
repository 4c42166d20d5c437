import { screen } from '@testing-library/react-native';
import { phone, world } from '@tutanak/test/app';
import { completedReport, draftReport } from '@tutanak/test/stages';

async function openReview(change = {}) {
  const stage = await completedReport(world);
  await stage.driverA.saveParty(stage.report, change);
  await phone.signIn('ayse', `/reports/${stage.report.id}/review`);
  return stage;
}

test('a doubt leads to the place where it is mended', async () => {
  await openReview({ policyStart: '2020-01-01', policyEnd: '2021-01-01' });

  await phone.tap(/The policy of car A did not cover/);

  expect(
    await screen.findByText('This policy did not cover the date of the accident.'),
  ).toBeOnTheScreen();
});

test('a doubt keeps nobody from confirming', async () => {
  await openReview({ circumstances: ['hit_rear'] });
  await screen.findByText(/Each driver says they hit the rear of the other/);

  await phone.tap('Confirm');

  expect(await screen.findByText(/^Confirmed /)).toBeOnTheScreen();
});

test('a driver whose confirmation was cleared sees the words before and after', async () => {
  const { driverB, report } = await openReview();
  await phone.tap('Confirm');
  await screen.findByText(/^Confirmed /);

  await driverB.saveParty(report, { statement: 'The car ahead rolled back.' });

  expect((await screen.findByText('Now')).parent).toHaveTextContent(/The car ahead rolled back/);
  expect(screen.getByText('Before').parent).toHaveTextContent(/fren yaptım/);
});

test('a witness who is added shows in the review', async () => {
  await openReview();

  await phone.tap('Change: Circumstances');
  await phone.tap('Witnesses');
  await phone.fill('Witness’s name', '  Deniz  Sınama ');
  await phone.fill('Witness’s phone', '0532 12');
  await phone.tap('Continue');

  expect(await screen.findByText('Deniz Sınama, 0532 12')).toBeOnTheScreen();
});

test('while driver B is missing, Review shows how to bring them in', async () => {
  const { report } = await draftReport(world);
  await phone.signIn('ayse', `/reports/${report.id}/review`);

  await phone.tap('Bring in the other driver');

  expect(await screen.findByText('How will the other driver take part?')).toBeOnTheScreen();
});

async function removeFirstOfTwoWitnesses() {
  await openReview({ witnesses: ['Bir', 'İki'].map((name) => ({ name, phone: '', address: '' })) });
  await phone.tap('Change: Circumstances');
  await phone.tap('Witnesses');
  await phone.doubleTap('Remove: Witness 1');
}

test('a double tap removes one witness', async () => {
  await removeFirstOfTwoWitnesses();

  expect(screen.getByLabelText('Witness’s name')).toHaveDisplayValue('İki');
});

test('removing a witness can be undone', async () => {
  await removeFirstOfTwoWitnesses();

  await phone.tap(/Undo/);

  expect(screen.getAllByLabelText('Witness’s name').map(({ props }) => props.value)).toEqual([
    'Bir',
    'İki',
  ]);
});
