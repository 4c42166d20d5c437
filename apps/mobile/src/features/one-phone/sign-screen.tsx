import { fingerprintOf, partyOf, type Signature } from '@tutanak/domain';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import FilePen from 'lucide-react-native/icons/file-pen';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReport } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { signReport } from '../../reports/commands/one-phone.ts';
import { useDevice } from '../../session/runtime.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, EmptyState, FieldError, Screen, Section } from '../../ui/index.ts';
import { SignaturePad } from './signature-pad.tsx';

// More than a stray touch leaves.
const LEAST_POINTS = 8;

export const SignScreen = withReport(SignWhatWasRead, { editing: true });

/** Review hands on the fingerprint of what it showed. An edit can still arrive, as from A's tablet. */
function SignWhatWasRead(): ReactNode {
  const { t } = useTranslation();
  const { read } = useLocalSearchParams<{ read?: string }>();
  const report = useReport();
  if (read === fingerprintOf(report)) return <Sign key={report.holderRole} />;
  return (
    <Screen
      title={t('signature.title')}
      footer={
        <Button
          label={t('lent.changed.open')}
          onPress={() => router.dismissTo(`/reports/${report.id}/review`)}
        />
      }
    >
      <EmptyState
        tone="warning"
        icon={FilePen}
        title={t('lent.changed.title')}
        text={t('signature.readFirst')}
      />
    </Screen>
  );
}

function Sign(): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const session = useSession();
  const report = useReport();
  const [signature, setSignature] = useState<Signature>([]);
  const [checked, setChecked] = useState(false);
  const isDrawn = signature.flat().length >= LEAST_POINTS;

  function sign(): void {
    if (!isDrawn) return setChecked(true);
    signReport(session, report.id, signature);
    haptics.success();
    if (report.holderRole === 'B') return router.dismissTo('/');
    router.dismissTo(`/reports/${report.id}`);
    router.push(`/reports/${report.id}/receipt`);
  }

  return (
    <Screen
      title={t('signature.title')}
      footer={<Button label={t('signature.sign')} onPress={sign} />}
    >
      {/* A stroke to the right must not be taken for swiping back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <Section
        title={t('signature.heading', { name: partyOf(report, report.holderRole)?.fullName })}
        hint={t('signature.meaning')}
      >
        <SignaturePad signature={signature} onChange={setSignature} />
        <FieldError error={checked && !isDrawn ? t('signature.empty') : null} />
        <Button kind="plain" label={t('signature.clear')} onPress={() => setSignature([])} />
      </Section>
    </Screen>
  );
}
