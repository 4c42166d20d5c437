import { EventEmitter } from 'node:events';
import {
  dayInIstanbul,
  type DamageRecord,
  type DamageSubject,
  type InsurerPolicy,
} from '@tutanak/domain';
import type {
  InsurerClient,
  Submission,
  SubmissionAnswer,
} from '../../apps/server/src/insurer/insurer-client.ts';
import { sampleDamageRecord } from './damage-records.ts';
import { samplePolicies } from './policies.ts';

/** A report that names this policy is refused outright. */
export const UNKNOWN_POLICY_NO = '000000000';

export function referenceFor(reportId: string): string {
  return `KTT-${reportId.slice(0, 13).toUpperCase()}`;
}

export class FakeInsurer extends EventEmitter<{ received: [Submission] }> implements InsurerClient {
  /** One entry per report, by its idempotency key. */
  readonly submissions = new Map<string, Submission>();
  readonly #now: () => Date;

  constructor(now: () => Date) {
    super();
    this.#now = now;
  }

  async fetchPolicies(nationalId: string): Promise<InsurerPolicy[]> {
    return samplePolicies(nationalId, dayInIstanbul(this.#now()));
  }

  async fetchDamage(subject: DamageSubject): Promise<DamageRecord> {
    return sampleDamageRecord(subject, dayInIstanbul(this.#now()));
  }

  async submitReport(submission: Submission): Promise<SubmissionAnswer> {
    if (submission.parties.some(({ section }) => section.policyNo === UNKNOWN_POLICY_NO)) {
      return { kind: 'refused', reason: 'Poliçe bulunamadı.' };
    }
    if (!this.submissions.has(submission.reportId)) {
      this.submissions.set(submission.reportId, submission);
      this.emit('received', submission);
    }
    return {
      kind: 'received',
      insurerRef: referenceFor(submission.reportId),
      receivedAt: this.#now().toISOString(),
    };
  }
}
