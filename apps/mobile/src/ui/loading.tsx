import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { SPACE, useColours } from './theme.ts';

export function Loading(): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      size="large"
      color={colours.primary}
      style={{ paddingVertical: SPACE.xl }}
    />
  );
}
