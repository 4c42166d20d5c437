import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServiceInfo } from '../../parts/account/use-service-info.ts';
import { useDevice, useRuntime } from '../../session/runtime.ts';
import { Button, EmptyState, Screen } from '../../ui/index.ts';

/** It can be put off, since a driver at the roadside may have no signal to update with. */
export function UpdateScreen(): ReactNode {
  const { t } = useTranslation();
  const { otherApps, platform } = useDevice();
  const store = useServiceInfo().data?.stores[platform];

  return (
    <Screen
      title={t('common.appName')}
      footer={
        <>
          <Button kind="plain" label={t('update.later')} onPress={() => router.back()} />
          {store && <Button label={t('update.open')} onPress={() => otherApps.open(store)} />}
        </>
      }
    >
      <EmptyState icon={Download} title={t('update.title')} text={t('update.text')} />
    </Screen>
  );
}

/** Opens the screen once in each run of the app, when the server first turns this version away. */
export function useUpdatePrompt(): void {
  const { isOutdated } = useRuntime();
  const outdated = useStore(isOutdated);
  useEffect(() => {
    if (outdated) router.push('/update');
  }, [outdated]);
}
