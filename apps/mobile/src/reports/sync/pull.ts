import type { ReportView } from '@tutanak/domain';
import { failureCodeOf } from '../../api/failure.ts';
import { holdsGuestsWork, rescueSigning } from '../../features/one-phone/rescue-signing.ts';
import { followDeparture } from '../../features/overview/departure.ts';
import type { SyncContext } from './push.ts';

export async function pullReport(context: SyncContext, id: string): Promise<void> {
  const { api, reports } = context;
  const headers = { 'if-none-match': `"${reports.get(id)?.server.version ?? 0}"` };
  try {
    const changed = await api.get<ReportView | null>(`/v1/reports/${id}`, { headers });
    if (changed) reports.adopt(changed);
  } catch (error) {
    if (failureCodeOf(error) !== 'not_found') throw error;
    const lost = reports.get(id);
    if (lost && holdsGuestsWork(lost)) return rescueSigning(context, lost);
    await followDeparture(context, id);
    reports.remove(id);
  }
}
