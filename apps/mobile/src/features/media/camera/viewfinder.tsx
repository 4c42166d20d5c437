import { isDocument } from '@tutanak/domain';
import { useIsFocused } from 'expo-router';
import CameraOff from 'lucide-react-native/icons/camera-off';
import Flashlight from 'lucide-react-native/icons/flashlight';
import FlashlightOff from 'lucide-react-native/icons/flashlight-off';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { MediaGrid } from '../../../parts/media/media-grid.tsx';
import { Thumbnail } from '../../../parts/media/thumbnail.tsx';
import { useShots } from '../../../parts/media/use-entries.ts';
import { useDocument } from '../../../parts/report/use-report.ts';
import { isLent } from '../../../reports/document.ts';
import { useDevice } from '../../../session/runtime.ts';
import { Button, EmptyState, RADIUS, SPACE } from '../../../ui/index.ts';
import { OverlayButton } from '../overlay-button.tsx';
import { SUGGESTED_SHOTS, type Shooting } from './use-shooting.ts';

const SENSOR_SHAPE = 3 / 4;
// The header, the prompt and the shutter.
const ROOM_FOR_THE_REST = 350;

export function Viewfinder({ shooting }: { shooting: Shooting }): ReactNode {
  const { t } = useTranslation();
  const { Camera } = useDevice();
  const window = useWindowDimensions();
  // iOS crops a photo to the viewfinder, so that keeps the sensor's shape, and narrows on a short phone.
  const width = Math.min(
    window.width,
    Math.max(window.height - ROOM_FOR_THE_REST, 320) * SENSOR_SHAPE,
  );
  const [torch, setTorch] = useState(false);
  const latest = useShots().at(-1);
  const { kind, busy, shotIndex } = shooting;
  const otherKind = kind === 'photo' ? 'video' : 'photo';
  const canSkip = kind === 'photo' && !busy && shotIndex < SUGGESTED_SHOTS.length;

  // A screen under another stays mounted, and its camera would go on draining the battery.
  if (!useIsFocused()) return null;
  return (
    <Camera
      key={kind}
      kind={kind === 'video' ? 'video' : 'photo'}
      torch={torch}
      onReady={shooting.onReady}
      onSecondsRecorded={shooting.onSecondsRecorded}
      whenUnavailable={<NoCamera shooting={shooting} />}
    >
      <View style={[styles.overlay, { width }]}>
        <View style={styles.edge}>
          <OverlayButton
            label={t('media.torch')}
            icon={torch ? Flashlight : FlashlightOff}
            checked={torch}
            onPress={() => setTorch(!torch)}
          />
          {!busy && !isDocument(kind) && (
            <OverlayButton
              label={t(`media.kind.${otherKind}`)}
              onPress={() => shooting.switchTo(otherKind)}
            />
          )}
        </View>
        <View style={styles.edge}>
          <View aria-hidden style={latest && styles.latest}>
            {latest && <Thumbnail entry={latest} />}
          </View>
          {canSkip && <OverlayButton label={t('media.skipShot')} onPress={shooting.skipShot} />}
        </View>
      </View>
    </Camera>
  );
}

function NoCamera({ shooting }: { shooting: Shooting }): ReactNode {
  const { t } = useTranslation();
  const { otherApps } = useDevice();
  const entries = useShots();
  const lent = useDocument(isLent);
  return (
    <View style={styles.noCamera}>
      <MediaGrid entries={entries} />
      <EmptyState icon={CameraOff} title={t('media.noCamera')} text={t('media.noCameraHint')}>
        {!lent && (
          <Button label={t('media.pick')} busy={shooting.busy} onPress={shooting.pickFromGallery} />
        )}
        <Button kind="plain" label={t('common.openSettings')} onPress={otherApps.openSettings} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: { aspectRatio: SENSOR_SHAPE, justifyContent: 'space-between', padding: SPACE.md },
  edge: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACE.md,
  },
  latest: { width: 68, borderWidth: 2, borderColor: 'white', borderRadius: RADIUS + 2 },
  noCamera: { padding: SPACE.lg },
});
