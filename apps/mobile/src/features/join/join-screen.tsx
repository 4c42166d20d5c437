import { parseJoinLink } from '@tutanak/domain';
import { router, useFocusEffect, useLocalSearchParams, usePathname } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { FailureCode } from '../../api/failure.ts';
import { ObstacleNotice } from '../../parts/report/obstacle-notice.tsx';
import { SafetyQuestions } from '../../parts/safety/safety-questions.tsx';
import { useSession } from '../../session/use-session.ts';
import { Button, EmptyState, Loading, Screen } from '../../ui/index.ts';
import { CodeEntry } from './code-entry.tsx';
import { Joined } from './joined.tsx';

/** Serves "Join a report" on Home, Home's banner about a join, and an opened link. */
export function JoinScreen(): ReactNode {
  const { t } = useTranslation();
  const { joining } = useSession();
  const link = parseJoinLink(usePathname());
  const { from } = useLocalSearchParams();
  // Whoever comes back to an attempt answered the questions when it began.
  const [answered, setAnswered] = useState(
    () => from === 'banner' || (!link.ok && joining.attempt.getState()?.status === 'trying'),
  );

  function begin(): void {
    if (link.ok) joining.begin(link.value);
    else joining.end();
    setAnswered(true);
  }

  return answered ? <Join /> : <SafetyQuestions title={t('join.title')} onPassed={begin} />;
}

function Join(): ReactNode {
  const { joining } = useSession();
  const attempt = useStore(joining.attempt);

  // A refusal that has been seen here needs no banner on Home.
  useFocusEffect(
    useCallback(
      () => () => {
        if (joining.attempt.getState()?.status === 'refused') joining.end();
      },
      [joining],
    ),
  );

  if (attempt?.status === 'joined') return <Joined reportId={attempt.reportId} />;
  if (attempt?.status === 'trying') return <Trying obstacle={attempt.obstacle} />;
  return <CodeEntry refused={attempt} />;
}

function Trying({ obstacle }: { obstacle: FailureCode | null }): ReactNode {
  const { t } = useTranslation();
  const { joining } = useSession();
  return (
    <Screen
      title={t('join.title')}
      footer={
        <>
          <Button kind="plain" label={t('join.giveUp')} onPress={() => joining.end()} />
          <Button
            kind="secondary"
            label={t('common.toHome')}
            onPress={() => router.dismissTo('/')}
          />
        </>
      }
    >
      <ObstacleNotice consequence={t('join.keepsTrying')} />
      {obstacle === 'report_not_arrived' && (
        <EmptyState
          icon={Hourglass}
          title={t('failure.report_not_arrived')}
          text={t('join.keepsTrying')}
        />
      )}
      <Loading />
    </Screen>
  );
}
