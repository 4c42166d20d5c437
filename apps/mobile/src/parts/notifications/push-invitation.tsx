import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Words } from '../../i18n/words.ts';
import { Notice } from '../../ui/index.ts';
import { useNotificationPermission } from './use-notification-permission.ts';

/** Shown for as long as the phone is willing to ask. Whoever ignores it loses no tap. */
export function PushInvitation({
  about,
}: {
  about: keyof Words['notifications']['invitation'];
}): ReactNode {
  const { t } = useTranslation();
  const { permission, ask } = useNotificationPermission();
  if (permission !== 'undetermined') return null;
  return (
    <Notice
      tone="info"
      icon={Bell}
      text={t(`notifications.invitation.${about}`)}
      action={{ label: t('notifications.allow'), onPress: ask }}
    />
  );
}
