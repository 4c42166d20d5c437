import { openAsBlob } from 'node:fs';
import { MEDIA_TYPES, MEGABYTE, MINUTE, SECOND } from '@tutanak/domain';
import ky from 'ky';
import { readReply } from '../http/read-reply.ts';
import type { InsurerClient, Submission } from './insurer-client.ts';
import { damageReply, policiesReply } from './lookup-replies.ts';
import { receiptReply, refusalReply } from './submission-replies.ts';

export interface InsurerSettings {
  url: string;
  apiKey: string;
}

// A lookup gives up before the phone that waits for it does. A submission may carry 200 MB.
const TIME_LIMITS = { lookup: 8 * SECOND, submission: 5 * MINUTE };
const MAX_REPLY_BYTES = 2 * MEGABYTE;

/** The only answer that ends a report. A wrong key or address must never reject one. */
const REFUSED_FOR_GOOD = 422;

export function httpInsurer({ url, apiKey }: InsurerSettings, limits = TIME_LIMITS): InsurerClient {
  const http = ky.create({
    prefix: url,
    headers: { authorization: `Bearer ${apiKey}`, accept: 'application/json' },
    // A redirect would carry the identity number to an address that nobody configured.
    redirect: 'error',
    // Callers retry on their own schedule. Each call has a signal, which also covers the body.
    retry: 0,
    timeout: false,
    maxResponseSize: MAX_REPLY_BYTES,
  });

  return {
    async fetchPolicies(nationalId) {
      const response = await http.get('policies', {
        headers: { 'x-national-id': nationalId },
        signal: AbortSignal.timeout(limits.lookup),
      });
      return readReply(response, policiesReply);
    },

    async fetchDamage({ inputType, inputValue }) {
      const response = await http.get('damage', {
        searchParams: { [inputType]: inputValue },
        signal: AbortSignal.timeout(limits.lookup),
      });
      return readReply(response, damageReply);
    },

    async submitReport(submission) {
      const { reportId } = submission.report;
      const response = await http.post(`reports/${reportId}/submit`, {
        headers: { 'idempotency-key': reportId },
        body: await formOf(submission),
        signal: AbortSignal.timeout(limits.submission),
        throwHttpErrors: (status) => status !== REFUSED_FOR_GOOD,
      });
      return response.ok
        ? { kind: 'received', ...(await readReply(response, receiptReply)) }
        : { kind: 'refused', ...(await readReply(response, refusalReply)) };
    },
  };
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
