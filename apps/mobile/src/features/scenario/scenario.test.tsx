import { screen, waitFor } from '@testing-library/react-native';
import { BLANK_SECTION, scenarioDraft } from '@tutanak/domain';
import { phone, world } from '@tutanak/test/app';
import { joinedReport } from '@tutanak/test/stages';

const draftOf = (id, car, mirrored = false) => scenarioDraft({ id, car, mirrored }, 'en');

async function pick(scenario, car) {
  await phone.tap(scenario);
  await phone.tap(car, 'radio');
  await phone.tap('Continue');
}

test('a mirrored scenario drafts the road and the driver’s own section, and no other', async () => {
  const { driverA, report } = await joinedReport(world);
  await phone.signIn('ayse', `/reports/${report.id}/scenario`);

  await phone.tap('Merging from a side road');
  await phone.tap('Swap left and right');
  await phone.tap(/The car joining the road/, 'radio');
  await phone.tap('Continue');

  await waitFor(async () =>
    expect(await driverA.read(report)).toMatchObject({
      scene: { layout: 't_junction' },
      parties: [{ section: draftOf('merging', 'first', true) }, { section: BLANK_SECTION }],
    }),
  );
});

test('the other driver takes the opposite role with one tap', async () => {
  const { driverA, report } = await joinedReport(world);
  await driverA.saveParty(report, draftOf('rear_end', 'second'));
  await phone.signIn('burak', `/reports/${report.id}/scenario`);

  await phone.tap('Yes, that is what happened');

  await waitFor(async () =>
    expect((await driverA.read(report)).parties[1].section).toMatchObject(
      draftOf('rear_end', 'first'),
    ),
  );
});

test('a driver who tells it on another kind of road is asked to place their car', async () => {
  const { driverA, report } = await joinedReport(world);
  await driverA.saveParty(report, draftOf('rear_end', 'second'));
  await phone.signIn('burak', `/reports/${report.id}/scenario`);

  await phone.tap('No, I will tell it my own way');
  await pick('At a roundabout', /The car entering/);

  expect(await screen.findByText('Where was your car (B) at the impact?')).toBeOnTheScreen();
});

test('driver B is not held up for choosing before driver A has set the road', async () => {
  const { report } = await joinedReport(world);
  await phone.signIn('burak', `/reports/${report.id}/scenario`);

  await pick('At a roundabout', /The car entering/);

  expect(await screen.findByText('What confirming means')).toBeOnTheScreen();
});

test('a statement that is still too long survives a scenario', async () => {
  const { report } = await joinedReport(world);
  const statement = 'a'.repeat(1001);
  await phone.signIn('ayse', `/reports/${report.id}/circumstances`);
  await phone.fill('Statement', statement);

  await phone.restart(`/reports/${report.id}/scenario`);
  await pick('Rear-end', /The car behind/);

  await phone.restart(`/reports/${report.id}/circumstances`);
  expect(await screen.findByDisplayValue(statement)).toBeOnTheScreen();
});
