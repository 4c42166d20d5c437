import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import type { ReportView } from '@tutanak/domain';
import { SimulatedPhone } from '@tutanak/test/simulated-phone';
import { openWorld, type World } from '@tutanak/test/world';
import Sqlite from 'better-sqlite3';
import { test as base, vi } from 'vitest';
import { stored } from '../../apps/mobile/src/storage/stored.ts';
import { DATABASE_FILE } from '../../apps/server/src/db/database.ts';
import about from './1/about.json' with { type: 'json' };

/** The id of each report, by what it was when the release's data was captured. */
export const REPORTS = about.reports;

function readCaptured(file: string) {
  return readFileSync(join(import.meta.dirname, '1', file), 'utf8');
}

export function writeServerData(dataDir: string) {
  const sqlite = new Sqlite(join(dataDir, DATABASE_FILE));
  sqlite.pragma('foreign_keys = OFF');
  sqlite.exec(readCaptured('server.sql')).close();
  for (const [path, base64] of Object.entries(JSON.parse(readCaptured('server-files.json')))) {
    mkdirSync(dirname(join(dataDir, path)), { recursive: true });
    writeFileSync(join(dataDir, path), base64, 'base64');
  }
}

/** Today's app on that person's phone, with this report in view. */
export async function updatedPhone(world: World, name: string, reportId: string) {
  const { storage, keychain, files } = JSON.parse(readCaptured(`phone-${name}.json`));
  const phone = new SimulatedPhone(world.url);
  const { device } = phone;
  for (const [key, value] of Object.entries(storage)) device.stored.set(key, JSON.stringify(value));
  for (const [entry, secret] of Object.entries(keychain)) device.secrets.set(entry, secret);
  for (const [path, base64] of Object.entries(files))
    device.files.kept.set(path, Buffer.from(base64, 'base64'));
  phone.launch(stored(device.storage, 'account', null).getState());
  return Object.assign(phone, { reportId, driver: await world.signIn(name) });
}

/** Its `world` is today's server on the first release's data, on the day of the capture. */
export const test = base.extend({
  world: async ({}, provide) => {
    vi.useFakeTimers({
      toFake: ['Date'],
      now: new Date(about.capturedAt),
      shouldAdvanceTime: true,
    });
    const world = await openWorld({ prepare: writeServerData });
    await provide(world);
    await world.close();
    vi.useRealTimers();
  },
});

/** The keys of a report and of its parts. A field that came without a migration is missing here. */
export function shapeOf(report: ReportView) {
  return [report, report.scene, report.parties[0], report.parties[0].section].map((part) =>
    Object.keys(part).sort(),
  );
}
