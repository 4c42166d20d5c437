import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Images from 'lucide-react-native/icons/images';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDocument } from '../../../parts/report/use-report.ts';
import { isLent } from '../../../reports/document.ts';
import {
  FailureNotice,
  Icon,
  Inline,
  SPACE,
  Text,
  Touchable,
  useColours,
  type Glyph,
} from '../../../ui/index.ts';
import { BottomPanel } from '../bottom-panel.tsx';
import type { Shooting } from './use-shooting.ts';

interface CameraControlsProps {
  shooting: Shooting;
  doneLabel: string;
  onDone: () => void;
}

export function CameraControls({ shooting, doneLabel, onDone }: CameraControlsProps): ReactNode {
  const { t } = useTranslation();
  const { busy, failure, pickFromGallery } = shooting;
  // The gallery is the owner's.
  const lent = useDocument(isLent);
  return (
    <BottomPanel>
      <FailureNotice failure={failure} />
      <Inline>
        <SideButton
          icon={Images}
          label={t('media.gallery')}
          disabled={busy || lent}
          onPress={pickFromGallery}
        />
        <ShutterButton shooting={shooting} />
        <SideButton icon={ArrowRight} label={doneLabel} disabled={busy} onPress={onDone} />
      </Inline>
    </BottomPanel>
  );
}

function ShutterButton({ shooting }: { shooting: Shooting }): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const { kind, ready, secondsRecorded, pressShutter } = shooting;
  const recording = secondsRecorded !== null;
  const videoLabel = t(recording ? 'media.stopRecording' : 'media.startRecording');
  const colour = ready ? colours.primary : colours.line;
  return (
    <Touchable
      aria-label={kind === 'video' ? videoLabel : t('media.shutter')}
      disabled={!ready}
      onPress={pressShutter}
      style={[styles.ring, { borderColor: colour }]}
    >
      <View style={[recording ? styles.stop : styles.disc, { backgroundColor: colour }]} />
    </Touchable>
  );
}

interface SideButtonProps {
  icon: Glyph;
  label: string;
  disabled: boolean;
  onPress: () => void;
}

function SideButton({ icon, label, disabled, onPress }: SideButtonProps): ReactNode {
  const colour = disabled ? 'muted' : 'primary';
  return (
    <Touchable aria-label={label} disabled={disabled} onPress={onPress} style={styles.side}>
      <Icon glyph={icon} colour={colour} size={26} />
      <Text variant="label" colour={colour} centred>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  ring: {
    width: 76,
    height: 76,
    borderRadius: 38,
    borderWidth: 4,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disc: { width: 60, height: 60, borderRadius: 30 },
  stop: { width: 30, height: 30, borderRadius: 6 },
  side: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
});
