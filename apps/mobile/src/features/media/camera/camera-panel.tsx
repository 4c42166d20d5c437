import { isDocument, MAX_VIDEO_SECONDS, type MediaKind } from '@tutanak/domain';
import { Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useKeepAwake } from '../../../parts/use-display.ts';
import { Band, Column, Inline, Tag, Text, useAnnouncement } from '../../../ui/index.ts';
import { CameraControls } from './camera-controls.tsx';
import { SUGGESTED_SHOTS, useShooting, type Shooting } from './use-shooting.ts';
import { Viewfinder } from './viewfinder.tsx';

interface CameraPanelProps {
  title: string;
  firstKind: MediaKind;
  doneLabel: string;
  onDone: () => void;
}

/** A whole screen: what to shoot, the camera's picture, and the shutter. */
export function CameraPanel({ title, firstKind, doneLabel, onDone }: CameraPanelProps): ReactNode {
  const shooting = useShooting(firstKind, onDone);
  useKeepAwake();
  return (
    <>
      <Stack.Screen options={{ title }} />
      <ScrollView bounces={false}>
        <Suggestion shooting={shooting} />
        <Viewfinder shooting={shooting} />
      </ScrollView>
      <CameraControls shooting={shooting} doneLabel={doneLabel} onDone={onDone} />
    </>
  );
}

function Suggestion({ shooting }: { shooting: Shooting }): ReactNode {
  const { t } = useTranslation();
  const { kind, shotIndex, secondsRecorded } = shooting;
  const shot = SUGGESTED_SHOTS[shotIndex];

  if (kind === 'video') {
    const seconds = Math.max(Math.ceil(MAX_VIDEO_SECONDS - (secondsRecorded ?? 0)), 0);
    return <Prompt text={t('media.videoShot')} counter={t('media.secondsLeft', { seconds })} />;
  }
  if (isDocument(kind)) return <Prompt text={t(`documents.shot.${kind}`)} />;
  if (!shot) return <Prompt text={t('media.anyShot')} />;
  const counter = t('media.position', { number: shotIndex + 1, total: SUGGESTED_SHOTS.length });
  return <Prompt text={t(`media.shot.${shot}`)} counter={counter} />;
}

function Prompt({ text, counter }: { text: string; counter?: string }): ReactNode {
  const { t } = useTranslation();
  useAnnouncement(text);
  return (
    <Band>
      <Column gap="xs">
        <Inline>
          <Column fill>
            <Text variant="heading" colour="onBand">
              {text}
            </Text>
          </Column>
          {counter !== undefined && <Tag tone="info" label={counter} />}
        </Inline>
        <Text variant="caption" colour="onBandMuted">
          {t('media.safety')}
        </Text>
      </Column>
    </Band>
  );
}
