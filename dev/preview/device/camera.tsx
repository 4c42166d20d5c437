import { MAX_VIDEO_SECONDS, SECOND } from '@tutanak/domain';
import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { CameraProps, Shutter } from '../../../apps/mobile/src/device/camera.tsx';
import { CRASH_PICTURES } from './crash-pictures.ts';

const FRAME_EVERY = SECOND / 15;

/** Looks at a drawn crash, and walks on to the next view after each photo. */
export function BrowserCamera({
  kind,
  onReady,
  onSecondsRecorded,
  whenUnavailable,
  children,
}: CameraProps): ReactNode {
  const [taken, setTaken] = useState(0);
  const uri = CRASH_PICTURES[taken % CRASH_PICTURES.length] ?? '';
  const denied = localStorage.getItem('preview/camera') === 'denied';

  useEffect(() => {
    if (denied) return;
    onReady(
      kind === 'photo'
        ? photoShutter(uri, () => setTaken(taken + 1))
        : videoShutter(uri, onSecondsRecorded),
    );
  }, [denied, kind, uri, taken, onReady, onSecondsRecorded]);

  if (denied) return whenUnavailable;
  return (
    <View style={{ alignSelf: 'center' }}>
      <img
        alt=""
        src={uri}
        style={{ position: 'absolute', width: '100%', height: '100%', objectFit: 'cover' }}
      />
      {children}
    </View>
  );
}

function photoShutter(uri: string, onTaken: () => void): Shutter {
  return {
    async capture() {
      onTaken();
      return { kind: 'photo', uri, durationSec: null };
    },
    stop: () => undefined,
  };
}

/** Records a real MP4 of a slow walk towards the picture. */
function videoShutter(uri: string, onSeconds: (seconds: number) => void): Shutter {
  const picture = Object.assign(new Image(), { src: uri });
  const canvas = Object.assign(document.createElement('canvas'), { width: 480, height: 640 });
  let recorder: MediaRecorder | undefined;

  function drawFrame(seconds: number): void {
    const zoom = 1 + seconds / MAX_VIDEO_SECONDS;
    const [width, height] = [canvas.width * zoom, canvas.height * zoom];
    canvas
      .getContext('2d')
      ?.drawImage(picture, (canvas.width - width) / 2, (canvas.height - height) / 2, width, height);
    onSeconds(seconds);
    if (seconds >= MAX_VIDEO_SECONDS) recorder?.stop();
  }

  return {
    async capture() {
      const startedAt = Date.now();
      const seconds = (): number => (Date.now() - startedAt) / SECOND;
      const frames = setInterval(() => drawFrame(seconds()), FRAME_EVERY);
      const { data } = await new Promise<BlobEvent>((resolve) => {
        recorder = new MediaRecorder(canvas.captureStream(), { mimeType: 'video/mp4' });
        recorder.ondataavailable = resolve;
        recorder.start();
      }).finally(() => clearInterval(frames));
      return { kind: 'video', uri: URL.createObjectURL(data), durationSec: seconds() };
    },
    stop: () => recorder?.stop(),
  };
}
