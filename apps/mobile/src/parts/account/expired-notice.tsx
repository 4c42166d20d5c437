import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSession } from '../../session/use-session.ts';
import { Notice } from '../../ui/index.ts';

export function ExpiredNotice(): ReactNode {
  const { t } = useTranslation();
  const expired = useStore(useSession().tokens.expired);
  if (!expired) return null;
  return (
    <Notice
      tone="warning"
      text={t('auth.expired')}
      action={{ label: t('auth.signInAgain'), onPress: () => router.push('/welcome') }}
    />
  );
}
