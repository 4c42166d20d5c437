import {
  instantAfter,
  JOIN_CODE_LIFETIME,
  type Instant,
  type JoinRequest,
  type ReportView,
} from '@tutanak/domain';
import type { Api } from '../../../api/api.ts';
import { failureCodeOf, isTemporary, type FailureCode } from '../../../api/failure.ts';
import type { Storage } from '../../../device/storage.ts';
import { stored, type Stored } from '../../../storage/stored.ts';
import type { ReportStore } from '../sync/report-store.ts';
import type { SyncLoop } from '../sync/sync-loop.ts';

export type JoinAttempt =
  | { status: 'trying'; request: JoinRequest; until: Instant; obstacle: FailureCode | null }
  | { status: 'refused'; request: JoinRequest; reason: FailureCode }
  | { status: 'joined'; reportId: string };

/** The driver's attempt to join a report, which carries on through lost signal and restarts. */
export class Joining {
  readonly attempt: Stored<JoinAttempt | null>;
  readonly #api: Api;
  readonly #reports: ReportStore;
  readonly #loop: SyncLoop;

  constructor(storage: Storage, api: Api, reports: ReportStore, loop: SyncLoop) {
    this.attempt = stored<JoinAttempt | null>(storage, 'join-attempt', null);
    this.#api = api;
    this.#reports = reports;
    this.#loop = loop;
  }

  begin(request: JoinRequest): void {
    const until = instantAfter(new Date(), JOIN_CODE_LIFETIME);
    this.attempt.save({ status: 'trying', request, until, obstacle: null });
    this.#loop.runSoon();
  }

  isUnderWay(): boolean {
    const status = this.attempt.getState()?.status;
    return status === 'trying' || status === 'joined';
  }

  forget(): void {
    this.attempt.save(null);
  }

  async sync(): Promise<void> {
    const attempt = this.attempt.getState();
    if (attempt?.status !== 'trying') return;
    const { request, until } = attempt;
    if (until < new Date().toISOString()) {
      return this.attempt.save({ status: 'refused', request, reason: 'join_code_invalid' });
    }

    try {
      const report = await this.#api.send<ReportView>('POST', '/v1/joins', request);
      this.#reports.adopt(report);
      this.attempt.save({ status: 'joined', reportId: report.id });
    } catch (error) {
      if (this.attempt.getState() !== attempt) return;
      const reason = failureCodeOf(error);
      const mayPass = isTemporary(error) || reason === 'report_not_arrived';
      this.attempt.save(
        mayPass ? { ...attempt, obstacle: reason } : { status: 'refused', request, reason },
      );
      if (isTemporary(error)) throw error;
    }
  }
}
