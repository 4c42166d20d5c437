import {
  fingerprintOf,
  isOpen,
  isSameName,
  looseLetters,
  parseFullName,
  partyOf,
  type Signature,
  type Strokes,
} from '@tutanak/domain';
import { router, Stack, useLocalSearchParams, usePreventRemove } from 'expo-router';
import FilePen from 'lucide-react-native/icons/file-pen';
import Send from 'lucide-react-native/icons/send';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReport } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { useAsk } from '../../parts/use-ask.ts';
import { useKeepAwake } from '../../parts/use-display.ts';
import { signReport } from '../../reports/commands/one-phone.ts';
import { useDevice } from '../../session/runtime.ts';
import { useSession } from '../../session/use-session.ts';
import {
  Button,
  EmptyState,
  FieldError,
  Notice,
  Screen,
  Section,
  TextField,
} from '../../ui/index.ts';
import { SignaturePad } from './signature-pad.tsx';

// More than a stray touch leaves.
const LEAST_POINTS = 8;

export const SignScreen = withReport(SignWhatWasRead, { editing: true });

/** Review hands on the fingerprint of what it showed. An edit can still arrive, as from A's tablet. */
function SignWhatWasRead(): ReactNode {
  const { t } = useTranslation();
  const { read } = useLocalSearchParams<{ read?: string }>();
  const report = useReport();
  if (read === fingerprintOf(report) || !isOpen(report)) return <Sign key={report.holderRole} />;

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
  const ask = useAsk();
  const session = useSession();
  const report = useReport();
  const [strokes, setStrokes] = useState<Strokes>([]);
  const [typedName, setTypedName] = useState<string | null>(null);
  const [checked, setChecked] = useState(false);
  useKeepAwake();

  const isGuest = report.holderRole === 'B';
  const name = partyOf(report, report.holderRole)?.fullName ?? '';
  const signature = typedName === null ? drawnSignature(strokes) : typedSignature(typedName, name);

  // A stroke that begins near the screen's edge is Android's Back.
  const allowLeaving = usePreventRemove(strokes.length > 0, async ({ repeat }) => {
    if (!(await ask(t('signature.leave', { returnObjects: true })))) return;
    setStrokes([]);
    repeat();
  });

  function sign(): void {
    if (!signature) return setChecked(true);
    allowLeaving();
    signReport(session, report.id, signature);
    haptics.success();
    if (isGuest) router.dismissTo('/');
  }

  return (
    <Screen
      title={t('signature.title')}
      footer={
        <Button label={t(isGuest ? 'signature.sign' : 'signature.signAndSend')} onPress={sign} />
      }
    >
      {/* A stroke to the right must not be taken for swiping back. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      <Section title={t('signature.heading', { name })} hint={t('signature.meaning')}>
        <Notice
          tone="info"
          icon={Send}
          text={t(isGuest ? 'signature.guestSends' : 'signature.ownerSends')}
        />
        {typedName === null ? (
          <>
            <SignaturePad signature={strokes} onChange={setStrokes} />
            <FieldError error={checked && !signature ? t('signature.empty') : null} />
            <Button kind="plain" label={t('signature.clear')} onPress={() => setStrokes([])} />
            <Button
              kind="plain"
              label={t('signature.cannotDraw')}
              onPress={() => setTypedName('')}
            />
          </>
        ) : (
          <>
            <TextField
              label={t('signature.typeName')}
              value={typedName}
              onChangeText={setTypedName}
              error={checked && !signature ? t('signature.otherName', { name }) : null}
              autoCapitalize="words"
              autoComplete="off"
              autoCorrect={false}
            />
            <Button kind="plain" label={t('signature.draw')} onPress={() => setTypedName(null)} />
          </>
        )}
      </Section>
    </Screen>
  );
}

function drawnSignature(strokes: Strokes): Signature | null {
  return strokes.flat().length >= LEAST_POINTS ? strokes : null;
}

function typedSignature(typed: string, fullName: string): Signature | null {
  const name = parseFullName(typed);
  const isTheirs =
    name.ok &&
    (isSameName(name.value, fullName) || looseLetters(name.value) === looseLetters(fullName));
  return isTheirs ? { typedName: name.value } : null;
}
