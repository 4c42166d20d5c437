import { UPLOAD_CHUNK_BYTES, type Upload } from '@tutanak/domain';
import { Failure, failureCodeOf, isTemporary, type FailureCode } from '../../api/failure.ts';
import { PublicApi } from '../../api/public-api.ts';
import type { SyncContext } from '../context.ts';
import { withProgress, type OwnMedia, type Transfer } from '../own-media.ts';
import { withNews } from '../transitions.ts';
import { waitingIn } from '../waiting.ts';
import { declareMedia } from './push-media.ts';

const SMALLEST_CHUNK_BYTES = UPLOAD_CHUNK_BYTES / 16;

interface Sending {
  reportId: string;
  own: OwnMedia;
  upload: Upload | null;
}

/** Sends the bytes of declared files. */
export class Uploader {
  readonly #context: SyncContext;
  readonly #publicApi: PublicApi;
  /** Halves with each failure and doubles with each success, so that the weakest signal gets on. */
  #chunkBytes = UPLOAD_CHUNK_BYTES;

  constructor(context: SyncContext, publicApi: PublicApi) {
    this.#context = context;
    this.#publicApi = publicApi;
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
      await this.#giveUp(next, failureCodeOf(error));
    }
    return true;
  }

  async sendAll(): Promise<void> {
    if (!this.#next()) return;
    // A locked screen stops the app, and its uploads with it.
    const allowSleep = this.#context.device.display.keepAwake();
    try {
      let hasMore = true;
      while (hasMore && !this.#context.reports.isClosed) hasMore = await this.sendNext();
    } finally {
      allowSleep();
    }
  }

  /** Chosen afresh for each chunk, so that a new photo overtakes a video that is under way. */
  #next(): Sending | undefined {
    const { reports } = this.#context;
    const waiting: Sending[] = [];
    for (const reportId of reports.waitingIds()) {
      const document = reports.get(reportId);
      for (const own of document ? waitingIn(document).uploads : []) {
        if (own.transfer.kind === 'sending')
          waiting.push({ reportId, own, upload: own.transfer.upload });
      }
    }
    return waiting.find(({ own }) => own.declaration.kind !== 'video') ?? waiting[0];
  }

  async #sendChunk(sending: Sending, { url, offset }: Upload): Promise<void> {
    const body = await this.#readChunk(sending.own, offset);
    try {
      const answer = await this.#publicApi.uploadChunk(
        { url, offset },
        body,
        sending.own.declaration.sizeBytes,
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

  async #giveUp(sending: Sending, reason: FailureCode): Promise<void> {
    const { api, reports } = this.#context;
    const { reportId, own } = sending;
    // The report itself is missing. Declaring the file again leads the sync loop to that.
    if (reason === 'not_found' || reason === 'report_gone')
      return this.#note(sending, { kind: 'undeclared' });
    // A signed report would otherwise wait a day for it.
    if (reports.get(reportId)?.onePhone.stage === 'sent') {
      await Promise.allSettled([api.removeMedia(reportId, own.id)]);
      reports.update(reportId, (document) => withNews(document, 'file_not_sent'));
    }
    this.#note(sending, { kind: 'failed', reason });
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
    this.#context.reports.update(reportId, (document) => withProgress(document, own.id, transfer));
  }
}
