import { formatDay, pendingReminders } from '@tutanak/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useNotificationPermission } from '../../parts/notifications/use-notification-permission.ts';
import { policyName } from '../../parts/policies/describe-policy.ts';
import { policyPath } from '../../parts/policies/policy-path.ts';
import { usePolicies } from '../../parts/policies/use-policies.ts';
import { useDevice } from '../../session/runtime.ts';

/** Keeps the phone's scheduled notifications in step with the user's policies and language. */
export function useReminders(): void {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const { permission, ask } = useNotificationPermission();
  const { data: list } = usePolicies();

  // This asks when the first reminder is turned on, and on a new phone that has some to restore.
  const isWanted = list?.policies.some(({ remindRenewal }) => remindRenewal);
  useEffect(() => {
    if (isWanted && permission === 'undetermined') void ask();
  }, [ask, isWanted, permission]);

  useEffect(() => {
    if (permission !== 'granted') return;
    void notifications.replaceReminders(
      'renewal',
      pendingReminders(list?.policies ?? [], new Date()).map(({ policy, at }) => ({
        id: policy.id,
        title: t('reminder.title'),
        body: `${policyName(t, policy)}\n${t('policies.endsOn', { day: formatDay(policy.endDate) })}`,
        path: policyPath(policy),
        at,
      })),
    );
  }, [list, notifications, permission, t]);
}
