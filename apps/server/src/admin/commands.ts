import { randomUUID } from 'node:crypto';
import { DAYS_UNTIL_ERASURE } from '@tutanak/domain';
import { eq } from 'drizzle-orm';
import { requestDeletion } from '../account/deletion.ts';
import { allowErasure } from '../account/retention.ts';
import type { User } from '../auth/users.ts';
import { listChoice } from '../backup/deletion-list.ts';
import { uploadedFilesIn } from '../backup/take-backup.ts';
import { transact } from '../db/database.ts';
import { sessions } from '../db/schema/sessions.ts';
import { reasonText } from '../insurer/submission-replies.ts';
import { addToHistory } from '../report-store/history.ts';
import { reportExists } from '../report-store/load.ts';
import { checkStoredFile } from '../report-store/lost-files.ts';
import type { Services } from '../services.ts';
import { recordAnswer } from '../submissions/answers.ts';
import { undeliveredSubmissions, updateSubmission } from '../submissions/queue.ts';
import { findReports, findUser } from './find.ts';
import { reEncrypt } from './re-encrypt.ts';

const MOST_LISTED = 1000;

/** Each gives what to print, or throws what went wrong. */
type Command = (services: Services, words: string[]) => string | Promise<string>;

export const COMMANDS = {
  find: (services, words) => findReports(services, words.join(' ')),

  stuck(services) {
    const lines = undeliveredSubmissions(services, MOST_LISTED).map(
      ({ reportId, submittedAt, attempts, lastFailure }) =>
        `${reportId}  since ${submittedAt}, ${attempts} attempts: ${JSON.stringify(lastFailure)}`,
    );
    return lines.join('\n') || 'Every submission has been delivered.';
  },

  retry(services, [reportId = '']) {
    const isQueued = updateSubmission(services, reportId, {
      attempts: 0,
      nextAttemptAt: services.now().toISOString(),
    });
    if (!isQueued) throw new Error('No undelivered submission has that report id.');
    addToHistory(services, reportId, 'the operator asked for another attempt');
    return 'It is being sent again.';
  },

  reject(services, [reportId = '', ...words]) {
    const reason = words.join(' ');
    if (reasonText.validate(reason).error)
      throw new Error('Say why, in words that the drivers will read.');
    transact(services.db, () => {
      const isRejected =
        reportExists(services, reportId) &&
        recordAnswer(services, reportId, { kind: 'refused', reason });
      if (!isRejected) throw new Error('No undelivered submission has that report id.');
      addToHistory(services, reportId, 'the operator rejected the submission');
    });
    return 'Rejected. Both drivers are told.';
  },

  'sign-out'(services, words) {
    const user = requireUser(services, words);
    const { changes } = services.db.delete(sessions).where(eq(sessions.userId, user.id)).run();
    // A restore ends the sign-ins of everyone on this list again.
    listChoice(services, user.id, user.deletionRequestedAt !== null);
    return `Sign-ins ended: ${changes}`;
  },

  delete(services, words) {
    requestDeletion(services, requireUser(services, words).id, randomUUID());
    return `The account will be erased after ${DAYS_UNTIL_ERASURE} days, unless its user signs in and keeps it.`;
  },

  async 'check-media'(services) {
    const lost = [];
    for (const { reportId, mediaId, sha256 } of uploadedFilesIn(services.settings.dataDir)) {
      if ((await checkStoredFile(services, { reportId, mediaId }, sha256)) === 'lost')
        lost.push(`reports/${reportId}/${mediaId}`);
    }
    if (lost.length > 0) throw new Error(`Lost or damaged:\n${lost.join('\n')}`);
    return 'Every file matches its hash.';
  },

  're-encrypt': async (services) => `Numbers moved to the newest key: ${await reEncrypt(services)}`,

  'allow-erasure': (services) =>
    `Reports from before ${allowErasure(services)} will now be erased.`,
} satisfies Record<string, Command>;

function requireUser(services: Services, words: string[]): User {
  const user = findUser(services, words.join(''));
  if (!user) throw new Error('No user has that identity number.');
  return user;
}
