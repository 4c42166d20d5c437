import { router, useLocalSearchParams } from 'expo-router';
import FileCheck from 'lucide-react-native/icons/file-check';
import ScanSearch from 'lucide-react-native/icons/scan-search';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useRuntime } from '../../session/runtime.ts';
import { Band, Button, HeaderButton, List, Notice, Row, Screen, Text } from '../../ui/index.ts';
import { KeepAccountScreen } from './keep-account-screen.tsx';
import { WelcomePicture } from './welcome-picture.tsx';

export function WelcomeScreen(): ReactNode {
  const { t, i18n } = useTranslation();
  const { auth } = useRuntime();
  const session = useStore(auth.session);
  const status = useStore(auth.signIn.status);
  const justErased = useStore(auth.justErased);
  const { code, error } = useLocalSearchParams<{ code?: string; error?: string }>();

  // On Android the sheet may have closed by now, and only the deep link brings the answer.
  useEffect(() => {
    if (code || error) void auth.signIn.finish({ code, error });
  }, [auth, code, error]);

  useEffect(() => {
    if (!session || session.account.deletionRequestedAt) return;
    if (!session.tokens.expired.getState()) router.dismissTo('/');
  }, [session]);

  if (session?.account.deletionRequestedAt) {
    return <KeepAccountScreen requestedAt={session.account.deletionRequestedAt} />;
  }

  return (
    <Screen
      title={t('common.appName')}
      headerAction={
        <HeaderButton
          label={t('auth.otherLanguage')}
          onPress={() => i18n.changeLanguage(i18n.language === 'tr' ? 'en' : 'tr')}
        />
      }
      band={
        <Band>
          <WelcomePicture />
          <Text variant="title" colour="onBand">
            {t('auth.headline')}
          </Text>
          <Text colour="onBandMuted">{t('auth.explanation')}</Text>
        </Band>
      }
      footer={
        <>
          {status === 'idle' && justErased && (
            <Notice tone="success" text={t('deletion.received')} />
          )}
          {status === 'cancelled' && <Notice tone="info" text={t('auth.cancelled')} />}
          {(status === 'refused' || status === 'unavailable') && (
            <Notice tone="danger" text={t(`auth.${status}`)} />
          )}
          <Button
            label={t(status === 'unavailable' ? 'common.retry' : 'auth.signIn')}
            busy={status === 'working'}
            onPress={() => auth.signIn.begin()}
          />
        </>
      }
    >
      <List>
        <Row icon={FileCheck} title={t('auth.prefilled')} />
        <Row icon={WifiOff} title={t('auth.offline')} />
        <Row icon={ScanSearch} title={t('auth.more')} />
      </List>
      <Text variant="caption" colour="muted" centred>
        {t('auth.notGovernment')}
      </Text>
      <Button kind="plain" label={t('auth.privacy')} onPress={() => router.push('/privacy')} />
    </Screen>
  );
}
