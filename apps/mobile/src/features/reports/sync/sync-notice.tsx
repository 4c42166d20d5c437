import { isOpen } from '@tutanak/domain';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { FailureNotice, Notice } from '../../../ui/index.ts';
import { ExpiredNotice } from '../../auth/expired-notice.tsx';
import { useSession } from '../../auth/use-session.ts';
import { useDocument, useEditor } from '../use-report.ts';
import { hasUnsentContent, isLent } from './document.ts';

/** Says when this report is out of step with the server, and why. */
export function SyncNotice(): ReactNode {
  const { t } = useTranslation();
  const { edit } = useEditor();
  const obstacle = useStore(useSession().syncLoop.obstacle);
  const refusal = useDocument((document) => (isOpen(document.server) ? document.refusal : null));
  const unsent = useDocument(hasUnsentContent);
  const lent = useDocument(isLent);

  // None of this is a guest's concern, and it must never lead one to sign in on this phone.
  if (lent) return null;
  if (refusal)
    return <FailureNotice failure={refusal} onRetry={() => edit((document) => document)} />;
  if (obstacle === 'unauthenticated') return <ExpiredNotice />;
  if (!obstacle) return null;
  return (
    <Notice
      tone="warning"
      icon={CloudOff}
      title={t(obstacle === 'offline' ? 'sync.willRetry' : 'sync.serverBusy')}
      text={t(unsent ? 'sync.keptOnPhone' : 'sync.maybeOutdated')}
    />
  );
}
