import { router } from 'expo-router';
import Signpost from 'lucide-react-native/icons/signpost';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, EmptyState, Screen } from '../ui/index.ts';

export function NotFoundScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <Screen
      title={t('common.appName')}
      footer={<Button label={t('common.toHome')} onPress={() => router.dismissTo('/')} />}
    >
      <EmptyState icon={Signpost} title={t('common.noSuchPage')} />
    </Screen>
  );
}
