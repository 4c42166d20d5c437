import { isOpen } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { hasUnsentContent, isLent } from '../../reports/document.ts';
import { FailureNotice } from '../../ui/index.ts';
import { ObstacleNotice } from './obstacle-notice.tsx';
import { useDocument, useEditor } from './use-report.ts';

/** Says when this report is out of step with the server, and why. */
export function SyncNotice(): ReactNode {
  const { t } = useTranslation();
  const { edit } = useEditor();
  const refusal = useDocument((document) => (isOpen(document.server) ? document.refusal : null));
  const unsent = useDocument(hasUnsentContent);
  const lent = useDocument(isLent);

  // None of this is a guest's concern, and it must never lead one to sign in on this phone.
  if (lent) return null;
  if (refusal)
    return <FailureNotice failure={refusal} onRetry={() => edit((document) => document)} />;
  return <ObstacleNotice consequence={t(unsent ? 'sync.keptOnPhone' : 'sync.maybeOutdated')} />;
}
