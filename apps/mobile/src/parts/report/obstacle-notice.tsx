import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { FailureCode } from '../../api/failure.ts';
import { useSession } from '../../session/use-session.ts';
import { FailureNotice, Notice } from '../../ui/index.ts';
import { ExpiredNotice } from '../account/expired-notice.tsx';

const OF_THE_PHONE: FailureCode[] = ['app_bug', 'app_outdated', 'keychain_failed'];

/** Says why the server cannot be reached, and what follows from that for this screen. */
export function ObstacleNotice({ consequence }: { consequence: string }): ReactNode {
  const { t } = useTranslation();
  const obstacle = useStore(useSession().syncLoop.obstacle);
  if (!obstacle) return null;
  if (obstacle === 'unauthenticated') return <ExpiredNotice />;
  if (OF_THE_PHONE.includes(obstacle)) return <FailureNotice failure={obstacle} />;
  return (
    <Notice
      tone="warning"
      icon={CloudOff}
      title={t(obstacle === 'offline' ? 'sync.willRetry' : 'sync.serverBusy')}
      text={consequence}
    />
  );
}
