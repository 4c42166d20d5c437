import { randomBytes } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { addPhoto } from '@tutanak/test/media';
import { test } from '@tutanak/test/server-test';
import {
  confirmedReport,
  draftReport,
  submittedReport,
  submittingReport,
} from '@tutanak/test/stages';
import { expect } from 'vitest';
import { IDENTITIES } from '../../../../dev/identities.ts';
import { mediaPath } from '../report-store/files.ts';
import { historyOf } from '../report-store/history.ts';
import { COMMANDS } from './commands.ts';

const admin = async (world, name, ...words) => COMMANDS[name](world.services, words);

test.for([
  ['reference', (report) => report.outcome.insurerRef.toLowerCase()],
  ['plate', () => '06 orn 202'],
  ['identity number', () => '111 111 111 10'],
])('a report is found by its %s', async ([, keyOf], { world }) => {
  const { report } = await submittedReport(world);

  expect(await admin(world, 'find', keyOf(report))).toContain(`Report ${report.id}: submitted`);
});

test('a report’s history tells of all that happened, and of no person', async ({ world }) => {
  const { driverA, driverB, report } = await confirmedReport(world);
  const edited = await driverA.saveParty(report, { statement: 'Başka.' });
  await driverB.confirm(edited);
  await driverA.submit(await driverA.confirm(edited));

  await admin(world, 'reject', report.id, 'Ayşe Hanım’ın poliçesi bulunamadı.');

  expect(historyOf(world.services, report.id).map(({ event }) => event)).toEqual([
    'started',
    'driver B joined',
    'state: awaiting_party_b',
    'state: awaiting_confirm',
    'driver B confirmed revision 4',
    'driver A confirmed revision 4',
    'an edit cleared the confirmations',
    'driver B confirmed revision 5',
    'driver A confirmed revision 5',
    'driver A submitted',
    'state: submitting',
    'state: rejected',
    'the operator rejected the submission',
  ]);
});

test.for(["UPDATE history SET event = 'other'", 'DELETE FROM history'])(
  'the history is only added to: %s',
  async (statement, { world }) => {
    await draftReport(world);

    expect(() => world.services.db.$client.exec(statement)).toThrow('only added to');
  },
);

test('the drivers read why the operator rejected their submission', async ({ world }) => {
  const { driverB, report } = await submittingReport(world);

  await admin(world, 'reject', report.id, 'Video', 'açılmıyor.');

  expect((await driverB.read(report)).outcome.verdict).toMatchObject({
    status: 'rejected',
    reason: 'Video açılmıyor.',
  });
});

test.for(['retry', 'reject'])(
  'a delivered submission is left alone by %s',
  async (command, { world }) => {
    const { report } = await submittedReport(world);

    await expect(admin(world, command, report.id, 'why')).rejects.toThrow(
      'No undelivered submission',
    );
  },
);

test('sign-out ends a user’s sign-ins', async ({ world }) => {
  const ayse = await world.signIn('ayse');

  await admin(world, 'sign-out', IDENTITIES.ayse.nationalId);

  await expect(ayse.list()).rejects.toMatchObject({ code: 'unauthenticated' });
});

test('delete asks for an account’s deletion', async ({ world }) => {
  await world.signIn('ayse');

  await admin(world, 'delete', IDENTITIES.ayse.nationalId);

  expect((await world.signIn('ayse')).session.account.deletionRequestedAt).not.toBeNull();
});

test('check-media names a file whose bytes have changed', async ({ world }) => {
  const { driverA, report } = await draftReport(world);
  const photo = await addPhoto(driverA, report);
  writeFileSync(mediaPath(world.services, report.id, photo.id), Buffer.alloc(photo.bytes.length));

  await expect(admin(world, 'check-media')).rejects.toThrow(photo.id);
});

test('after re-encrypt the old key can go', async ({ world }) => {
  const { report } = await submittingReport(world);
  const { encryption } = world.services.settings.identityKeys;
  encryption.unshift({ id: 'new', key: randomBytes(32) });

  await admin(world, 're-encrypt');
  encryption.pop();
  await world.runDueWork();

  expect(world.services.insurer.submissions.get(report.id).parties).toMatchObject([
    { nationalId: '11111111110' },
    { nationalId: '22222222220' },
  ]);
});

test('check-media takes back a file that has been put right', async ({ world }) => {
  const { driverA, report } = await draftReport(world);
  const photo = await addPhoto(driverA, report);
  const path = mediaPath(world.services, report.id, photo.id);
  writeFileSync(path, '');
  await expect(admin(world, 'check-media')).rejects.toThrow(photo.id);

  writeFileSync(path, photo.bytes);
  await admin(world, 'check-media');

  expect((await driverA.read(report)).media).toMatchObject([{ status: 'uploaded' }]);
});

test('the operator hears when the insurer takes a report just as it is rejected', async ({
  world,
}) => {
  const { report } = await submittingReport(world);
  world.services.insurer.once('received', () => admin(world, 'reject', report.id, 'Vazgeçildi.'));

  await world.runDueWork();

  expect(world.alerts()).toEqual(['delivered_after_rejection']);
});
