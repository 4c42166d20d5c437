import { dayInIstanbul } from '@tutanak/domain';
import { eq, lte } from 'drizzle-orm';
import { eraseForGood } from '../db/erase-for-good.ts';
import { mails } from '../db/schema/notices.ts';
import type { Mail } from '../mail/mailer.ts';
import { reportPdf } from '../pdf/pdfs.ts';
import { loadReport } from '../report-store/load.ts';
import type { Services } from '../services.ts';
import { accountLetter } from './account-mail.ts';
import { attempt } from './attempt.ts';
import { asMail } from './letter.ts';
import { reportLetter } from './report-mail.ts';
import { isStillTrue } from './still-true.ts';

const MAILS_AT_ONCE = 4;

type DueMail = typeof mails.$inferSelect;

export async function sendDueMails(services: Services, now: Date): Promise<void> {
  const due = services.db
    .select()
    .from(mails)
    .where(lte(mails.dueAt, now.toISOString()))
    .orderBy(mails.dueAt)
    .limit(MAILS_AT_ONCE)
    .all();
  await Promise.all(due.map((mail) => attempt(services, mails, mail, () => send(services, mail))));
}

async function send(services: Services, due: DueMail): Promise<void> {
  const { db, mailer, log } = services;
  const mail = await compose(services, due);
  if (mail && (await mailer.send(mail)) === 'refused') {
    log.warn({ userId: due.userId, event: due.event }, 'mail refused');
  }
  const removal = db.delete(mails).where(eq(mails.id, due.id));
  // The address in this row is the last that is left of an erased account.
  if (due.event === 'account_erased') eraseForGood(db, () => removal.run());
  else removal.run();
}

/** Null when there is no longer anything to say. */
async function compose(
  services: Services,
  { userId, email: to, language, event, reportId, queuedAt }: DueMail,
): Promise<Mail | null> {
  const { settings } = services;
  if (event === 'deletion_requested' || event === 'account_erased') {
    const letter = accountLetter(event, queuedAt, settings.retentionYears);
    return { to, ...asMail(letter, language, settings), attachments: [] };
  }
  if (!userId || !reportId || !isStillTrue(services, { event, userId, reportId })) return null;

  const report = loadReport(services, reportId);
  const filename = `tutanak-${dayInIstanbul(report.scene.occurredAt)}.pdf`;
  const attachments = [{ filename, content: await reportPdf(services, report, 'background') }];
  return { to, ...asMail(reportLetter(event, report), language, settings), attachments };
}
