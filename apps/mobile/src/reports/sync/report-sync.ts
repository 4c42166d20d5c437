import type { ReportView } from '@tutanak/domain';
import type { SyncLoop } from '../../api/sync-loop.ts';
import type { SyncContext } from '../context.ts';
import { shownReport } from '../shown-report.ts';
import { followUp } from './follow-up.ts';
import { pullReport } from './pull.ts';
import { pushReport } from './push.ts';

/** Decides which reports a round pushes and pulls, one request per report at a time. */
export class ReportSync {
  readonly #context: SyncContext;
  readonly #loop: SyncLoop;
  readonly #watches = new Set<{ id: string }>();
  /** Reports to pull once, watched or not. */
  readonly #doubted = new Set<string>();
  readonly #lastTurns = new Map<string, Promise<unknown>>();
  #listWanted = false;

  constructor(context: SyncContext, loop: SyncLoop) {
    this.#context = context;
    this.#loop = loop;
  }

  /** Polls the report while it is on screen: even a verdict can be revised. The result stops that. */
  watch(id: string): () => void {
    const watch = { id };
    this.#watches.add(watch);
    this.#loop.runSoon();
    return () => this.#watches.delete(watch);
  }

  refreshList(): Promise<void> {
    this.#listWanted = true;
    return this.#loop.run();
  }

  /** Makes a call that the driver waits for, such as Confirm, after sending what is unsent. */
  act(id: string, call: () => Promise<ReportView>): Promise<ReportView> {
    return this.#inTurn(id, async () => {
      await pushReport(this.#context, id);
      const answer = await call();
      this.#context.reports.adopt(answer);
      return answer;
    });
  }

  /** Starts this round's jobs. */
  sync(): Promise<void>[] {
    const watched = Array.from(this.#watches).filter(({ id }) => !this.#hasEnded(id));
    const ids = new Set([
      ...this.#context.reports.waitingIds(),
      ...watched.map(({ id }) => id),
      ...this.#doubted,
    ]);
    const jobs = Array.from(ids, (id) => this.#inTurn(id, () => this.#syncReport(id)));
    return this.#listWanted ? [...jobs, this.#pullList()] : jobs;
  }

  async #syncReport(id: string): Promise<void> {
    await pushReport(this.#context, id);
    const document = this.#context.reports.get(id);
    const wanted =
      this.#doubted.has(id) || Array.from(this.#watches).some((watch) => watch.id === id);
    if (wanted && (!document || document.server.kind !== 'none'))
      await pullReport(this.#context, id);
    await followUp(this.#context, id);
    this.#doubted.delete(id);
  }

  async #pullList(): Promise<void> {
    const { api, reports } = this.#context;
    const summaries = await api.listReports();
    this.#listWanted = false;
    for (const id of reports.adoptList(summaries)) this.#doubted.add(id);

    // A report that the list lacks is gone, or newer than the list. Its own address tells which.
    const listed = new Set(summaries.map(({ id }) => id));
    for (const { id, version } of reports.list.getState()) {
      if (version !== null && !listed.has(id)) this.#doubted.add(id);
    }
    if (this.#doubted.size > 0) this.#loop.runSoon();
  }

  #hasEnded(id: string): boolean {
    const document = this.#context.reports.get(id);
    return document !== null && shownReport(document).state === 'withdrawn';
  }

  #inTurn<Result>(id: string, work: () => Promise<Result>): Promise<Result> {
    const turn = Promise.allSettled([this.#lastTurns.get(id)]).then(work);
    this.#lastTurns.set(id, turn);
    return turn;
  }
}
