import { openAsBlob } from 'node:fs';
import { Readable } from 'node:stream';
import { MEDIA_TYPES } from '@tutanak/domain';
import { FormDataEncoder } from 'form-data-encoder';
import { request, type Dispatcher } from 'undici';
import { readReply } from '../http/read-reply.ts';
import type { Submission, SubmissionAnswer } from './insurer-client.ts';
import { InsurerError } from './insurer-error.ts';
import { receiptReply, refusalReply } from './submission-replies.ts';

/** The only answer that ends a report. A wrong key or address must never reject one. */
const REFUSED_FOR_GOOD = 422;

interface Call {
  url: string;
  headers: Record<string, string>;
  dispatcher: Dispatcher;
  signal: AbortSignal;
}

/** Not through `fetch`, which reads every file into memory and ends the process if the answer comes first. */
export async function postSubmission(
  { url, headers, ...options }: Call,
  submission: Submission,
): Promise<SubmissionAnswer> {
  const { reportId } = submission.report;
  const form = new FormDataEncoder(await formOf(submission));
  const answer = await request(`${url}/reports/${reportId}/submit`, {
    ...options,
    method: 'POST',
    headers: { ...headers, ...form.headers, 'idempotency-key': reportId },
    body: Readable.from(form.encode(), { objectMode: false }),
  });

  const { statusCode, body } = answer;
  if (statusCode < 300) return { kind: 'received', ...(await readReply(body, receiptReply)) };
  if (statusCode === REFUSED_FOR_GOOD)
    return { kind: 'refused', ...(await readReply(body, refusalReply)) };
  throw new InsurerError(statusCode, await body.text(), answer.headers['retry-after']?.toString());
}

async function formOf({ report, pdf, files }: Submission): Promise<FormData> {
  const form = new FormData();
  form.set('report', JSON.stringify(report));
  form.set('pdf', new Blob([new Uint8Array(pdf)], { type: 'application/pdf' }), 'report.pdf');
  for (const { id, kind, path } of files) {
    form.append('media', await openAsBlob(path, { type: MEDIA_TYPES[kind] }), id);
  }
  return form;
}
