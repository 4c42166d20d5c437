import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSession } from '../../session/use-session.ts';
import { Notice } from '../../ui/index.ts';

/** Leads back to a join that went on, or ended, while the driver was elsewhere. */
export function JoinBanner(): ReactNode {
  const { t } = useTranslation();
  const status = useStore(useSession().joining.attempt, (attempt) => attempt?.status);
  if (!status) return null;
  return (
    <Notice
      tone="info"
      text={t(`join.banner.${status}`)}
      action={{ label: t('common.open'), onPress: () => router.push('/join?from=banner') }}
    />
  );
}
