import { randomUUID } from 'node:crypto';
import { DAY, instantAfter } from '@tutanak/domain';
import { submittedReport } from './stages.ts';
import type { World } from './world.ts';

export const USUAL_USER = { reports: 1, policies: 2, savedQueries: 2 };
export const HEAVY_USER = { reports: 500, policies: 100, savedQueries: 500 };

/** Gives Ayşe that many of each. The first is made over HTTP, and the rest are older copies of it. */
export async function giveHistory(world: World, counts: typeof HEAVY_USER) {
  givePolicies(world, counts.policies);
  const { driverA, report } = await submittedReport(world);
  const query = await driverA.saveQuery();

  world.services.db.$client.transaction(() => {
    for (let age = 1; age < counts.reports; age++) {
      const id = randomUUID();
      copyRows(world, 'reports', { id: report.id }, { id, created_at: daysAgo(age) });
      copyRows(world, 'parties', { report_id: report.id }, { report_id: id });
    }
    for (let age = 1; age < counts.savedQueries; age++) {
      const copy = { id: randomUUID(), queried_at: daysAgo(age) };
      copyRows(world, 'damage_queries', { id: query.id }, copy);
    }
  })();
  return driverA;
}

/** A fleet: each policy is for a car of its own. */
function givePolicies({ services: { insurer } }: World, count: number) {
  const fetchSamples = insurer.fetchPolicies.bind(insurer);
  insurer.fetchPolicies = async (nationalId) => {
    const [sample] = await fetchSamples(nationalId);
    return Array.from({ length: count }, (_, index) => ({
      ...sample,
      id: `${sample.id}-${index}`,
      policyNo: `${sample.policyNo}${index}`,
      vehicle: { ...sample.vehicle, plate: `34FLT${100 + index}`, chassisNo: null },
    }));
  };
}

function copyRows(world: World, table: string, where: object, change: object) {
  const sqlite = world.services.db.$client;
  const [[column, value]] = Object.entries(where);
  for (const row of sqlite.prepare(`SELECT * FROM ${table} WHERE ${column} = ?`).all(value)) {
    const values = Object.values({ ...row, ...change });
    sqlite.prepare(`INSERT INTO ${table} VALUES (${values.map(() => '?').join()})`).run(...values);
  }
}

function daysAgo(days: number) {
  return instantAfter(new Date(), -days * DAY);
}
