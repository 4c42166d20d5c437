import { DAYS_UNTIL_ERASURE } from '@tutanak/domain';
import Archive from 'lucide-react-native/icons/archive';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ExpiredNotice } from '../../parts/account/expired-notice.tsx';
import { useServiceInfo } from '../../parts/account/use-service-info.ts';
import { useAction } from '../../parts/use-action.ts';
import { useAsk } from '../../parts/use-ask.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, FailureNotice, List, Notice, Row, Screen } from '../../ui/index.ts';
import { retentionPeriod } from './retention-period.ts';
import { useHasUnsentWork } from './use-has-unsent-work.ts';

const STAGES = [
  { stage: 'now', icon: Smartphone },
  { stage: 'later', icon: CalendarClock },
  { stage: 'kept', icon: Archive },
] as const;

export function DeletionScreen(): ReactNode {
  const { t } = useTranslation();
  const { deletion } = useSession();
  const ask = useAsk();
  const hasUnsentWork = useHasUnsentWork();
  const periods = { days: DAYS_UNTIL_ERASURE, period: retentionPeriod(t, useServiceInfo().data) };
  const request = useAction(() => deletion.send());

  async function confirm(): Promise<void> {
    if (await ask(t('deletion.question', { returnObjects: true }))) request.run();
  }

  return (
    <Screen
      title={t('deletion.title')}
      footer={
        <>
          <FailureNotice failure={request.failure} />
          <Button
            kind="danger"
            label={t('deletion.request')}
            busy={request.busy}
            onPress={confirm}
          />
        </>
      }
    >
      <ExpiredNotice />
      {hasUnsentWork && <Notice tone="warning" text={t('deletion.unsent')} />}
      <Notice tone="info" text={t('deletion.saveFirst')} />
      <List>
        {STAGES.map(({ stage, icon }) => (
          <Row
            key={stage}
            icon={icon}
            title={t(`deletion.${stage}.title`, periods)}
            detail={t(`deletion.${stage}.text`, periods)}
          />
        ))}
      </List>
    </Screen>
  );
}
