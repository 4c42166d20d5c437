import { SyncLoop } from '../../api/sync-loop.ts';
import type { SyncContext } from '../context.ts';
import { ReportSync } from '../sync/report-sync.ts';

/** What a command works with. Screens and the fault simulator both hand in their session. */
export interface CommandContext extends SyncContext {
  reportSync: ReportSync;
  syncLoop: SyncLoop;
  uploadLoop: SyncLoop;
}
