import { useDevice } from '../../../runtime.ts';
import { useEditor, useReportId } from '../use-report.ts';
import { guestIdEntry } from './guest-id.ts';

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
