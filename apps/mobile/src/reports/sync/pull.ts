import { Failure } from '../../api/failure.ts';
import type { SyncContext } from '../context.ts';
import { heldReport } from '../document.ts';
import { handleMissingReport } from './missing-report.ts';

export async function pullReport(context: SyncContext, id: string): Promise<void> {
  const { api, reports } = context;
  const document = reports.get(id);
  const held = document && heldReport(document);
  try {
    const answer = await (held ? api.readReportIfChanged(id, held.version) : api.readReport(id));
    if (answer) reports.adopt(answer);
  } catch (error) {
    if (!(error instanceof Failure) || (error.code !== 'not_found' && !error.gone)) throw error;
    await handleMissingReport(context, id, error.gone);
  }
}
