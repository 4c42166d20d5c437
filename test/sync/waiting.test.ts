import { BLANK_SECTION, DAY, HOUR, MINUTE } from '@tutanak/domain';
import { pdfImages } from '@tutanak/test/pdf';
import { sampleScene, SECTION_A, SECTION_B } from '@tutanak/test/samples';
import { SimulatedPhone } from '@tutanak/test/simulated-phone';
import { expect } from 'vitest';
import { bringAlong } from '../../apps/mobile/src/reports/commands/bring-along.ts';
import { typeField } from '../../apps/mobile/src/reports/commands/details.ts';
import { fetchPdf } from '../../apps/mobile/src/reports/commands/media.ts';
import { endReport } from '../../apps/mobile/src/reports/commands/ways-out.ts';
import { prefilledSection } from '../../apps/mobile/src/reports/joining.ts';
import { ownSection } from '../../apps/mobile/src/reports/shown-report.ts';
import { changesSinceAgreeing } from '../../apps/mobile/src/reports/since-agreeing.ts';
import { createConnection } from '../../apps/mobile/src/session/connection.ts';
import { createSession } from '../../apps/mobile/src/session/session.ts';
import { test } from './simulation-test.ts';

test('an edit cancels a Submit that is waiting, and says so', async ({ simulation, phoneA }) => {
  await simulation.bothConfirm();
  phoneA.submit();

  phoneA.writeStatement('Sonradan ekledim.');

  expect(phoneA.document).toMatchObject({ ending: null, news: ['submit_cancelled_by_you'] });
});

test('carrying on and signing cancels a withdrawal that is waiting', async ({ phoneA }) => {
  await phoneA.withdraw();

  await phoneA.signOnOnePhone();
  await phoneA.catchUp();

  expect((await phoneA.readFromServer()).state).toBe('submitting');
});

test('a Confirm that fails hides no change from the list', async ({
  simulation,
  phoneA,
  phoneB,
}) => {
  await simulation.bothConfirm();
  phoneB.writeStatement('Birinci değişiklik.');
  await simulation.settle();
  phoneA.confirm();
  await phoneA.signal.settleNext('dropped');

  await phoneB.driver.saveParty(phoneB.shown, { speedKmh: '30' });
  await phoneA.catchUp();

  expect(
    changesSinceAgreeing(phoneA.document)
      .flatMap(({ entry }) => entry ?? [])
      .sort(),
  ).toEqual(['speedKmh', 'statement']);
});

test('a PDF that is asked for on reconnecting waits for the photos', async ({ phoneA }) => {
  await phoneA.shoot('photo');
  phoneA.device.network.fetch = fetch;
  const session = createSession(
    createConnection(phoneA.device, phoneA.serverUrl),
    phoneA.session.account,
  );

  const pdf = await fetchPdf(session, phoneA.reportId, 'report');

  expect(pdfImages(Buffer.from(pdf))).toHaveLength(3);
});

test('a draft that is deleted while the list loads stays gone', async ({ phoneA }) => {
  const { reports } = phoneA.session;
  phoneA.start(BLANK_SECTION);
  await phoneA.catchUp();
  const listOnItsWay = await phoneA.driver.list();

  await endReport(phoneA.session, phoneA.reportId, 'delete');
  await phoneA.catchUp();
  reports.adoptList(listOnItsWay);

  expect(reports.list.getState().map(({ id }) => id)).not.toContain(phoneA.reportId);
});

test('a draft that was deleted on another phone stays deleted', async ({ phoneA }) => {
  phoneA.start(BLANK_SECTION);
  await phoneA.catchUp();

  await phoneA.driver.delete(phoneA.shown);
  await phoneA.catchUp();

  expect(phoneA.document).toBeNull();
});

test('a join that is called off after its reply was lost is undone', async ({ phoneA, phoneB }) => {
  phoneA.start();
  await phoneA.catchUp();
  phoneB.scan(phoneA.shown);
  await phoneB.syncOverBadSignal(['reply_lost']);
  expect((await phoneA.readFromServer()).parties).toHaveLength(2);

  phoneB.session.joining.end();
  await phoneB.catchUp();

  expect((await phoneA.readFromServer()).parties).toHaveLength(1);
});

test('a deletion that comes too late is said', async ({ simulation, phoneA, phoneB }) => {
  await simulation.bothConfirm();
  phoneB.deleteFile(0);
  phoneA.submit();

  await simulation.catchUp();

  expect(phoneB.document.news).toEqual(['removal_too_late']);
});

test('driver A is told that B has left', async ({ phoneA, phoneB }) => {
  await phoneB.driver.separate(phoneB.shown);

  await phoneA.catchUp();

  expect(phoneA.document.news).toEqual(['other_driver_left']);
});

test('a correction shows what the other driver has changed since the rejection', async ({
  world,
  simulation,
  phoneA,
  phoneB,
}) => {
  await simulation.agreeAndSubmit();
  await world.runDueWork();
  await world.sendVerdict(phoneA.shown, { status: 'rejected' });
  const copy = await phoneB.driver.correct(phoneB.shown);
  await phoneB.driver.saveParty(copy, { statement: 'Öndeki araç geri kaydı.' });

  await phoneA.catchUpWithAll();
  phoneA.session.reportSync.watch(copy.id);
  await phoneA.catchUp();

  expect(changesSinceAgreeing(phoneA.session.reports.get(copy.id))).toEqual([
    { part: 'section', role: 'B', entry: 'statement' },
  ]);
});

test('photos upload once the server has room again', async ({ world, simulation, phoneA }) => {
  world.services.settings.minFreeDiskBytes = Number.MAX_SAFE_INTEGER;
  await phoneA.shoot('photo');
  await phoneA.catchUp();

  world.services.settings.minFreeDiskBytes = 0;
  await simulation.catchUp();

  expect((await simulation.read()).media.map(({ status }) => status)).toEqual(
    Array(3).fill('uploaded'),
  );
});

test('bringing work along replaces nothing newer, and a second time adds nothing', async ({
  simulation,
  phoneB,
}) => {
  const joinedId = phoneB.reportId;
  phoneB.start({ ...SECTION_B, statement: 'Eski.', speedKmh: '30' });
  await phoneB.shoot('photo');
  const ownId = phoneB.reportId;
  phoneB.reportId = joinedId;

  await bringAlong(phoneB.session, ownId, joinedId);
  await bringAlong(phoneB.session, ownId, joinedId);
  await simulation.catchUp();

  const { parties, media } = await simulation.read();
  expect(parties[1].section).toMatchObject({ statement: 'İlk beyan.', speedKmh: '30' });
  expect(media).toHaveLength(3);
});

test.for([
  ['an hour fast', HOUR],
  ['forty days slow', -40 * DAY],
])(
  'a report begun on a phone whose clock is %s gets the right time',
  async ([, error], { phoneA }) => {
    phoneA.device.now = () => Date.now() + error;
    await phoneA.killAndRelaunch();
    const suggestedTime = phoneA.session.clock.now().toISOString();
    phoneA.start(SECTION_A, {
      suggestedTime,
      scene: { ...sampleScene(), occurredAt: suggestedTime },
    });

    await phoneA.catchUp();

    const { scene } = await phoneA.readFromServer();
    expect(Math.abs(Date.parse(scene.occurredAt) - Date.now())).toBeLessThan(MINUTE);
  },
);

test('another plate and policy typed over a known car take its other details away', async ({
  phoneA,
}) => {
  const { session } = phoneA;
  await phoneA.signal.whileClear(() => session.known.load());
  phoneA.start(prefilledSection(session.known, sampleScene()));
  expect(ownSection(phoneA.document).chassisNo).not.toBe('');

  typeField(session, phoneA.reportId, 'plate', '16 KLM 45');
  typeField(session, phoneA.reportId, 'policyNo', '123456');

  expect(ownSection(phoneA.document)).toMatchObject({
    chassisNo: '',
    policyholder: '',
    policyStart: '',
    policyEnd: '',
  });
});

test('two phones that each save a part of the licence do not undo each other', async ({
  world,
  phoneA,
}) => {
  const tablet = await SimulatedPhone.signedIn(world, 'ayse');
  await tablet.catchUp();

  phoneA.session.savedDetails.change({ driver: { licenceNo: '104512' } });
  tablet.session.savedDetails.change({ driver: { licenceClass: 'B' } });
  await phoneA.catchUp();
  await tablet.catchUp();

  expect(tablet.session.savedDetails.get().driver).toMatchObject({
    licenceNo: '104512',
    licenceClass: 'B',
  });
});
