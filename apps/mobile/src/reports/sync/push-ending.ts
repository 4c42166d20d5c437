import { isTemporary } from '../../api/failure.ts';
import type { SyncContext } from '../context.ts';
import { heldReport, type Ending, type ReportDocument } from '../document.ts';
import { afterEndingRefused } from '../transitions.ts';
import { pullReport } from './pull.ts';

/** Submit, a withdrawal and a deletion all wait in the same way, until they are done or refused. */
export async function pushEnding(context: SyncContext, id: string): Promise<void> {
  const { reports } = context;
  const document = reports.get(id);
  const ending = document?.ending;
  if (!document || !ending) return;
  try {
    await send(context, document, ending);
  } catch (error) {
    if (isTemporary(error)) throw error;
    // How the report stands now mostly says why, and in more useful words.
    await pullReport(context, id);
    reports.update(id, (current) =>
      current.server.kind === 'forgotten' ? current : afterEndingRefused(current, ending),
    );
  }
}

async function send(
  { api, reports }: SyncContext,
  document: ReportDocument,
  ending: Ending,
): Promise<void> {
  const { id, refusal } = document;
  if (ending.kind === 'delete') {
    // A draft may be on the server though its reply was lost, so this is sent in any case.
    await api.deleteDraft(id);
    return reports.remove(id);
  }
  if (heldReport(document)) {
    return reports.adopt(
      await (ending.kind === 'submit' ? api.submit(id, ending.revision) : api.withdraw(id)),
    );
  }
  // The server has refused the draft itself, so nothing is there to end.
  if (refusal) reports.update(id, (current) => afterEndingRefused(current, ending));
}
