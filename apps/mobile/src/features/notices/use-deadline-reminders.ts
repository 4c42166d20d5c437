import { deadlineAfter, formatDay, reminderBefore, type Day } from '@tutanak/domain';
import type { TFunction } from 'i18next';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import type { Reminder } from '../../device/notifications.ts';
import { useNotificationPermission } from '../../parts/notifications/use-notification-permission.ts';
import { isUnfinished, type ListedReport } from '../../reports/report-list.ts';
import { useDevice } from '../../session/runtime.ts';
import { useSession } from '../../session/use-session.ts';

/** By the report's id. */
type LastDays = Record<string, Day>;

/** Reminds before the time ends to hand in an unsent report, or to object to a verdict. */
export function useDeadlineReminders(): void {
  const { t } = useTranslation();
  const { notifications } = useDevice();
  const { account, clock, reports, signedOutWork, objectionReminders } = useSession();
  const { permission } = useNotificationPermission();
  const unsent = useStore(reports.list, useShallow(lastDaysToHandIn));
  const unsentSignedOut = useStore(
    (signedOutWork?.reports ?? reports).list,
    useShallow(lastDaysToHandIn),
  );
  const objections = useStore(objectionReminders);

  useEffect(() => {
    if (permission !== 'granted') return;
    const now = clock.now();
    void notifications.replaceReminders(
      'signed_out',
      remindersOf(t, 'handIn', unsentSignedOut, now),
    );
    if (!account) return;
    void notifications.replaceReminders('report', [
      ...remindersOf(t, 'handIn', unsent, now),
      ...remindersOf(t, 'objection', objections, now),
    ]);
  }, [account, clock, notifications, objections, permission, t, unsent, unsentSignedOut]);
}

function lastDaysToHandIn(list: ListedReport[]): LastDays {
  return Object.fromEntries(
    list.filter(isUnfinished).map(({ id, occurredAt }) => [id, deadlineAfter(occurredAt)]),
  );
}

function remindersOf(
  t: TFunction,
  kind: 'handIn' | 'objection',
  lastDays: LastDays,
  now: Date,
): Reminder[] {
  return Object.entries(lastDays).flatMap(([id, lastDay]) => {
    const at = reminderBefore(lastDay, now);
    const words = t(`reminders.${kind}`, { returnObjects: true, day: formatDay(lastDay) });
    return at ? [{ id, ...words, path: `/reports/${id}`, at }] : [];
  });
}
