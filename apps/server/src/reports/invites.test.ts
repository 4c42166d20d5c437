import { DAY } from '@tutanak/domain';
import { test } from '@tutanak/test/server-test';
import { draftReport } from '@tutanak/test/stages';
import { describe, expect } from 'vitest';

describe('renewing the code', () => {
  test('lets B join after the first has expired', async ({ world }) => {
    const { driverA, driverB, report } = await draftReport(world);
    world.passTime(2 * DAY);

    const joined = await driverB.scan(await driverA.renewInvite(report));

    expect(joined.myRole).toBe('B');
  });

  test('keeps a code that is still live', async ({ world }) => {
    const { driverA, report } = await draftReport(world);

    expect((await driverA.renewInvite(report)).invite).toEqual(report.invite);
  });
});
