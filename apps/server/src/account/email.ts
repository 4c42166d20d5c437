import { createHmac, randomInt } from 'node:crypto';
import { DAY, EMAIL_CODE, HOUR, instantAfter, MINUTE, type Language } from '@tutanak/domain';
import { eq } from 'drizzle-orm';
import { updateUser } from '../auth/users.ts';
import { transact } from '../db/database.ts';
import { mails } from '../db/schema/notices.ts';
import { emailCodes } from '../db/schema/users.ts';
import { Refusal } from '../http/refusal.ts';
import { codeLetter } from '../notices/account-mail.ts';
import { asMail } from '../notices/letter.ts';
import { refundQuota, requireQuota, spendQuota, type Quota } from '../quotas/quotas.ts';
import type { Services } from '../services.ts';

export interface CodeRequest {
  email: string;
  language: Language;
}

const CODES: Quota = {
  name: 'email_code',
  limits: [
    { uses: 5, within: HOUR },
    { uses: 10, within: DAY },
  ],
  refusal: 'email_quota_exceeded',
};

/** Not queued: the user is waiting for it, and should hear at once if it cannot be sent. */
export async function sendEmailCode(
  services: Services,
  userId: string,
  { email, language }: CodeRequest,
): Promise<void> {
  const { db, mailer, now, settings } = services;
  requireQuota(services, userId, CODES);
  spendQuota(services, userId, CODES);

  const code = String(randomInt(10 ** EMAIL_CODE.digits)).padStart(EMAIL_CODE.digits, '0');
  const answer = await mailer
    .send({ to: email, ...asMail(codeLetter(code), language, settings), attachments: [] })
    .catch((cause: unknown) => {
      refundQuota(services, userId, CODES);
      throw new Refusal('mail_unavailable', { cause });
    });
  if (answer === 'refused') throw new Refusal('email_refused');

  const sent = {
    email,
    codeHash: hashCode(services, userId, code),
    triesLeft: EMAIL_CODE.tries,
    expiresAt: instantAfter(now(), EMAIL_CODE.minutes * MINUTE),
  };
  db.insert(emailCodes)
    .values({ userId, ...sent })
    .onConflictDoUpdate({ target: emailCodes.userId, set: sent })
    .run();
}

/** The right code stays right until it expires, so a phone whose reply was lost can ask again. */
export function verifyEmail(services: Services, userId: string, code: string): void {
  const { db, now } = services;
  const ofUser = eq(emailCodes.userId, userId);
  const sent = db.select().from(emailCodes).where(ofUser).get();
  if (!sent || sent.triesLeft === 0 || sent.expiresAt <= now().toISOString()) {
    throw new Refusal('email_code_expired');
  }
  if (sent.codeHash !== hashCode(services, userId, code)) {
    db.update(emailCodes)
      .set({ triesLeft: sent.triesLeft - 1 })
      .where(ofUser)
      .run();
    throw new Refusal('email_code_wrong');
  }

  const { email } = sent;
  transact(db, () => {
    updateUser(services, userId, { email });
    db.update(mails).set({ email }).where(eq(mails.userId, userId)).run();
  });
}

export function removeEmail(services: Services, userId: string): void {
  const { db } = services;
  transact(db, () => {
    updateUser(services, userId, { email: null });
    db.delete(emailCodes).where(eq(emailCodes.userId, userId)).run();
    db.delete(mails).where(eq(mails.userId, userId)).run();
  });
}

/** Keyed, because a plain hash of six digits hides nothing. */
function hashCode({ settings }: Services, userId: string, code: string): string {
  const hmac = createHmac('sha256', settings.tokenKey);
  return hmac.update(`email-code:${userId}:${code}`).digest('base64url');
}
