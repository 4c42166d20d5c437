import { instantAfter, MINUTE } from '@tutanak/domain';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import { useNotificationPermission } from '../../parts/notifications/use-notification-permission.ts';
import { useDevice } from '../../session/runtime.ts';
import { useSession } from '../../session/use-session.ts';

// Long enough to pick a photo, or to look something up.
const WARN_AFTER = 2 * MINUTE;

/** Nothing is sent from the background, so whoever puts the phone away with unsent work is told. */
export function usePocketWarning(): void {
  const { t } = useTranslation();
  const { network, notifications, now } = useDevice();
  const { account, reports } = useSession();
  const { permission } = useNotificationPermission();

  useEffect(() => {
    if (permission !== 'granted') return undefined;

    function idsToSend(): string[] {
      return reports.list
        .getState()
        .flatMap(({ id, waiting, isOwnRecord, deleted }) =>
          waiting && !isOwnRecord && !deleted ? id : [],
        );
    }

    function warnOf(reportIds: string[]): void {
      const at = instantAfter(new Date(now()), WARN_AFTER);
      const words = t(account ? 'reminders.pocket' : 'reminders.signIn', { returnObjects: true });
      void notifications.replaceReminders(
        'pocket',
        reportIds.map((id) => ({ id, ...words, path: `/reports/${id}`, at })),
      );
    }

    warnOf([]);
    const stops = [
      network.onLeaving(() => warnOf(idsToSend().slice(0, 1))),
      network.onChanceToSync(() => AppState.currentState !== 'background' && warnOf([])),
      // A request that was under way may still get through.
      reports.list.subscribe(
        (_list, before) =>
          before.some(({ waiting }) => waiting) && reports.waitingIds().length === 0 && warnOf([]),
      ),
    ];
    return () => stops.forEach((stop) => stop());
  }, [account, network, notifications, now, permission, reports, t]);
}
