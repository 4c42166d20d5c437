import * as fc from 'fast-check';
import { expect } from 'vitest';
import { test } from '../support/server-test.ts';
import { runSchedule, schedules } from './schedules.ts';

test(
  'two phones lose nothing to a bad signal and app kills',
  { timeout: 60_000 },
  async ({ world, insurerPeer }) => {
    const nothingIsLost = fc.asyncProperty(schedules, async (schedule) => {
      expect(await runSchedule(world, insurerPeer, schedule)).toEqual({ losses: [], signedOut: 0 });
    });

    // Shrinking a failed schedule takes minutes. To see it shrunk, drop `endOnFailure`.
    await fc.assert(nothingIsLost, { seed: 1, numRuns: 15, endOnFailure: true });
  },
);
