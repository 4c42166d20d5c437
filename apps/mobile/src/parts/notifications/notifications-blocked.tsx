import BellOff from 'lucide-react-native/icons/bell-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../session/runtime.ts';
import { Notice } from '../../ui/index.ts';

export function NotificationsBlocked({ text }: { text: string }): ReactNode {
  const { t } = useTranslation();
  const { otherApps } = useDevice();
  const toSettings = { label: t('common.openSettings'), onPress: otherApps.openSettings };
  return <Notice tone="warning" icon={BellOff} text={text} action={toSettings} />;
}
