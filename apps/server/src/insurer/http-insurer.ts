import { MEGABYTE, MINUTE, SECOND } from '@tutanak/domain';
import ky, { isHTTPError } from 'ky';
import { Agent } from 'undici';
import { readReply } from '../http/read-reply.ts';
import type { InsurerClient } from './insurer-client.ts';
import { InsurerError } from './insurer-error.ts';
import { damageReply, policiesReply } from './lookup-replies.ts';
import { postSubmission } from './post-submission.ts';
import { vehicleReply } from './vehicle-reply.ts';

export interface InsurerSettings {
  url: string;
  apiKey: string;
}

// A lookup gives up before the phone that waits for it does. A submission may carry 200 MB.
const TIME_LIMITS = { lookup: 8 * SECOND, submission: 5 * MINUTE };
const MAX_REPLY_BYTES = 2 * MEGABYTE;

const NO_SUCH_CALL = [404, 405, 501];

export function httpInsurer({ url, apiKey }: InsurerSettings, limits = TIME_LIMITS): InsurerClient {
  const headers = { authorization: `Bearer ${apiKey}`, accept: 'application/json' };
  const dispatcher = new Agent({ maxResponseSize: MAX_REPLY_BYTES });
  const http = ky.create({
    prefix: url,
    headers,
    hooks: {
      beforeError: [
        ({ error }) => (isHTTPError(error) ? new InsurerError(error.response.status) : error),
      ],
    },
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

    async fetchVehicle({ plate, ownerNumber }, day) {
      const response = await http.get('vehicle', {
        searchParams: { plate, day },
        headers: { 'x-owner-number': ownerNumber },
        signal: AbortSignal.timeout(limits.lookup),
        throwHttpErrors: (status) => !NO_SUCH_CALL.includes(status),
      });
      return response.ok ? readReply(response, vehicleReply) : 'not_offered';
    },

    submitReport: (submission) =>
      postSubmission(
        { url, headers, dispatcher, signal: AbortSignal.timeout(limits.submission) },
        submission,
      ),
  };
}
