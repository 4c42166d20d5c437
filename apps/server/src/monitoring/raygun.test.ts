import { keptLog } from '@tutanak/test/inspect';
import { openRaygunPeer } from '@tutanak/test/raygun-peer';
import { expect, test as base } from 'vitest';
import { RaygunMonitor } from './raygun.ts';

const test = base.extend({
  raygun: async ({}, provide) => {
    const peer = await openRaygunPeer();
    await provide(peer);
    await peer.close();
  },
});

async function report(settings, error, context = { source: 'server', userId: null }) {
  const { log, lines } = keptLog();
  const monitor = new RaygunMonitor(settings, log);
  monitor.report(error, context);
  await monitor.flush();
  return lines;
}

test('the user’s id is all that Raygun learns about them', async ({ raygun }) => {
  await report(raygun, new TypeError('No 11111111110'), { source: 'server', userId: 'user-1' });

  const [{ details }] = raygun.entries;
  expect(details.user).toEqual({ identifier: 'user-1' });
  expect(details.error).toMatchObject({ className: 'TypeError', message: 'No [redacted]' });
});

test('an app’s error keeps its own time, release and frames', async ({ raygun }) => {
  const stack = 'Error: Boom\n    at Home (address at index.android.bundle:1:4096)';
  const occurredAt = '2027-01-02T03:04:05.000Z';
  const context = { source: 'app', userId: null, release: '1.0.0 android', occurredAt };

  await report(raygun, Object.assign(new Error('Boom'), { stack }), context);

  expect(raygun.entries[0]).toMatchObject({
    occurredOn: occurredAt,
    details: {
      tags: ['app', '1.0.0 android'],
      error: { stackTrace: [{ methodName: 'Home', lineNumber: 1, columnNumber: 4096 }] },
    },
  });
});

test('a wrong key shows in the log', async ({ raygun }) => {
  const lines = await report({ ...raygun, apiKey: 'wrong' }, new Error('Boom'));

  expect(lines).toMatchObject([{ status: 403, msg: 'Raygun did not take an error report' }]);
});
