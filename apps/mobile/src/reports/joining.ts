import {
  BLANK_SECTION,
  dayInIstanbul,
  instantAfter,
  isSame,
  JOIN_CODE_LIFETIME,
  parseClaimLink,
  parseJoinLink,
  type Day,
  type Instant,
  type JoinRequest,
  type PartySection,
  type ReportView,
} from '@tutanak/domain';
import type { Api } from '../api/api.ts';
import { failureCodeOf, isTemporary, type FailureCode } from '../api/failure.ts';
import type { SyncLoop } from '../api/sync-loop.ts';
import type { Storage } from '../device/storage.ts';
import { stored, type Stored } from '../storage/stored.ts';
import type { SyncContext } from './context.ts';
import { withPartyEdit } from './edits.ts';
import type { ReportStore } from './report-store.ts';
import { ownSection } from './shown-report.ts';

/** A way into a report: its code, or else the claim of the driver who signed it on another phone. */
export type Admission = JoinRequest | { code: null; reportId: string };

export function admissionIn(link: string): Admission | null {
  const join = parseJoinLink(link);
  if (join.ok) return join.value;
  const claim = parseClaimLink(link);
  return claim.ok ? { code: null, reportId: claim.value } : null;
}

export type JoinAttempt =
  | { status: 'trying'; request: Admission; until: Instant; obstacle: FailureCode | null }
  | { status: 'refused'; request: Admission; reason: FailureCode }
  | { status: 'joined'; reportId: string };

type KnownDetails = (day: Day) => Promise<Partial<PartySection>>;

/** The driver's attempt to join a report, which carries on through lost signal and restarts. */
export class Joining {
  readonly attempt: Stored<JoinAttempt | null>;
  readonly #api: Api;
  readonly #reports: ReportStore;
  readonly #loop: SyncLoop;

  readonly #knownDetails: KnownDetails;

  constructor(
    storage: Storage,
    { api, reports }: SyncContext,
    loop: SyncLoop,
    knownDetails: KnownDetails,
  ) {
    this.#knownDetails = knownDetails;
    this.attempt = stored<JoinAttempt | null>(storage, 'join-attempt', null);
    this.#api = api;
    this.#reports = reports;
    this.#loop = loop;
  }

  begin(request: Admission): void {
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
      const reason = request.code === null ? 'report_not_arrived' : 'join_code_invalid';
      return this.attempt.save({ status: 'refused', request, reason });
    }

    try {
      const report = await this.#send(request);
      await this.#enter(report);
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

  async #enter(report: ReportView): Promise<void> {
    const known = await this.#knownDetails(dayInIstanbul(report.scene.occurredAt));
    this.#reports.adopt(report);
    // Scanning the code a second time must not replace what the driver has written since.
    this.#reports.edit(report.id, (document) =>
      isSame(ownSection(document), BLANK_SECTION) ? withPartyEdit(document, known) : document,
    );
  }

  #send({ code, reportId }: Admission): Promise<ReportView> {
    return code === null ? this.#api.claim(reportId) : this.#api.join({ code, reportId });
  }
}
