import { HOUR } from '@tutanak/domain';
import { declareMedia, samplePhoto } from '@tutanak/test/media';
import { SECTION_A } from '@tutanak/test/samples';
import { test } from '@tutanak/test/server-test';
import {
  completedReport,
  confirmedReport,
  draftReport,
  joinedReport,
  signedReport,
} from '@tutanak/test/stages';
import { expect } from 'vitest';
import { whatNext } from './what-next.ts';

test.for([
  ['join', draftReport],
  ['otherPart', joinedReport],
  ['claim', signedReport],
  ['yourConfirmation', completedReport],
  ['submit', confirmedReport],
])('a driver whose part is done is told what is next: %s', async ([next, reach], { world }) => {
  const { driverA, report } = await reach(world);

  expect(whatNext(await driverA.saveParty(report, SECTION_A), new Date())).toBe(next);
});

test('a driver’s own unfinished part comes before anyone else’s', async ({ world }) => {
  const { report } = await draftReport(world);

  expect(whatNext(report, new Date())).toBe('yourPart');
});

test('a photo on its way comes before the confirmations', async ({ world }) => {
  const { driverA, report } = await completedReport(world);

  const declared = await declareMedia(driverA, report, await samplePhoto());

  expect(whatNext(declared.report, new Date())).toBe('uploads');
});

test('a submission is overdue once it has waited for more than an hour', async ({ world }) => {
  const { driverA, report } = await confirmedReport(world);
  const submitting = await driverA.submit(report);

  expect(whatNext(submitting, new Date(Date.now() + 0.9 * HOUR))).toBe('delivery');
  expect(whatNext(submitting, new Date(Date.now() + 1.1 * HOUR))).toBe('overdue');
});
