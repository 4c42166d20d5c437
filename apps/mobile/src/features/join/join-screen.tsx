import { router, usePathname } from 'expo-router';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { FailureCode } from '../../api/failure.ts';
import { ObstacleNotice } from '../../parts/report/obstacle-notice.tsx';
import { SafetyQuestions } from '../../parts/safety/safety-questions.tsx';
import { admissionIn, type Admission } from '../../reports/joining.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, EmptyState, Loading, Screen } from '../../ui/index.ts';
import { CodeEntry } from './code-entry.tsx';
import { Joined } from './joined.tsx';

/** Serves "Join a report" on Home, and an opened join or claim link. */
export function JoinScreen(): ReactNode {
  const { t } = useTranslation();
  const { joining } = useSession();
  const path = usePathname();
  const [link] = useState(() => admissionIn(path));
  // The questions were answered before signing, or when the attempt under way began.
  const [answered] = useState(() => (link ? link.code === null : joining.isUnderWay()));

  const join = <Join link={link} />;
  return answered ? join : <SafetyQuestions title={t('join.title')}>{join}</SafetyQuestions>;
}

function Join({ link }: { link: Admission | null }): ReactNode {
  const { joining } = useSession();
  const attempt = useStore(joining.attempt);

  useEffect(() => {
    if (link) joining.begin(link);
    return () => {
      if (!joining.isUnderWay()) joining.forget();
    };
  }, [joining, link]);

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
          <Button kind="plain" label={t('join.giveUp')} onPress={() => joining.forget()} />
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
