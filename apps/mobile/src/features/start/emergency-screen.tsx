import { ALONE_REASONS, needsPolice, type AloneReason } from '@tutanak/domain';
import { router, useLocalSearchParams } from 'expo-router';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Camera from 'lucide-react-native/icons/camera';
import FileText from 'lucide-react-native/icons/file-text';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { CallEmergencyButton } from '../../parts/safety/call-emergency-button.tsx';
import { useSession } from '../../session/use-session.ts';
import { Button, EmptyState, Notice, Screen } from '../../ui/index.ts';

/** What to do when there can be no joint report. */
export function EmergencyScreen(): ReactNode {
  const { t } = useTranslation();
  const params = useLocalSearchParams();
  const reason = ALONE_REASONS.find((each) => each === params.reason);
  if (reason) return <NoJointReport reason={reason} />;

  return (
    <Screen title={t('emergency.title')} footer={<CallEmergencyButton />}>
      <EmptyState
        tone="danger"
        icon={Ambulance}
        title={t('emergency.injury.title')}
        text={t('emergency.injury.text')}
      />
      <Notice tone="neutral" text={t('emergency.whileWaiting')} />
    </Screen>
  );
}

function NoJointReport({ reason }: { reason: AloneReason }): ReactNode {
  const { t } = useTranslation();
  const isGuest = useStore(useSession().reports.list, (list) => list.some(({ lent }) => lent));
  const isForPolice = needsPolice(reason);

  function keepRecord(): void {
    router.dismissTo('/');
    router.push(`/start?alone=${reason}`);
  }

  return (
    <Screen
      title={t('alone.title')}
      footer={
        <>
          {isForPolice && <CallEmergencyButton />}
          {!isGuest && (
            <Button
              kind={isForPolice ? 'secondary' : 'primary'}
              label={t('alone.keepRecord')}
              onPress={keepRecord}
            />
          )}
        </>
      }
    >
      <EmptyState
        icon={isForPolice ? Siren : FileText}
        title={t(`alone.${reason}.title`)}
        text={t(`alone.${reason}.text`)}
      />
      <Notice tone="neutral" text={t('emergency.whileWaiting')} />
      {!isGuest && <Notice tone="info" icon={Camera} text={t('alone.recordHint')} />}
    </Screen>
  );
}
