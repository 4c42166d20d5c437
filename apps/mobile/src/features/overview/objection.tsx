import {
  dayInIstanbul,
  deadlineAfter,
  formatDay,
  formatInstant,
  reminderBefore,
  type Verdict,
} from '@tutanak/domain';
import Bell from 'lucide-react-native/icons/bell';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { NotificationsBlocked } from '../../parts/notifications/notifications-blocked.tsx';
import { useNotificationPermission } from '../../parts/notifications/use-notification-permission.ts';
import { useReport } from '../../parts/report/use-report.ts';
import { useNow } from '../../parts/use-now.ts';
import { useSession } from '../../session/use-session.ts';
import { List, Notice, Section, SwitchRow } from '../../ui/index.ts';

/** For a driver who was given some of the fault. */
export function Objection({ verdict }: { verdict: Verdict }): ReactNode {
  const { t } = useTranslation();
  const { objectionReminders } = useSession();
  const { permission, ask } = useNotificationPermission();
  const { id, myRole } = useReport();
  const now = useNow();
  const lastDay = deadlineAfter(verdict.decidedAt);
  const reminds = useStore(objectionReminders, (lastDays) => lastDays[id] === lastDay);
  if (!verdict.faultShares?.[myRole]) return null;

  const day = formatDay(lastDay);
  if (lastDay < dayInIstanbul(now))
    return <Notice tone="neutral" text={t('objection.passed', { day })} />;

  function remind(on: boolean): void {
    const { [id]: _earlier, ...others } = objectionReminders.getState();
    objectionReminders.save(on ? { ...others, [id]: lastDay } : others);
    if (on && permission === 'undetermined') void ask();
  }

  const remindAt = reminderBefore(lastDay, now);
  return (
    <Section title={t('objection.title')} hint={t('objection.text', { day })}>
      {remindAt && (
        <List>
          <SwitchRow
            icon={Bell}
            title={t('objection.remind')}
            detail={formatInstant(remindAt)}
            value={reminds}
            onChange={remind}
          />
        </List>
      )}
      {reminds && permission !== 'granted' && (
        <NotificationsBlocked text={t('notifications.denied')} />
      )}
    </Section>
  );
}
