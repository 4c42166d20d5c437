import { BLANK_SECTION, DAY, NO_CHANGE, partyOf } from '@tutanak/domain';
import { declareMedia, samplePhoto } from '@tutanak/test/media';
import { SECTION_B } from '@tutanak/test/samples';
import { SimulatedPhone } from '@tutanak/test/simulated-phone';
import { describe, expect, vi } from 'vitest';
import { chooseOnePhone } from '../../apps/mobile/src/reports/commands/one-phone.ts';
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

test('until the guest enters something, one phone follows what B does on their own', async ({
  simulation,
  phoneA,
  phoneB,
}) => {
  chooseOnePhone(phoneA.session, phoneA.reportId);

  phoneB.writeStatement('Sonradan ekledim.');
  await simulation.catchUp();

  expect(partyOf(phoneA.shown, 'B').section.statement).toBe('Sonradan ekledim.');
});

test('photos that B’s dead phone never uploaded give up their slots', async ({
  phoneA,
  phoneB,
}) => {
  await declareMedia(phoneB.driver, phoneB.shown, await samplePhoto());
  await phoneA.catchUp();

  chooseOnePhone(phoneA.session, phoneA.reportId);
  await phoneA.catchUp();

  expect((await phoneA.readFromServer()).media).toHaveLength(2);
});

test('a guest’s papers leave the phone when the report is submitted another way', async ({
  simulation,
  phoneA,
  phoneB,
}) => {
  await simulation.bothConfirm();
  await phoneA.lendTo(burak);
  await phoneA.shoot('licence');

  phoneB.submit();
  await phoneB.catchUp();
  await phoneA.catchUp();

  expect(phoneA.device.files.kept.size).toBe(1);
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
  await signedWithLicencePhoto(phoneA);

  expect((await deliver(world, phoneA)).media).toMatchObject([{ kind: 'licence', role: 'B' }]);
  expect(files.kept.size).toBe(filesBefore);
  expect([...secrets.values()]).not.toContain(burak.nationalId);
});

test('a driver B who leaves before the signing arrives is still in it, with number and photo', async ({
  world,
  phoneA,
  phoneB,
}) => {
  await phoneA.signOnOnePhone();

  await phoneB.driver.separate(phoneB.shown);

  expect(await deliver(world, phoneA)).toMatchObject({
    parties: [{}, { nationalId: burak.nationalId }],
    media: [{ status: 'uploaded' }, { status: 'uploaded' }],
  });
  expect((await phoneB.readFromServer()).state).toBe('submitted');
});

async function signedWithLicencePhoto(phone) {
  phone.start();
  await phone.lendTo(burak);
  await phone.shoot('licence');
  phone.bothSign();
}

test('a signed report waits for its files for as long as the server’s disk is full', async ({
  world,
  phoneA,
}) => {
  world.services.settings.minFreeDiskBytes = Number.MAX_SAFE_INTEGER;
  await signedWithLicencePhoto(phoneA);
  await phoneA.catchUp();
  world.passTime(2 * DAY);
  await deliver(world, phoneA);

  world.services.settings.minFreeDiskBytes = 0;

  expect((await deliver(world, phoneA)).media).toMatchObject([{ status: 'uploaded' }]);
});

describe('the correction of a rejected one', () => {
  async function correct(world, phone) {
    await signedWithLicencePhoto(phone);
    await deliver(world, phone);
    await world.sendVerdict(phone.shown, { status: 'rejected' });
    const copy = await phone.driver.correct(phone.shown);
    phone.session.reports.adopt(copy);
    phone.reportId = copy.id;
  }

  test('is signed afresh, with both sections and without the guest’s papers', async ({
    world,
    phoneA,
  }) => {
    await correct(world, phoneA);
    expect(phoneA.shown).toMatchObject({
      parties: [{ confirmedAt: null }, { section: { plate: SECTION_B.plate } }],
      media: [],
    });

    await phoneA.signOnOnePhone();

    expect(await deliver(world, phoneA)).toMatchObject({
      parties: [{}, { nationalId: burak.nationalId }],
    });
  });

  test('can become a record of one’s own', async ({ world, phoneA }) => {
    await correct(world, phoneA);

    await keepOwnRecord(phoneA.session, phoneA.reportId, 'no_agreement');
    await phoneA.catchUp();

    expect(phoneA.shown.parties).toMatchObject([
      { section: { otherPlate: '06 ORN 202, Burak Örnek' } },
    ]);
  });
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
  async function signedOutPhone(world, clockAhead = 0) {
    const phone = new SimulatedPhone(world.url);
    phone.device.clockAhead = clockAhead;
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

  test('a slow clock is noted for the insurer', async ({ world }) => {
    const phone = await signedOutPhone(world, -40 * DAY);

    await phone.signIn(world, 'ayse');

    expect((await deliver(world, phone)).signing.notes).toEqual(['clock_wrong']);
  });

  test('it erases none of the account’s saved details', async ({ world }) => {
    const phone = await signedOutPhone(world);
    await phone.signIn(world, 'ayse');
    await phone.driver.call('PATCH', '/v1/me/details', {
      ...NO_CHANGE,
      driver: { licencePlace: 'Kadıköy' },
    });

    await deliver(world, phone);

    expect((await phone.driver.call('GET', '/v1/me/details')).driver).toMatchObject({
      licencePlace: 'Kadıköy',
      licenceNo: '104512',
    });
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
