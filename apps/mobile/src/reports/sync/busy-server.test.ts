import { SECOND } from '@tutanak/domain';
import { TestDevice } from '@tutanak/test/device/test-device';
import { test } from '@tutanak/test/server-test';
import { draftReport } from '@tutanak/test/stages';
import Sqlite from 'better-sqlite3';
import { expect, onTestFinished, vi } from 'vitest';
import { Failure } from '../../api/failure.ts';
import { SyncLoop } from '../../api/sync-loop.ts';
import { createConnection } from '../../session/connection.ts';
import { createSession } from '../../session/session.ts';
import { withPartyEdit } from '../edits.ts';

/** Holds the write lock from another connection, until that is closed. */
function lockDatabase(world) {
  const holder = new Sqlite(world.services.db.$client.name).exec('BEGIN IMMEDIATE');
  onTestFinished(() => holder.close());
  return holder;
}

test('a database time-out is a 503', async ({ world }) => {
  const { driverA, report } = await draftReport(world);
  lockDatabase(world);

  await expect(driverA.saveParty(report, { make: 'Fiat' })).rejects.toMatchObject({
    status: 503,
    code: 'busy',
  });
});

test('an edit that meets a database time-out is kept for the next round', async ({ world }) => {
  const { driverA, report } = await draftReport(world);
  const connection = createConnection(new TestDevice(world), world.url);
  const { tokens, reports, syncLoop } = createSession(connection, driverA.session.account);
  await tokens.keep(driverA.session);
  reports.adopt(report);
  reports.edit(report.id, (document) => withPartyEdit(document, { make: 'Fiat' }));
  const lock = lockDatabase(world);
  await syncLoop.run();
  expect(syncLoop.obstacle.getState()).toBe('busy');

  lock.close();
  await syncLoop.run();

  expect((await driverA.read(report)).parties).toMatchObject([{ section: { make: 'Fiat' } }]);
});

test('after each failed round the app waits twice as long, up to half a minute', async () => {
  vi.useFakeTimers({ now: 0 });
  onTestFinished(() => vi.useRealTimers());
  const triedAt = [];
  function failingJobs() {
    triedAt.push(Date.now() / SECOND);
    return [Promise.reject(new Failure('busy'))];
  }
  const loop = new SyncLoop(new TestDevice(null).network, failingJobs, () => {});

  loop.start();
  await vi.advanceTimersByTimeAsync(100 * SECOND);

  expect(triedAt).toEqual([0, 1, 3, 7, 15, 31, 61, 91]);
});
