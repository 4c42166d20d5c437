import {
  BLANK_SECTION,
  dayInIstanbul,
  instantAfter,
  isSame,
  JOIN_CODE_LIFETIME,
  type Instant,
  type JoinRequest,
  type PartySection,
  type ReportView,
  type Scene,
} from '@tutanak/domain';
import { failureCodeOf, isTemporary, type FailureCode } from '../api/failure.ts';
import { SyncLoop } from '../api/sync-loop.ts';
import type { Storage } from '../device/storage.ts';
import { stored, type Stored } from '../storage/stored.ts';
import type { KnownDetails, SyncContext } from './context.ts';
import { withPartyEdit } from './edits.ts';
import { ownSection } from './shown-report.ts';

export type JoinAttempt =
  | { status: 'trying'; request: JoinRequest; until: Instant; obstacle: FailureCode | null }
  | { status: 'refused'; request: JoinRequest; reason: FailureCode }
  | { status: 'joined'; reportId: string };

/** The driver's attempt to join a report, which carries on through lost signal and restarts. */
export class Joining {
  readonly attempt: Stored<JoinAttempt | null>;
  /** Joins that were called off, and may have reached the server all the same. */
  readonly #calledOff: Stored<JoinRequest[]>;
  readonly #context: SyncContext;
  readonly #loop: SyncLoop;

  constructor(storage: Storage, context: SyncContext, loop: SyncLoop) {
    this.attempt = stored<JoinAttempt | null>(storage, 'join-attempt', null);
    this.#calledOff = stored<JoinRequest[]>(storage, 'joins-called-off', []);
    this.#context = context;
    this.#loop = loop;
  }

  /** It takes the place of any earlier attempt. */
  begin(request: JoinRequest): void {
    this.end();
    this.#calledOff.save(this.#calledOff.getState().filter(({ code }) => code !== request.code));
    const until = instantAfter(this.#context.clock.now(), JOIN_CODE_LIFETIME);
    this.attempt.save({ status: 'trying', request, until, obstacle: null });
    this.#loop.runSoon();
  }

  /** Calls off an attempt that is waiting, or forgets how the last one ended. */
  end(): void {
    const attempt = this.attempt.getState();
    if (attempt?.status === 'trying')
      this.#calledOff.save([...this.#calledOff.getState(), attempt.request]);
    this.attempt.save(null);
  }

  /** A driver who has opened the report needs no more telling that they joined it. */
  endIfJoined(reportId: string): void {
    const attempt = this.attempt.getState();
    if (attempt?.status === 'joined' && attempt.reportId === reportId) this.end();
  }

  async sync(): Promise<void> {
    for (const request of this.#calledOff.getState()) {
      await this.#context.api.cancelJoin(request);
      this.#calledOff.save(this.#calledOff.getState().filter((other) => other !== request));
    }
    const attempt = this.attempt.getState();
    if (attempt?.status === 'trying') await this.#try(attempt);
  }

  async #try(attempt: Extract<JoinAttempt, { status: 'trying' }>): Promise<void> {
    const { api, clock, known } = this.#context;
    const { request, until } = attempt;
    if (until < clock.now().toISOString())
      return this.attempt.save({ status: 'refused', request, reason: 'join_code_invalid' });

    try {
      const report = await api.join(request);
      await known.load();
      if (this.attempt.getState() === attempt) this.#enter(report);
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

  #enter(report: ReportView): void {
    const { reports, known } = this.#context;
    reports.adopt(report);
    // Scanning the code a second time must not replace what the driver has written since.
    reports.edit(report.id, (document) =>
      isSame(ownSection(document), BLANK_SECTION)
        ? withPartyEdit(document, prefilledSection(known, report.scene))
        : document,
    );
    this.attempt.save({ status: 'joined', reportId: report.id });
  }
}

/** The driver's licence and likeliest vehicle. */
export function prefilledSection(known: KnownDetails, { occurredAt }: Scene): PartySection {
  return { ...BLANK_SECTION, ...known.driver(), ...known.vehicles(dayInIstanbul(occurredAt))[0] };
}
