import { formatInstant } from '@tutanak/domain';
import { router, useLocalSearchParams, useRouter } from 'expo-router';
import Landmark from 'lucide-react-native/icons/landmark';
import Phone from 'lucide-react-native/icons/phone';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { SignInButton } from '../../parts/account/sign-in-button.tsx';
import { LanguageButton } from '../../parts/language-button.tsx';
import { useHandInPeriod } from '../../parts/report-card/use-hand-in-period.ts';
import type { ListedReport } from '../../reports/report-list.ts';
import { useRuntime } from '../../session/runtime.ts';
import { Band, Button, List, Notice, Row, Screen, Text } from '../../ui/index.ts';
import { WelcomePicture } from './welcome-picture.tsx';

export function WelcomeScreen(): ReactNode {
  const { t } = useTranslation();
  const { auth } = useRuntime();
  const { account, reports } = useStore(auth.session);
  const unsent = useStore(reports.list);
  const justErased = useStore(auth.justErased);
  const isInvited = useStore(auth.afterSignIn, () => auth.pathAfterSignIn()?.startsWith('/join/'));
  useReturnByLink();

  return (
    <Screen
      title={t('common.appName')}
      headerAction={<LanguageButton />}
      band={
        <Band>
          <WelcomePicture />
          <Text variant="title" colour="onBand">
            {t(isInvited ? 'auth.invited' : 'auth.headline')}
          </Text>
          <Text colour="onBandMuted">{t(isInvited ? 'auth.invitedHint' : 'auth.explanation')}</Text>
        </Band>
      }
      footer={
        <>
          {!account && !isInvited && (
            <Button label={t('auth.justCrashed')} onPress={() => router.push('/start')} />
          )}
          <SignInButton
            kind={account || isInvited ? 'primary' : 'secondary'}
            label={t('auth.signIn')}
          />
        </>
      }
    >
      {justErased && <Notice tone="success" text={t('deletion.received')} />}
      {!account && unsent.map((report) => <UnsentReport key={report.id} report={report} />)}
      <List>
        <Row
          danger
          icon={Phone}
          title={t('auth.emergency')}
          onPress={() => router.push('/emergency?reason=injury')}
        />
        <Row icon={Landmark} title={t('auth.noPassword')} detail={t('auth.internetBanking')} />
      </List>
      <Text variant="caption" colour="muted" centred>
        {t('auth.notGovernment')}
      </Text>
      <Button kind="plain" label={t('auth.privacy')} onPress={() => router.push('/privacy')} />
    </Screen>
  );
}

/** It shows neither name nor plate, since anyone may be holding the phone. */
function UnsentReport({
  report: { id, occurredAt, isOwnRecord },
}: {
  report: ListedReport;
}): ReactNode {
  const { t } = useTranslation();
  const { auth } = useRuntime();
  const handIn = useHandInPeriod(occurredAt);
  const time = formatInstant(occurredAt);

  function reopen(): void {
    auth.session.getState().unlockedReportId.setState(null);
    router.push(`/reports/${id}`);
  }

  const action = { label: t('signedOut.open'), onPress: reopen };
  if (isOwnRecord)
    return <Notice tone="info" title={t('step.own-record')} text={time} action={action} />;
  return (
    <Notice
      tone="warning"
      title={t('signedOut.unsent', { time })}
      text={handIn.text}
      action={action}
    />
  );
}

/** On Android the sheet may have closed by now, and only the deep link brings the answer. */
function useReturnByLink(): void {
  const { dismissTo } = useRouter();
  const { signIn } = useRuntime().auth;
  const { code, error } = useLocalSearchParams<{ code?: string; error?: string }>();

  useEffect(() => {
    if (!code && !error) return;
    if (signIn.isUnderWay()) void signIn.finish({ code, error });
    else dismissTo('/');
  }, [dismissTo, signIn, code, error]);
}
