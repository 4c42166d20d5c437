import { DAY } from '@tutanak/domain';
import { sampleSignedVersion, SECTION_A, SECTION_B } from '@tutanak/test/samples';
import { test } from '@tutanak/test/server-test';
import {
  confirmedReport,
  draftReport,
  joinedReport,
  signedReport,
  submittedReport,
} from '@tutanak/test/stages';
import * as fc from 'fast-check';
import { expect } from 'vitest';

/** Everything that a driver can try on a report. The rules refuse most of it most of the time. */
const MOVES = {
  join: (driver, report) => driver.scan(report),
  complete: (driver, report) =>
    driver.write(report, 'party', report.myRole === 'A' ? SECTION_A : SECTION_B),
  edit: (driver, report) => driver.saveParty(report, { statement: `Sürüm ${report.revision}` }),
  move: (driver, report) => driver.saveScene(report, { addressText: `No ${report.revision}` }),
  confirm: (driver, report) => driver.confirm(report),
  submit: (driver, report) => driver.submit(report),
  renew: (driver, report) => driver.renewInvite(report),
  separate: (driver, report) => driver.separate(report),
  withdraw: (driver, report) => driver.withdraw(report),
  delete: (driver, report) => driver.delete(report),
  sign: (driver, report) => driver.sign(report, sampleSignedVersion(report)),
  dispute: (driver, report) => driver.dispute(report),
};

const turns = fc.array(
  fc.tuple(fc.constantFrom('driverA', 'driverB'), fc.constantFrom(...Object.keys(MOVES))),
  { maxLength: 8 },
);

function ignoreRefusal(error) {
  if (!(error.status < 500)) throw error;
}

async function play(stage, turns) {
  for (const [name, move] of turns) {
    const read = (driver) => driver.read(stage.report).catch(ignoreRefusal);
    const report = (await read(stage[name])) ?? (await read(stage.driverA)) ?? stage.report;
    await MOVES[move](stage[name], report).catch(ignoreRefusal);
  }
}

test('from any state, each driver alone can bring all their reports to an end', async ({
  world,
}) => {
  const start = fc.constantFrom(draftReport, joinedReport, confirmedReport, signedReport);
  const who = fc.constantFrom('driverA', 'driverB');
  const property = fc.asyncProperty(start, turns, who, async (reach, turns, name) => {
    world.passTime(DAY);
    const stage = await reach(world);
    await play(stage, turns);
    const driver = stage[name];
    const unfinished = async () =>
      (await driver.list()).filter(({ state }) => !['submitting', 'withdrawn'].includes(state));

    for (const summary of await unfinished()) {
      const report = await driver.read(summary);
      await driver.withdraw(report.myRole === 'A' ? report : await driver.separate(report));
    }

    expect(await unfinished()).toEqual([]);
  });

  await fc.assert(property, { seed: 7, numRuns: 60 });
});

test('nothing that a driver does changes a submitted report', async ({ world }) => {
  const stage = await submittedReport(world);
  const property = fc.asyncProperty(turns, async (turns) => {
    await play(stage, turns);

    expect(await stage.driverA.read(stage.report)).toEqual(stage.report);
  });

  await fc.assert(property, { seed: 7, numRuns: 40 });
});
