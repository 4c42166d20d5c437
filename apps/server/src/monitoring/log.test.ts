import { keptLog } from '@tutanak/test/inspect';
import { openWorld } from '@tutanak/test/world';
import { expect, onTestFinished, test } from 'vitest';

test('a request is logged by its route, status and user', async () => {
  const { log, lines } = keptLog();
  const world = await openWorld({ log });
  onTestFinished(world.close);
  const ayse = await world.signIn('ayse');

  await ayse.startReport();

  expect(lines.at(-1)).toMatchObject({
    method: 'PUT',
    route: '/v1/reports/:reportId',
    status: 200,
    userId: ayse.session.account.id,
  });
});

test('an error is logged without what a library hung on it', () => {
  const { log, lines } = keptLog();

  log.warn({ err: Object.assign(new Error('Refused'), { data: { holder: 'Ayşe Deneme' } }) });

  expect(lines[0].err.message).toBe('Refused');
  expect(JSON.stringify(lines)).not.toContain('Ayşe');
});

test('an error and its causes are redacted', () => {
  const { log, lines } = keptLog();

  log.warn({ err: new Error('No 11111111110', { cause: new Error('nor 22222222220') }) });

  expect(lines[0].err.message).toBe('No [redacted]: nor [redacted]');
  expect(JSON.stringify(lines)).not.toMatch(/11111111110|22222222220/);
});
