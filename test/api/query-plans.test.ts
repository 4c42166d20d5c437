import { DAY, SUBMISSION_OVERDUE_AFTER } from '@tutanak/domain';
import { expect, vi } from 'vitest';
import { eraseAccount, giveEmail, givePushToken } from '../support/account.ts';
import { test } from '../support/server-test.ts';
import { confirmedReport } from '../support/stages.ts';
import { exampleOf, ROUTES, send } from './requests.ts';

// An automatic index is built by a scan, and a search by a flag alone reads half of its table.
const SCAN = /^SCAN |AUTOMATIC|\(saved=\?\)/;
// Every row of this queue is due, so its job takes the first few and reads no others.
const HEAD_OF_QUEUE = /from "file_erasures" limit \?$/;

/** The statements that run during `work`, each with the values that it was given. */
async function statementsRunBy(world, work) {
  const statementPrototype = Object.getPrototypeOf(world.services.db.$client.prepare('SELECT 1'));
  const spies = ['run', 'get', 'all', 'iterate'].map((name) => vi.spyOn(statementPrototype, name));
  await work();
  const statements = spies.flatMap(({ mock }) =>
    mock.contexts.map(({ source }, call) => ({ sql: source, values: mock.calls[call] })),
  );
  vi.restoreAllMocks();
  expect(statements).not.toEqual([]);
  return [...new Map(statements.map((statement) => [statement.sql, statement])).values()];
}

function scansIn(world, statements) {
  return statements
    .filter(({ sql }) => !HEAD_OF_QUEUE.test(sql))
    .flatMap(({ sql, values }) => {
      const plan = world.services.db.$client.prepare(`EXPLAIN QUERY PLAN ${sql}`).all(...values);
      return plan.map(({ detail }) => ({ sql, detail }));
    })
    .filter(({ detail }) => SCAN.test(detail));
}

async function callEveryRoute(world) {
  for (const route of ROUTES) await send(world, await exampleOf(world, route));
}

/** A submission that gets through late, with its notices, and then the end of everything kept. */
async function giveEveryJobWork(world) {
  const { driverA, driverB, report } = await confirmedReport(world);
  await giveEmail(world, driverA);
  await givePushToken(driverA);
  const { insurer, mailer, push, settings } = world.services;
  vi.spyOn(insurer, 'submitReport').mockRejectedValueOnce(new Error('The insurer is down.'));
  vi.spyOn(mailer, 'send').mockRejectedValueOnce(new Error('The mail server is down.'));
  vi.spyOn(push, 'send').mockRejectedValueOnce(new Error('The push service is down.'));
  await driverA.submit(report);
  world.passTime(SUBMISSION_OVERDUE_AFTER);
  await world.runDueWork();

  await eraseAccount(world, driverB);
  await eraseAccount(world, driverA);
  world.passTime(settings.retentionYears * 366 * DAY);
  await world.runDueWork();
}

test('no request and no due job scans a table', async ({ world }) => {
  const statements = await statementsRunBy(world, async () => {
    await callEveryRoute(world);
    await giveEveryJobWork(world);
  });

  expect(scansIn(world, statements)).toEqual([]);
});

// A statement's plan leaves out the cascades that its own cascades set off.
test('no foreign key’s cascade scans a table', ({ world }) => {
  const cascades = world.services.db.$client
    .prepare(`SELECT name, "from" FROM sqlite_schema, pragma_foreign_key_list(name)`)
    .all()
    .map(({ name, from }) => ({ sql: `DELETE FROM ${name} WHERE ${from} = ?`, values: ['id'] }));

  expect(cascades).not.toEqual([]);
  expect(scansIn(world, cascades)).toEqual([]);
});

test('a due job with nothing to do only reads', async ({ world }) => {
  const statements = await statementsRunBy(world, world.runDueWork);

  expect(statements.filter(({ sql }) => !sql.startsWith('select '))).toEqual([]);
});

test('a query with no index to use is found to be a scan', async ({ world }) => {
  const unindexed = world.services.db.$client.prepare('SELECT * FROM users WHERE full_name = ?');

  const statements = await statementsRunBy(world, () => unindexed.get('Ayşe Deneme'));

  expect(scansIn(world, statements)).toMatchObject([{ detail: 'SCAN users' }]);
});
