import { partyOf, type ReportView } from '@tutanak/domain';
import { useTranslation } from 'react-i18next';
import { useEditor } from '../../parts/report/use-report.ts';
import { useAsk } from '../../parts/use-ask.ts';
import { useSession } from '../../session/use-session.ts';
import { useAction, type Action } from '../../ui/use-action.ts';

/** A removes B, or B leaves, after being asked whether they are sure. */
export function useSeparation(): Action<void> {
  const { t } = useTranslation();
  const ask = useAsk();
  const { api, reportSync, syncLoop } = useSession();
  const { current } = useEditor();

  return useAction(async () => {
    const report = current().server;
    const question = t(report.myRole === 'A' ? 'waysOut.remove' : 'waysOut.leave', {
      name: partyOf(report, 'B')?.fullName,
      returnObjects: true,
    });
    if (!(await ask(question))) return;
    await reportSync.act(report.id, () =>
      api.send<ReportView>('POST', `/v1/reports/${report.id}/separation`),
    );
    // B's phone now finds the report gone, just as if B had been removed.
    await syncLoop.run();
  });
}
