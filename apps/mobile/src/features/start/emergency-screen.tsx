import { useLocalSearchParams } from 'expo-router';
import Ambulance from 'lucide-react-native/icons/ambulance';
import Siren from 'lucide-react-native/icons/siren';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CallEmergencyButton } from '../../parts/safety/call-emergency-button.tsx';
import { EmptyState, Notice, Screen } from '../../ui/index.ts';

export function EmergencyScreen(): ReactNode {
  const { t } = useTranslation();
  const reason = useLocalSearchParams().reason === 'police' ? 'police' : 'injury';
  return (
    <Screen title={t('emergency.title')} footer={<CallEmergencyButton />}>
      <EmptyState
        tone="danger"
        icon={reason === 'police' ? Siren : Ambulance}
        title={t(`emergency.${reason}.title`)}
        text={t(`emergency.${reason}.text`)}
      />
      <Notice tone="neutral" text={t('emergency.whileWaiting')} />
    </Screen>
  );
}
