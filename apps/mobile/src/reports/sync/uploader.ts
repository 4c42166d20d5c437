import { MINUTE, UPLOAD_CHUNK_BYTES, type Upload } from '@tutanak/domain';
import type { KyInstance } from 'ky';
import { Failure, failureCodeOf, isTemporary } from '../../api/failure.ts';
import { readJson } from '../../api/http.ts';
import { SyncLoop } from '../../api/sync-loop.ts';
import { withTransfer, type OwnMedia, type Transfer } from '../own-media.ts';
import { declareMedia } from './push-media.ts';
import type { SyncContext } from './push.ts';

const CHUNK_TIMEOUT = MINUTE;
const SMALLEST_CHUNK_BYTES = UPLOAD_CHUNK_BYTES / 16;

interface Sending {
  reportId: string;
  own: OwnMedia;
  upload: Upload | null;
}

/** Sends the bytes of declared files. It has a loop of its own, so a video holds up no edit. */
export class Uploader {
  readonly #context: SyncContext;
  readonly #http: KyInstance;
  readonly #loop: SyncLoop;
  #stopWatching: (() => void) | null = null;
  /** Halves with each failure and doubles with each success, so that the weakest signal gets on. */
  #chunkBytes = UPLOAD_CHUNK_BYTES;

  constructor(context: SyncContext, http: KyInstance) {
    this.#context = context;
    this.#http = http;
    this.#loop = new SyncLoop(context.device.network, () => [this.#sendAll()]);
  }

  start(): void {
    this.#stopWatching = this.#context.reports.index.subscribe(() => this.#loop.runSoon());
    this.#loop.start();
  }

  stop(): void {
    this.#stopWatching?.();
    this.#stopWatching = null;
    this.#loop.stop();
  }

  /** Makes one request, or says that none is needed. A failure that may pass is thrown. */
  async sendNext(): Promise<boolean> {
    const next = this.#next();
    if (!next) return false;
    const { reportId, own, upload } = next;
    try {
      if (upload && upload.offset < own.declaration.sizeBytes) await this.#sendChunk(next, upload);
      else await declareMedia(this.#context, reportId, own);
    } catch (error) {
      if (isTemporary(error)) throw error;
      this.#note(next, { kind: 'failed', reason: failureCodeOf(error) });
    }
    return true;
  }

  async #sendAll(): Promise<void> {
    let hasMore = true;
    while (hasMore && this.#stopWatching) hasMore = await this.sendNext();
  }

  /** Chosen afresh for each chunk, so that a new photo overtakes a video that is under way. */
  #next(): Sending | undefined {
    const { reports } = this.#context;
    const waiting: Sending[] = [];
    for (const { id: reportId } of reports.index.getState().filter(({ unsent }) => unsent)) {
      for (const own of reports.get(reportId)?.media ?? []) {
        if (own.transfer.kind === 'sending')
          waiting.push({ reportId, own, upload: own.transfer.upload });
      }
    }
    return waiting.find(({ own }) => own.declaration.kind === 'photo') ?? waiting[0];
  }

  async #sendChunk(sending: Sending, { url, offset }: Upload): Promise<void> {
    const body = await this.#readChunk(sending.own, offset);
    const headers = {
      'content-type': 'application/octet-stream',
      'content-range': `bytes ${offset}-${offset + body.length - 1}/${sending.own.declaration.sizeBytes}`,
    };
    try {
      const answer = await readJson<Pick<Upload, 'offset'>>(
        this.#http.put(url, { body, headers, timeout: CHUNK_TIMEOUT }),
      );
      this.#chunkBytes = Math.min(this.#chunkBytes * 2, UPLOAD_CHUNK_BYTES);
      this.#note(sending, { kind: 'sending', upload: { url, offset: answer.offset } });
    } catch (error) {
      const code = failureCodeOf(error);
      if (isTemporary(error))
        this.#chunkBytes = Math.max(this.#chunkBytes / 2, SMALLEST_CHUNK_BYTES);
      if (code !== 'upload_url_expired' && code !== 'not_found') throw error;
      // Declaring again brings a fresh URL, or the news that the item was dropped.
      this.#note(sending, { kind: 'sending', upload: null });
    }
  }

  async #readChunk(
    { path, declaration }: OwnMedia,
    offset: number,
  ): Promise<Uint8Array<ArrayBuffer>> {
    const length = Math.min(this.#chunkBytes, declaration.sizeBytes - offset);
    try {
      return await this.#context.device.files.read(path, offset, length);
    } catch (cause) {
      // Tried without end, an unreadable file would hold up every file behind it.
      throw new Failure('media_damaged', { cause });
    }
  }

  #note({ reportId, own }: Sending, transfer: Transfer): void {
    this.#context.reports.update(reportId, (document) => withTransfer(document, own.id, transfer));
  }
}
