import { useEditor, useReportId } from '../../parts/report/use-report.ts';
import { guestIdEntry } from '../../reports/guest-id.ts';
import { useDevice } from '../../session/runtime.ts';

/** Forgets what driver B entered on this phone but the two never signed. */
export function useDiscardHandover(): () => Promise<void> {
  const { keychain } = useDevice();
  const { current, edit } = useEditor();
  const reportId = useReportId();
  return async () => {
    if (!current().handover) return;
    edit((document) => ({ ...document, handover: null }));
    await keychain.remove(guestIdEntry(reportId));
  };
}
