import { TestDevice } from '@tutanak/test/device/test-device';
import { test } from '@tutanak/test/server-test';
import { sampleSignedVersion } from '@tutanak/test/signing';
import { draftReport } from '@tutanak/test/stages';
import { expect } from 'vitest';
import { createHttp } from '../../../api/http.ts';
import { createSession } from '../../auth/session.ts';

test('what was signed offline arrives though the draft was deleted meanwhile', async ({
  world,
}) => {
  const { driverA, report } = await draftReport(world);
  const device = new TestDevice(world);
  const http = createHttp(device.network, world.url);
  const { tokens, reports, syncLoop } = createSession(device, http, driverA.session.account);
  await tokens.keep(driverA.session);
  const version = sampleSignedVersion(report);
  reports.adopt(report);
  reports.edit(report.id, (document) => ({
    ...document,
    unsentSigning: { version, claimable: false },
  }));
  await driverA.delete(report);

  await syncLoop.run();
  await syncLoop.run();

  expect((await driverA.read(report)).signing.fingerprint).toBe(version.fingerprint);
});
