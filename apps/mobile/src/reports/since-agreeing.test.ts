import { test } from '@tutanak/test/server-test';
import { signedReport } from '@tutanak/test/stages';
import { expect } from 'vitest';
import { newDocument } from './document.ts';
import { changesSinceAgreeing } from './since-agreeing.ts';

test('a driver who claims a report is shown what changed after they signed', async ({ world }) => {
  const { driverA, report } = await signedReport(world);
  await driverA.saveParty(report, { statement: 'Sonradan ekledim.' });

  const claimed = await (await world.signIn('burak')).claim(report);

  expect(
    changesSinceAgreeing(newDocument(claimed.id, { kind: 'held', report: claimed }, 'writer')),
  ).toEqual([{ part: 'section', role: 'A', entry: 'statement' }]);
});
