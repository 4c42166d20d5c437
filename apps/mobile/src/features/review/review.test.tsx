import { screen } from '@testing-library/react-native';
import { phone, world } from '@tutanak/test/app';
import { completedReport } from '@tutanak/test/stages';

async function openReview(change = {}) {
  const stage = await completedReport(world);
  await stage.driverA.saveParty(stage.report, change);
  await phone.signIn('ayse', `/reports/${stage.report.id}/review`);
  return stage;
}

test('a doubt leads to the place where it is mended', async () => {
  await openReview({ licenceDate: '2051-05-12' });

  await phone.tap(/The licence of driver A is dated after the accident/);

  expect(await screen.findByDisplayValue('12.05.2051')).toBeOnTheScreen();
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
