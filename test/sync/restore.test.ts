import { SECTION_A } from '@tutanak/test/samples';
import { SimulatedPhone } from '@tutanak/test/simulated-phone';
import { expect } from 'vitest';
import { IDENTITIES } from '../../dev/identities.ts';
import { test } from './simulation-test.ts';
import { Simulation } from './simulation.ts';

test('a report submitted since the backup stays on the phones, with its reference and photos', async ({
  world,
  simulation,
  phoneA,
}) => {
  const backup = await world.backUp();
  await simulation.agreeAndSubmit();
  await world.runDueWork();
  await simulation.settle();
  const before = phoneA.shown;

  await simulation.restore(world, backup);
  await simulation.catchUp();

  expect(phoneA.shown).toEqual(before);
  expect(phoneA.device.files.kept.size).toBe(1);
});

test('later edits and photos are sent again', async ({ world, simulation, phoneB }) => {
  const backup = await world.backUp();
  phoneB.writeStatement('Yedekten sonra.');
  await phoneB.shoot('photo');
  await simulation.settle();

  await simulation.restore(world, backup);
  await simulation.catchUp();

  expect(await simulation.read()).toMatchObject({
    parties: [{}, { section: { statement: 'Yedekten sonra.' } }],
    media: Array(3).fill({ status: 'uploaded' }),
  });
});

test('a photo whose declaration brings the news of the restore is kept', async ({
  world,
  simulation,
  phoneA,
}) => {
  const backup = await world.backUp();
  phoneA.writeStatement('Yedekten sonra.');
  await simulation.settle();
  await simulation.restore(world, backup);

  await phoneA.shoot('photo');
  await simulation.catchUp();

  expect((await simulation.read()).media).toHaveLength(3);
});

test('a signing is sent again, with both signatures and the guest’s number', async ({
  world,
  simulation,
  phoneA,
}) => {
  const backup = await world.backUp();
  phoneA.start();
  await phoneA.signOnOnePhone();
  await phoneA.catchUp();

  await simulation.restore(world, backup);
  await simulation.catchUp();
  await world.runDueWork();

  expect(world.services.insurer.submissions.get(phoneA.reportId)).toMatchObject({
    fingerprint: phoneA.shown.signing.fingerprint,
    parties: [{}, { nationalId: IDENTITIES.burak.nationalId }],
  });
});

test('a waiting Submit is void, and its driver is told', async ({ world, simulation, phoneA }) => {
  const backup = await world.backUp();
  await simulation.bothConfirm();
  phoneA.submit();

  await simulation.restore(world, backup);
  await simulation.catchUp();

  expect(phoneA.document).toMatchObject({ ending: null, news: ['submit_undone_by_restore'] });
});

test('a user who first signed in since the backup gets their work back', async ({ world }) => {
  const backup = await world.backUp();
  const phone = await SimulatedPhone.signedIn(world, 'cem');
  phone.start();
  await phone.catchUp();

  await world.restore(backup);
  await phone.signIn(world, 'cem');
  await new Simulation([phone]).catchUp();

  expect(await phone.reportsOnServer()).toMatchObject([{ parties: [{ section: SECTION_A }] }]);
});

test('a driver who was removed since the backup is out again, and sees nothing newer', async ({
  world,
  simulation,
  phoneA,
  phoneB,
}) => {
  const backup = await world.backUp();
  await phoneA.driver.separate(phoneA.shown);
  phoneA.writeStatement('Yedekten sonra.');
  await phoneA.catchUp();

  await simulation.restore(world, backup);
  await new Simulation([phoneA]).catchUp();

  expect((await simulation.read()).parties).toMatchObject([
    { section: { statement: 'Yedekten sonra.' } },
  ]);
  await expect(phoneB.readFromServer()).rejects.toThrow('report_gone');
});
