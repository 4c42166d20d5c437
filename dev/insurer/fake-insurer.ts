import { EventEmitter } from 'node:events';
import {
  dayInIstanbul,
  type DamageRecord,
  type DamageSubject,
  type Day,
  type InsurerPolicy,
  type Registration,
} from '@tutanak/domain';
import type {
  InsurerClient,
  Submission,
  SubmissionAnswer,
  VehicleAnswer,
} from '../../apps/server/src/insurer/insurer-client.ts';
import type { InsurerReport } from '../../apps/server/src/insurer/insurer-report.ts';
import { sampleDamageRecord } from './damage-records.ts';
import { samplePolicies } from './policies.ts';

/** A report that names this policy is refused outright. */
export const UNKNOWN_POLICY_NO = '000000000';

export function referenceFor(reportId: string): string {
  return `KTT-${reportId.slice(0, 13).toUpperCase()}`;
}

export class FakeInsurer
  extends EventEmitter<{ received: [InsurerReport] }>
  implements InsurerClient
{
  /** One entry per report, by its idempotency key. */
  readonly submissions = new Map<string, InsurerReport & { pdf: Buffer }>();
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

  async fetchVehicle({ plate, ownerNumber }: Registration, day: Day): Promise<VehicleAnswer> {
    const policies = samplePolicies(ownerNumber, dayInIstanbul(this.#now())).filter(
      ({ vehicle }) => vehicle?.plate === plate,
    );
    const traffic = policies.find(
      ({ branch, startDate, endDate }) =>
        branch === 'traffic' && startDate <= day && day <= endDate,
    );
    return { vehicle: policies[0]?.vehicle ?? null, trafficPolicy: traffic ?? null };
  }

  async submitReport({ report, pdf }: Submission): Promise<SubmissionAnswer> {
    if (report.parties.some(({ section }) => section.policyNo === UNKNOWN_POLICY_NO)) {
      return { kind: 'refused', reason: 'Poliçe bulunamadı.' };
    }
    if (!this.submissions.has(report.reportId)) {
      this.submissions.set(report.reportId, { ...report, pdf });
      this.emit('received', report);
    }
    return {
      kind: 'received',
      insurerRef: referenceFor(report.reportId),
      phones: {
        A: { claimsPhone: '+908500000101', towPhone: '+908500000102' },
        B: { claimsPhone: '+908500000201', towPhone: '+908500000202' },
      },
    };
  }
}
