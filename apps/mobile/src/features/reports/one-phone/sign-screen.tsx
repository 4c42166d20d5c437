import { partyOf, type Signature } from '@tutanak/domain';
import { router, Stack } from 'expo-router';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDevice } from '../../../runtime.ts';
import { Button, FieldError, Screen, Section } from '../../../ui/index.ts';
import { useEditor, useReport } from '../use-report.ts';
import { withReport } from '../with-report.tsx';
import { withSignature } from './handover.ts';
import { SignaturePad } from './signature-pad.tsx';

// More than a stray touch leaves.
const LEAST_POINTS = 8;

export const SignScreen = withReport(Sign, { editing: true });

function Sign(): ReactNode {
  const { t } = useTranslation();
  const { haptics } = useDevice();
  const { edit } = useEditor();
  const report = useReport();
  const [signature, setSignature] = useState<Signature>([]);
  const [checked, setChecked] = useState(false);
  const isDrawn = signature.flat().length >= LEAST_POINTS;

  function sign(): void {
    if (!isDrawn) return setChecked(true);
    edit((document) => withSignature(document, signature, new Date()));
    haptics.success();
    if (report.myRole === 'B') return router.dismissTo('/');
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
        title={t('signature.heading', { name: partyOf(report, report.myRole)?.fullName })}
        hint={t('signature.meaning')}
      >
        <SignaturePad signature={signature} onChange={setSignature} />
        <FieldError error={checked && !isDrawn ? t('signature.empty') : null} />
        <Button kind="plain" label={t('signature.clear')} onPress={() => setSignature([])} />
      </Section>
    </Screen>
  );
}
