import { existsSync, mkdirSync, readdirSync, rmSync, statSync, truncateSync } from 'node:fs';
import { basename, join } from 'node:path';
import { DAY } from '@tutanak/domain';
import { samplePhoto, uploadMedia } from '@tutanak/test/media';
import { test as serverTest } from '@tutanak/test/server-test';
import { draftReport } from '@tutanak/test/stages';
import { expect } from 'vitest';
import { takeBackup } from './take-backup.ts';

const test = serverTest.extend({
  /** The path, within a data directory, of a photo that has been uploaded. */
  photoFile: async ({ world }, provide) => {
    const { driverA, report } = await draftReport(world);
    const photo = await samplePhoto();
    await uploadMedia(driverA, report, photo);
    await provide(join('reports', report.id, photo.id));
  },
});

function backupDirOf({ services }) {
  return join(services.settings.dataDir, 'backups');
}

function backUpAfter(world, days) {
  world.passTime(days * DAY);
  return takeBackup(world.services.settings.dataDir, backupDirOf(world), world.services.now);
}

test('backups share one copy of a photo', async ({ world, photoFile }) => {
  const first = await backUpAfter(world, 0);
  const second = await backUpAfter(world, 1);

  expect(statSync(join(second.folder, photoFile)).ino).toBe(
    statSync(join(first.folder, photoFile)).ino,
  );
});

test('a copy that was cut short is not shared', async ({ world, photoFile }) => {
  const cutShort = join((await backUpAfter(world, 0)).folder, photoFile);
  const { size } = statSync(cutShort);
  truncateSync(cutShort, 10);

  const { folder } = await backUpAfter(world, 1);

  expect(statSync(join(folder, photoFile)).size).toBe(size);
});

test('a backup is deleted after 14 days', async ({ world }) => {
  await backUpAfter(world, 0);
  const kept = [await backUpAfter(world, 2), await backUpAfter(world, 13)];

  expect(readdirSync(backupDirOf(world))).toEqual(kept.map(({ folder }) => basename(folder)));
});

test('other folders beside the backups are left alone', async ({ world }) => {
  const archive = join(backupDirOf(world), 'archive');
  mkdirSync(archive, { recursive: true });

  await backUpAfter(world, 0);

  expect(existsSync(archive)).toBe(true);
});

test('a file that the server has lost is named', async ({ world, photoFile }) => {
  rmSync(join(world.services.settings.dataDir, photoFile));

  expect((await backUpAfter(world, 0)).missing).toEqual([photoFile]);
});

test.for([
  ['before any backup', 0],
  ['since the last backup', 1],
])('a file that was cut short %s is named', async ([, earlierBackups], { world, photoFile }) => {
  if (earlierBackups > 0) await backUpAfter(world, 0);
  truncateSync(join(world.services.settings.dataDir, photoFile), 10);

  expect((await backUpAfter(world, 1)).missing).toEqual([photoFile]);
});

test('the last good backup is kept when the clock jumps ahead', async ({ world }) => {
  const { folder } = await backUpAfter(world, 0);

  await backUpAfter(world, 4000);

  expect(existsSync(folder)).toBe(true);
});

test('a backup that lacks a file does not take the place of the last good one', async ({
  world,
  photoFile,
}) => {
  const { folder } = await backUpAfter(world, 0);
  rmSync(join(world.services.settings.dataDir, photoFile));

  for (const days of [10, 10, 10]) await backUpAfter(world, days);

  expect(existsSync(folder)).toBe(true);
});

test('a backup that fails leaves nothing behind', async ({ world }) => {
  await expect(
    takeBackup('/no/such/folder', backupDirOf(world), world.services.now),
  ).rejects.toThrow();

  expect(readdirSync(backupDirOf(world))).toEqual([]);
});

test('a backup taken while the clock was ahead goes once the clock is right', async ({ world }) => {
  await world.backUp();
  world.passTime(1000 * DAY);
  const misdated = await world.backUp();

  world.passTime(-1000 * DAY);
  await world.backUp();

  expect(existsSync(misdated)).toBe(false);
});
