import { partyOf } from '@tutanak/domain';
import { useTranslation } from 'react-i18next';
import { separate } from '../../reports/commands/ways-out.ts';
import { shownReport } from '../../reports/shown-report.ts';
import { useSession } from '../../session/use-session.ts';
import { useAction, type Action } from '../use-action.ts';
import { useAsk } from '../use-ask.ts';
import { useEditor } from './use-report.ts';

/** A removes B, or B leaves, after being asked whether they are sure. */
export function useSeparation(): Action<void> {
  const { t } = useTranslation();
  const ask = useAsk();
  const session = useSession();
  const { current } = useEditor();

  return useAction(async () => {
    const report = shownReport(current());
    const question = t(report.myRole === 'A' ? 'waysOut.remove' : 'waysOut.leave', {
      name: partyOf(report, 'B')?.fullName,
      returnObjects: true,
    });
    if (await ask(question)) await separate(session, report.id);
  });
}
