import { randomUUID } from 'node:crypto';
import type { Verdict } from '@tutanak/domain';
import { Webhook } from 'standardwebhooks';
import type { InsurerReport } from '../../apps/server/src/insurer/insurer-report.ts';
import type { Settings } from '../../apps/server/src/services.ts';
import { referenceFor } from './fake-insurer.ts';

type Callback = Partial<Verdict> & { insurerRef: string; webhookId?: string };

/** Rejects a report whose statement asks for it, and otherwise blames whoever hit a rear. */
export function verdictOn({ reportId, parties }: InsurerReport): Callback {
  const insurerRef = referenceFor(reportId);
  if (parties.some(({ section }) => /\b(reddet|reject)\b/i.test(section.statement))) {
    return { insurerRef, status: 'rejected', reason: 'Sürücü beyanları hasarla uyuşmuyor.' };
  }
  const blamed = parties.find(({ section }) => section.circumstances.includes('hit_rear'));
  if (!blamed) return { insurerRef, status: 'accepted', faultShares: { A: 50, B: 50 } };
  return { insurerRef, status: 'accepted', faultShares: { A: 0, B: 0, [blamed.role]: 100 } };
}

/** Plays an objection that succeeds, for a report whose statement asks for it. */
export function revisionOf(report: InsurerReport): Callback | null {
  if (!report.parties.some(({ section }) => /tiraz|objection/i.test(section.statement)))
    return null;
  const first = verdictOn(report);
  return {
    ...first,
    status: 'accepted',
    reason: 'İtiraz üzerine kamera kaydı incelendi.',
    faultShares: first.faultShares?.A === 50 ? { A: 0, B: 100 } : { A: 50, B: 50 },
  };
}

/** Calls the server's real callback endpoint, signed as an insurer would sign it. */
export function sendVerdict(
  { publicUrl, callbackSecret }: Pick<Settings, 'publicUrl' | 'callbackSecret'>,
  { webhookId, ...callback }: Callback,
): Promise<Response> {
  const body = JSON.stringify(callback);
  const headers = {
    'content-type': 'application/json',
    ...signatureHeaders(callbackSecret, body, webhookId),
  };
  return fetch(`${publicUrl}/v1/insurer/verdicts`, { method: 'POST', body, headers });
}

export function signatureHeaders(
  callbackSecret: string,
  body: string,
  id: string = randomUUID(),
): Record<string, string> {
  const sentAt = new Date();
  return {
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(sentAt.getTime() / 1000)),
    'webhook-signature': new Webhook(callbackSecret).sign(id, sentAt, body),
  };
}
