import { screen, waitFor } from '@testing-library/react-native';
import { BLANK_SECTION } from '@tutanak/domain';
import { phone, world } from '@tutanak/test/app';
import { accountOf } from '@tutanak/test/sample-accounts';
import { joinedReport } from '@tutanak/test/stages';

async function pick(scenario, ...radios) {
  await phone.tap(scenario);
  for (const radio of radios) await phone.tap(radio, 'radio');
  await phone.tap('Continue');
}

function reaches(driver, report, expected) {
  return waitFor(async () => expect(await driver.read(report)).toMatchObject(expected));
}

test('a mirrored scenario drafts the road and the driver’s own section, and no other', async () => {
  const { driverA, report } = await joinedReport(world);
  await phone.signIn('ayse', `/reports/${report.id}/scenario`);

  await phone.tap('Out of a side road');
  await phone.tap('Swap left and right');
  await phone.tap(/The vehicle joining the road/, 'radio');
  await phone.tap('Stop sign', 'radio');
  await phone.tap('Continue');

  const account = accountOf('merging', 'first', 'stop_sign', { mirrored: true });
  await reaches(driverA, report, {
    scene: { layout: 't_junction', road: null },
    parties: [{ section: { ...account, language: 'en' } }, { section: BLANK_SECTION }],
  });
});

test('the other driver takes the opposite role with an answer of their own', async () => {
  const { driverA, report } = await joinedReport(world);
  await driverA.saveParty(report, accountOf('rear_end', 'second', 'slowing'));
  await phone.signIn('burak', `/reports/${report.id}/scenario`);

  await phone.tap('Braking hard', 'radio');
  await phone.tap('Yes, that is what happened');

  await reaches(driverA, report, {
    parties: [{}, { section: accountOf('rear_end', 'first', 'braked_hard') }],
  });
});

test('an answer does not follow its driver to the other car', async () => {
  const { report } = await joinedReport(world);
  await phone.signIn('ayse', `/reports/${report.id}/scenario`);

  await pick('Rear-end', /The vehicle behind/, 'Braking hard', /The vehicle in front/);

  expect(await screen.findByText('Answer first: What were you doing just then?')).toBeOnTheScreen();
});

test('driver A states the road of a lane change before going on', async () => {
  const { driverA, report } = await joinedReport(world);
  await phone.signIn('ayse', `/reports/${report.id}/scenario`);

  await pick('Lane change', /The vehicle keeping its lane/, 'Moving');
  expect(await screen.findByText('Choose which way the road runs.')).toBeOnTheScreen();
  await phone.tap('Divided road', 'radio');
  await phone.tap('Continue');

  await reaches(driverA, report, { scene: { layout: 'wide_road', road: 'divided' } });
});

test('a change of car replaces the drafted sentences and keeps the driver’s own', async () => {
  const { driverA, report } = await joinedReport(world);
  await driverA.saveParty(report, {
    ...accountOf('rear_end', 'first', 'moving'),
    statement: 'It was raining.',
  });
  await phone.signIn('ayse', `/reports/${report.id}/scenario`);

  await pick('Rear-end', /The vehicle in front/, 'Slowing down');

  await screen.findByText('What confirming means');
  expect(
    screen.getByText(
      'I was slowing down. The other vehicle ran into the rear of mine. It was raining.',
    ),
  ).toBeOnTheScreen();
});

test('a driver who tells it on another kind of road is asked to place their car', async () => {
  const { driverA, report } = await joinedReport(world);
  await driverA.saveParty(report, accountOf('rear_end', 'second', 'slowing'));
  await phone.signIn('burak', `/reports/${report.id}/scenario`);

  await phone.tap('No, I will tell it my own way');
  await pick('Entering a roundabout', /The vehicle entering/, 'Give-way sign');

  expect(await screen.findByText('Where was your car (B) at the impact?')).toBeOnTheScreen();
});

test('driver B is not held up for choosing before driver A has set the road', async () => {
  const { report } = await joinedReport(world);
  await phone.signIn('burak', `/reports/${report.id}/scenario`);

  await pick('Entering a roundabout', /The vehicle entering/, 'Give-way sign');

  expect(await screen.findByText('What confirming means')).toBeOnTheScreen();
});

test('driver A takes driver B’s picture with its road, so both cars are on the sketch', async () => {
  const { driverA, driverB, report } = await joinedReport(world);
  await driverB.saveParty(report, accountOf('roundabout', 'first', 'give_way_sign'));
  await phone.signIn('ayse', `/reports/${report.id}/scenario`);

  await phone.tap('No light or sign', 'radio');
  await phone.tap('Yes, that is what happened');

  const placed = { section: { car: { layout: 'roundabout' } } };
  await reaches(driverA, report, { scene: { layout: 'roundabout' }, parties: [placed, placed] });
});

test('a statement that is still too long survives a scenario', async () => {
  const { report } = await joinedReport(world);
  const statement = 'a'.repeat(1001);
  await phone.signIn('ayse', `/reports/${report.id}/circumstances`);
  await phone.fill('Statement', statement);

  await phone.restart(`/reports/${report.id}/scenario`);
  await pick('Rear-end', /The vehicle behind/, 'Moving');

  await phone.restart(`/reports/${report.id}/circumstances`);
  expect(await screen.findByDisplayValue(statement)).toBeOnTheScreen();
});
