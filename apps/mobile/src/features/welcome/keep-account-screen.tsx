import { erasureDay, formatDay, type Instant } from '@tutanak/domain';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../session/runtime.ts';
import { Button, EmptyState, FailureNotice, Screen, showGoodNews } from '../../ui/index.ts';
import { useAction } from '../../ui/use-action.ts';

export function KeepAccountScreen({ requestedAt }: { requestedAt: Instant }): ReactNode {
  const { t } = useTranslation();
  const { auth } = useRuntime();
  const keep = useAction(async () => {
    await auth.keepAccount();
    showGoodNews(t('keepAccount.kept'));
  });

  return (
    <Screen
      title={t('common.appName')}
      footer={
        <>
          <FailureNotice failure={keep.failure} />
          <Button label={t('keepAccount.keep')} busy={keep.busy} onPress={keep.run} />
          <Button
            kind="plainDanger"
            label={t('keepAccount.goOn')}
            disabled={keep.busy}
            onPress={() => auth.leaveForGood()}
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
