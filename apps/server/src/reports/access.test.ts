import { sampleScene, SECTION_A } from '@tutanak/test/samples';
import { test } from '@tutanak/test/server-test';
import { sampleSignedVersion } from '@tutanak/test/signing';
import { confirmedReport } from '@tutanak/test/stages';
import { expect } from 'vitest';

const ATTEMPTS = {
  read: (driver, report) => driver.read(report),
  create: (driver, report) => driver.startReport({ id: report.id }),
  delete: (driver, report) => driver.delete(report),
  scene: (driver, report) => driver.write(report, 'scene', sampleScene()),
  party: (driver, report) => driver.write(report, 'party', SECTION_A),
  confirm: (driver, report) => driver.confirm(report),
  submit: (driver, report) => driver.submit(report),
  renewInvite: (driver, report) => driver.renewInvite(report),
  separate: (driver, report) => driver.separate(report),
  withdraw: (driver, report) => driver.withdraw(report),
  correct: (driver, report) => driver.correct(report),
  sign: (driver, report) => driver.sign(report, sampleSignedVersion(report)),
  pdf: (driver, report) => driver.call('GET', `/v1/reports/${report.id}/pdf`),
};

test.for(Object.keys(ATTEMPTS))('a stranger gets 404: %s', async (route, { world }) => {
  const { report } = await confirmedReport(world);
  const stranger = await world.signIn('cem');

  await expect(ATTEMPTS[route](stranger, report)).rejects.toMatchObject({
    status: 404,
    code: 'not_found',
  });
});

test('a stranger’s list holds nobody else’s report', async ({ world }) => {
  await confirmedReport(world);
  const stranger = await world.signIn('cem');

  expect(await stranger.list()).toEqual([]);
});
