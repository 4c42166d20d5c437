import { failureCodeOf, isTemporary } from '../../api/failure.ts';
import type { SyncContext } from '../context.ts';
import { heldReport, type Ending } from '../document.ts';
import { afterEndingAnswered } from '../transitions.ts';
import { pullReport } from './pull.ts';

/** Submit, a withdrawal and a deletion all wait in the same way, until they are done or refused. */
export async function pushEnding(context: SyncContext, id: string): Promise<void> {
  const { reports } = context;
  const document = reports.get(id);
  if (!document?.ending) return;
  // A draft may be on the server though its reply was lost, so a deletion is sent in any case.
  if (!heldReport(document) && document.ending.kind !== 'delete') return;
  try {
    await send(context, id, document.ending);
    reports.update(id, (current) => afterEndingAnswered(current, null));
  } catch (error) {
    if (isTemporary(error)) throw error;
    await pullReport(context, id);
    reports.update(id, (current) => {
      const actedSince = current.seq !== document.seq;
      return afterEndingAnswered(current, actedSince ? null : failureCodeOf(error));
    });
  }
}

async function send({ api, reports }: SyncContext, id: string, ending: Ending): Promise<void> {
  switch (ending.kind) {
    case 'submit':
      return reports.adopt(await api.submit(id, ending.revision));
    case 'withdraw':
      return reports.adopt(await api.withdraw(id));
    case 'delete':
      await api.deleteDraft(id);
      return reports.remove(id);
  }
}
