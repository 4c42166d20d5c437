import * as fc from 'fast-check';
import { expect } from 'vitest';
import { runPartingSchedule, runSchedule } from './run-schedule.ts';
import { partingSchedules, restoreSchedules, schedules } from './schedules.ts';
import { test } from './simulation-test.ts';

test.for([
  ['a bad signal and app kills', schedules, runSchedule, 10],
  ['a restore', restoreSchedules, runSchedule, 5],
  ['joining, leaving, withdrawing and signing', partingSchedules, runPartingSchedule, 10],
])(
  'two phones lose nothing to %s',
  { timeout: 90_000 },
  async ([, arbitrary, run, numRuns], { world, insurerPeer }) => {
    const nothingIsLost = fc.asyncProperty(arbitrary, async (schedule) => {
      expect(await run(world, insurerPeer, schedule)).toEqual({ losses: [], signedOut: 0 });
    });

    // Shrinking a failed schedule takes minutes. To see it shrunk, drop `endOnFailure`.
    await fc.assert(nothingIsLost, { seed: 1, numRuns, endOnFailure: true });
  },
);
