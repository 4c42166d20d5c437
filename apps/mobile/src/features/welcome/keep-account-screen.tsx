import { erasureDay, formatDay, type Instant } from '@tutanak/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../parts/use-action.ts';
import { useRuntime } from '../../session/runtime.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, EmptyState, FailureNotice, Screen, showGoodNews } from '../../ui/index.ts';

export function KeepAccountScreen({ requestedAt }: { requestedAt: Instant }): ReactNode {
  const { t } = useTranslation();
  const { auth } = useRuntime();
  const { deletion } = useSession();
  // The account may have been kept on another phone since, so the request is made again.
  const erase = useAction(() => deletion.send());
  const keep = useAction(async () => {
    await auth.keepAccount();
    showGoodNews(t('keepAccount.kept'));
  });

  return (
    <Screen
      title={t('common.appName')}
      footer={
        <>
          <FailureNotice failure={keep.failure ?? erase.failure} />
          <Button
            label={t('keepAccount.keep')}
            busy={keep.busy}
            disabled={erase.busy}
            onPress={keep.run}
          />
          <Button
            kind="plainDanger"
            label={t('keepAccount.goOn')}
            disabled={keep.busy}
            busy={erase.busy}
            onPress={erase.run}
          />
        </>
      }
    >
      <EmptyState
        icon={CalendarClock}
        tone="warning"
        title={t('keepAccount.title')}
        text={t('keepAccount.text', { day: formatDay(erasureDay(requestedAt)) })}
      />
    </Screen>
  );
}
