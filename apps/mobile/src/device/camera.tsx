import { MAX_VIDEO_SECONDS, type MediaKind } from '@tutanak/domain';
import { CameraView, useMicrophonePermissions } from 'expo-camera';
import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Capture } from './gallery.ts';
import { useCameraPermission } from './use-camera-permission.ts';

// A minute weighs about 19 MB.
const VIDEO_BITS_A_SECOND = 2_500_000;

// We re-encode each photo, so Android need not decode and compress it first.
const PICTURE_OPTIONS = { skipProcessing: true };

export interface Shutter {
  /** Takes a photo, or records until `stop` or the longest allowed time. */
  capture(): Promise<Capture>;
  stop(): void;
}

export interface CameraProps {
  /** Fixed for the camera's life: mount another to change it. */
  kind: 'photo' | 'video';
  torch: boolean;
  onReady: (shutter: Shutter) => void;
  onSecondsRecorded: (seconds: number) => void;
  /** Shown in place of a camera that is denied or will not start. */
  whenUnavailable: ReactNode;
  /** Laid over the picture. */
  children: ReactNode;
}

export function PhoneCamera({
  kind,
  torch,
  onReady,
  onSecondsRecorded,
  whenUnavailable,
  children,
}: CameraProps): ReactNode {
  const access = useAccess(kind);
  const view = useRef<CameraView>(null);
  const secondsRecorded = useRef(0);
  const [broken, setBroken] = useState(false);

  async function capture(): Promise<Capture> {
    const file =
      kind === 'photo'
        ? await view.current?.takePictureAsync(PICTURE_OPTIONS)
        : // iOS ignores the bitrate unless a codec is named.
          await view.current?.recordAsync({ maxDuration: MAX_VIDEO_SECONDS, codec: 'avc1' });
    if (!file) throw new Error('The camera gave no file.');
    return { kind, uri: file.uri, durationSec: kind === 'video' ? secondsRecorded.current : null };
  }

  if (!access) return null;
  if (!access.camera || broken) return whenUnavailable;
  return (
    <View style={{ alignSelf: 'center' }}>
      {' '}
      <CameraView
        ref={view}
        style={StyleSheet.absoluteFill}
        mode={kind === 'photo' ? 'picture' : 'video'}
        enableTorch={torch}
        mute={!access.microphone}
        videoQuality="720p"
        videoBitrate={VIDEO_BITS_A_SECOND}
        responsiveOrientationWhenOrientationLocked
        onCameraReady={() => onReady({ capture, stop: () => view.current?.stopRecording() })}
        onMountError={() => setBroken(true)}
        onRecordingProgress={({ duration }) => {
          secondsRecorded.current = duration;
          onSecondsRecorded(duration);
        }}
      />
      {children}
    </View>
  );
}

/** Null until the driver has answered. Only a video asks for the microphone, and can do without. */
function useAccess(kind: MediaKind): { camera: boolean; microphone: boolean } | null {
  const camera = useCameraPermission();
  const needsMicrophone = kind === 'video' && camera === true;
  const [microphone] = useMicrophonePermissions({ get: false, request: needsMicrophone });

  if (camera === null || (needsMicrophone && !microphone)) return null;
  return { camera, microphone: microphone?.granted ?? false };
}
