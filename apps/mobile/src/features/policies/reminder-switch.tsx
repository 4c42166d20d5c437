import { dayInIstanbul, formatDay, reminderTime, type Policy } from '@tutanak/domain';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { NotificationsBlocked } from '../../parts/notifications/notifications-blocked.tsx';
import { useNotificationPermission } from '../../parts/notifications/use-notification-permission.ts';
import { Column, FailureNotice, List, SwitchRow } from '../../ui/index.ts';
import { useReminderSwitch } from './use-reminder-switch.ts';

/** Left out for a policy that will have ended by the next morning. */
export function ReminderSwitch({ policy }: { policy: Policy }): ReactNode {
  const { t } = useTranslation();
  const { permission } = useNotificationPermission();
  const { isOn, turn, failure } = useReminderSwitch(policy);
  const now = new Date();
  const offered = reminderTime(policy.endDate, now);
  if (!offered) return null;

  const at = policy.remindAt ?? offered;
  const whenOn = at > now.toISOString() ? 'reminder.setFor' : 'reminder.wasSetFor';
  // After one refusal, Android leaves the permission undetermined.
  const isBlocked =
    permission === 'denied' || (policy.remindRenewal && permission === 'undetermined');
  return (
    <Column>
      <List>
        <SwitchRow
          icon={Bell}
          title={t('reminder.title')}
          detail={t(isOn ? whenOn : 'reminder.offer', { day: formatDay(dayInIstanbul(at)) })}
          value={isOn}
          onChange={turn}
        />
      </List>
      <FailureNotice failure={failure} />
      {isBlocked && <NotificationsBlocked text={t('reminder.denied')} />}
    </Column>
  );
}
