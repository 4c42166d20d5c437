import { BLANK_SECTION } from '@tutanak/domain';
import { SimulatedPhone } from '@tutanak/test/simulated-phone';
import { describe, expect, vi } from 'vitest';
import { keepOwnRecord } from '../../apps/mobile/src/reports/commands/ways-out.ts';
import { IDENTITIES } from '../../dev/identities.ts';
import { test } from './simulation-test.ts';
import { Simulation } from './simulation.ts';

const { ayse, burak } = IDENTITIES;

async function deliver(world, phone) {
  await new Simulation([phone]).catchUp();
  await world.runDueWork();
  await phone.catchUp();
  return world.services.insurer.submissions.get(phone.reportId);
}

test('one phone takes over from B’s, with B’s section and photo', async ({ world, phoneA }) => {
  await phoneA.signOnOnePhone();

  expect(await deliver(world, phoneA)).toMatchObject({
    parties: [
      {},
      {
        nationalId: burak.nationalId,
        verified: false,
        section: { statement: expect.stringContaining('İlk beyan.') },
      },
    ],
    media: [{ role: 'A' }, { role: 'B' }],
  });
});

test.for(['delete', 'withdraw'])(
  'what was signed offline is sent, though another phone asked to %s it',
  async (ending, { world, phoneA }) => {
    phoneA.start(BLANK_SECTION);
    await phoneA.catchUp();
    phoneA.writeStatement('İmzalanan.');
    await phoneA.shoot('photo');
    await phoneA.signOnOnePhone();

    await phoneA.driver[ending](phoneA.shown);

    expect(await deliver(world, phoneA)).toMatchObject({
      fingerprint: phoneA.shown.signing.fingerprint,
      media: [{ kind: 'photo' }],
    });
  },
);

test('a guest’s papers and number leave the phone once the insurer has them', async ({
  world,
  phoneA,
}) => {
  const { files, secrets } = phoneA.device;
  const filesBefore = files.kept.size;
  phoneA.start();
  await phoneA.lendTo(burak);
  await phoneA.shoot('licence');
  phoneA.bothSign();

  expect((await deliver(world, phoneA)).media).toMatchObject([{ kind: 'licence', role: 'B' }]);
  expect(files.kept.size).toBe(filesBefore);
  expect([...secrets.values()]).not.toContain(burak.nationalId);
});

test('a guest who walks off unsigned leaves only their name and plate', async ({ phoneA }) => {
  phoneA.start();
  await phoneA.lendTo(burak);

  await keepOwnRecord(phoneA.session, phoneA.reportId, 'no_agreement');
  await phoneA.catchUp();

  expect((await phoneA.readFromServer()).parties).toMatchObject([
    { section: { otherPlate: '06 ORN 202, Burak Örnek' } },
  ]);
  expect([...phoneA.device.secrets.values()]).not.toContain(burak.nationalId);
});

describe('signed with nobody signed in', () => {
  async function signedOutPhone(world) {
    const phone = new SimulatedPhone(world.url);
    phone.launch(null);
    phone.start();
    await phone.shoot('photo');
    await phone.shoot('photo');
    await phone.typeIdentity({ ...ayse, fullName: 'Ayse Deneme' });
    await phone.signOnOnePhone();
    return phone;
  }

  test('it is sent as it was signed once its driver signs in', async ({ world }) => {
    const phone = await signedOutPhone(world);
    const { fingerprint } = phone.shown.signing;

    await phone.signIn(world, 'ayse');

    expect(await deliver(world, phone)).toMatchObject({ fingerprint, media: [{}, {}] });
  });

  test('it moves whole though the app is killed on the way', async ({ world }) => {
    const phone = await signedOutPhone(world);
    await phone.signIn(world, 'ayse');
    const { files } = phone.device;
    const copy = files.copy.bind(files);
    vi.spyOn(files, 'copy').mockImplementationOnce(copy).mockRejectedValue(new Error('killed'));
    await phone.catchUp();

    await phone.killAndRelaunch();

    expect((await deliver(world, phone)).media).toHaveLength(2);
    expect(phone.device.files.kept.size).toBe(2);
  });

  test('it does not move into someone else’s account, and waits for its driver', async ({
    world,
  }) => {
    const phone = await signedOutPhone(world);

    await phone.signIn(world, 'cem');
    expect(await deliver(world, phone)).toBeUndefined();
    expect(phone.session.reports.list.getState()).toEqual([]);

    await phone.signIn(world, 'ayse');
    expect(await deliver(world, phone)).toBeDefined();
  });
});
