import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { retry } from '../../reports/commands/agree.ts';
import { isClosed, isLent } from '../../reports/document.ts';
import { hasUnsentContent } from '../../reports/waiting.ts';
import { useSession } from '../../session/use-session.ts';
import { FailureNotice } from '../../ui/index.ts';
import { ObstacleNotice } from './obstacle-notice.tsx';
import { useDocument, useReportId } from './use-report.ts';

/** Says when this report is out of step with the server, and why. */
export function SyncNotice(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const id = useReportId();
  const refusal = useDocument((document) => (isClosed(document) ? null : document.refusal));
  const unsent = useDocument(hasUnsentContent);
  const lent = useDocument(isLent);

  // None of this is a guest's concern, and it must never lead one to sign in on this phone.
  if (lent) return null;
  if (refusal) return <FailureNotice failure={refusal} onRetry={() => retry(session, id)} />;
  return <ObstacleNotice consequence={t(unsent ? 'sync.keptOnPhone' : 'sync.maybeOutdated')} />;
}
