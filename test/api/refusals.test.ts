import { MAX_SIGNATURE_POINTS } from '@tutanak/domain';
import { sampleSignedVersion } from '@tutanak/test/samples';
import { expect } from 'vitest';
import { test } from '../support/server-test.ts';
import { draftReport } from '../support/stages.ts';

test.for([
  ['badly escaped', '/verify/%zz'],
  ['too long', `/verify/${'a'.repeat(200)}`],
])('a path that is %s is not repeated in its refusal', async ([, path], { world }) => {
  expect(await world.http.get(path).json()).toEqual({ code: 'invalid_request' });
});

test('an unknown key is not repeated in its refusal', async ({ world }) => {
  const { driverA, report } = await draftReport(world);

  const saving = driverA.saveScene(report, { weather: 'rain' });

  await expect(saving).rejects.toMatchObject({ field: 'value', reason: 'object.unknown' });
});

test('text far past its limit is refused before it is tidied', async ({ world }) => {
  const { driverA, report } = await draftReport(world);

  const saving = driverA.saveParty(report, { statement: '\u0301\u0323'.repeat(15_000) });

  await expect(saving).rejects.toMatchObject({ field: 'value.statement', reason: 'string.max' });
});

test('a signature’s limit counts the points of all its strokes', async ({ world }) => {
  const { driverA, report } = await draftReport(world);
  const version = sampleSignedVersion(report);
  version.signatures.B.push(Array(MAX_SIGNATURE_POINTS).fill([1, 1]));

  await expect(driverA.sign(report, version)).rejects.toMatchObject({ field: 'signatures.B' });
});
