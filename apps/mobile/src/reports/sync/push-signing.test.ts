import { TestDevice } from '@tutanak/test/device/test-device';
import { samplePhoto } from '@tutanak/test/media';
import { sampleSignedVersion, SECTION_A } from '@tutanak/test/samples';
import { test } from '@tutanak/test/server-test';
import { draftReport } from '@tutanak/test/stages';
import { expect } from 'vitest';
import { createConnection } from '../../session/connection.ts';
import { createSession } from '../../session/session.ts';
import { withPartyEdit } from '../edits.ts';
import { shownReport } from '../shown-report.ts';

/** Ayşe's phone holds her section, a photo and both signatures. The server has only the draft. */
async function signedOffline(world) {
  const { driverA, report } = await draftReport(world);
  const device = new TestDevice(world);
  const session = createSession(createConnection(device, world.url), driverA.session.account);
  await session.tokens.keep(driverA.session);
  session.reports.adopt(report);
  const shot = device.files.capture(await samplePhoto());
  await session.mediaIntake.add(report.id, shot, { takenAt: null, coordinates: null });
  const version = sampleSignedVersion(shownReport(session.reports.get(report.id)));
  session.reports.edit(report.id, (document) => ({
    ...withPartyEdit(document, SECTION_A),
    unsentSigning: { version, claimable: false },
  }));
  return { driverA, report, session, version };
}

test('what was signed offline arrives though the draft was deleted meanwhile', async ({
  world,
}) => {
  const { driverA, report, session, version } = await signedOffline(world);
  await driverA.delete(report);

  await session.syncLoop.run();
  await session.syncLoop.run();

  expect((await driverA.read(report)).signing.fingerprint).toBe(version.fingerprint);
});

test('a signed photo arrives though the report was withdrawn meanwhile', async ({ world }) => {
  const { driverA, report, session } = await signedOffline(world);
  await driverA.withdraw(report);

  await session.syncLoop.run();
  await session.uploader.sendNext();

  expect((await driverA.read(report)).media).toMatchObject([{ status: 'uploaded' }]);
});
