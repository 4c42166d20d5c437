import { HOUR, MINUTE } from '@tutanak/domain';
import { giveEmail } from '@tutanak/test/account';
import { test } from '@tutanak/test/server-test';
import { confirmedReport } from '@tutanak/test/stages';
import { expect, vi } from 'vitest';

/** Ayşe has a verified address and has pressed Submit. Burak has none. */
async function submittedByAyse(world) {
  const stage = await confirmedReport(world);
  await giveEmail(world, stage.driverA);
  await stage.driverA.submit(stage.report);
  return stage;
}

async function mailedAfter(world, milliseconds) {
  world.passTime(milliseconds);
  await world.runDueWork();
  return world.services.mailer.sent;
}

test('a verified address gets the PDF and the reference on submission', async ({ world }) => {
  const { driverA, report } = await submittedByAyse(world);

  const mails = await mailedAfter(world, 0);

  const { insurerRef } = (await driverA.read(report)).outcome;
  expect(mails).toMatchObject([
    { to: 'ayse@example.com', text: expect.stringContaining(insurerRef) },
  ]);
  expect(mails[0].attachments[0].content.toString('latin1', 0, 5)).toBe('%PDF-');
});

test('an acceptance is mailed with each driver’s share of fault', async ({ world }) => {
  const { report } = await submittedByAyse(world);
  await world.runDueWork();

  await world.sendVerdict(report, { status: 'accepted', faultShares: { A: 0, B: 100 } });

  const { text } = (await mailedAfter(world, 0)).at(-1);
  expect(text).toContain('Share of fault, Ayşe Deneme: 0%\nShare of fault, Burak Örnek: 100%');
});

test('a rejection is mailed with its reason', async ({ world }) => {
  const { report } = await submittedByAyse(world);
  await world.runDueWork();

  await world.sendVerdict(report, { status: 'rejected', reason: 'Poliçe <b>hatalı</b>' });

  expect((await mailedAfter(world, 0)).at(-1).text).toContain('Reason: Poliçe <b>hatalı</b>');
});

test('an overdue submission is mailed with the PDF to hand in', async ({ world }) => {
  vi.spyOn(world.services.insurer, 'submitReport').mockRejectedValue(new Error('down'));
  await submittedByAyse(world);

  expect(await mailedAfter(world, HOUR)).toMatchObject([
    {
      subject: 'Your accident report has not been delivered yet',
      attachments: [{ filename: expect.stringMatching(/\.pdf$/) }],
    },
  ]);
});

test('a mail that failed is sent later, once', async ({ world }) => {
  await submittedByAyse(world);
  vi.spyOn(world.services.mailer, 'send').mockRejectedValueOnce(new Error('down'));
  expect(await mailedAfter(world, 0)).toEqual([]);

  await mailedAfter(world, MINUTE);

  expect(await mailedAfter(world, HOUR)).toHaveLength(1);
});

test('a mail that was refused for good is not tried again', async ({ world }) => {
  await submittedByAyse(world);
  const send = vi.spyOn(world.services.mailer, 'send').mockResolvedValue('refused');

  await mailedAfter(world, 0);
  await mailedAfter(world, HOUR);

  expect(send).toHaveBeenCalledOnce();
});

test('a mail server that stays down is reported to the operator once', async ({ world }) => {
  await submittedByAyse(world);
  vi.spyOn(world.services.mailer, 'send').mockRejectedValue(new Error('down'));

  for (let hours = 0; hours < 12; hours++) await mailedAfter(world, HOUR);

  expect(world.services.monitor.reports).toHaveLength(1);
});

test('removing the address stops a mail that was waiting', async ({ world }) => {
  const { driverA } = await submittedByAyse(world);
  vi.spyOn(world.services.mailer, 'send').mockRejectedValueOnce(new Error('down'));
  await world.runDueWork();

  await driverA.call('DELETE', '/v1/me/email');

  expect(await mailedAfter(world, HOUR)).toEqual([]);
});
