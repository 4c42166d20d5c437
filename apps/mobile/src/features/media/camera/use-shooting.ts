import { isDocument, type MediaKind } from '@tutanak/domain';
import { useNavigation, usePreventRemove } from 'expo-router';
import { useEffect, useState } from 'react';
import type { FailureCode } from '../../../api/failure.ts';
import type { Shutter } from '../../../device/camera.tsx';
import { useEditor, useReportId } from '../../../parts/report/use-report.ts';
import { useAction } from '../../../parts/use-action.ts';
import { useDevice } from '../../../session/runtime.ts';
import { useSession } from '../../../session/use-session.ts';

export const SUGGESTED_SHOTS = ['scene', 'otherSide', 'ownDamage', 'otherDamage'] as const;

export interface Shooting {
  kind: MediaKind;
  /** Past the end of `SUGGESTED_SHOTS` once all have been taken or skipped. */
  shotIndex: number;
  /** Null unless a video is being recorded. */
  secondsRecorded: number | null;
  ready: boolean;
  busy: boolean;
  failure: FailureCode | null;
  onReady: (shutter: Shutter) => void;
  onSecondsRecorded: (seconds: number) => void;
  pressShutter: () => void;
  skipShot: () => void;
  switchTo: (kind: MediaKind) => void;
  pickFromGallery: () => void;
}

/** One visit to the camera. It ends by itself after the last suggested shot, or the one thing it was for. */
export function useShooting(firstKind: MediaKind, onDone: () => void): Shooting {
  const { location, haptics } = useDevice();
  const { mediaIntake, clock } = useSession();
  const { current } = useEditor();
  const navigation = useNavigation();
  const reportId = useReportId();
  const [kind, setKind] = useState(firstKind);
  const [shutter, setShutter] = useState<Shutter | null>(null);
  const [recording, setRecording] = useState(false);
  const [seconds, setSeconds] = useState(0);
  const [shotIndex, setShotIndex] = useState(
    () => current().media.filter(({ declaration }) => declaration.kind === 'photo').length,
  );
  const { run, busy, failure } = useAction(async (work: () => void | Promise<void>) => work());

  // No shot waits for a fix. Asking now gives the phone a recent one by the time of the shot.
  useEffect(() => void location.current({ mayAsk: false }).catch(() => null), [location]);

  // iOS discards a recording whose camera is taken away, so Back stops and keeps it instead.
  const allowLeaving = usePreventRemove(recording, () => shutter?.stop());

  function finish(): void {
    allowLeaving();
    // The driver may have gone back while the file was being stored.
    if (navigation.isFocused()) onDone();
  }

  function nextShot(): void {
    setShotIndex(shotIndex + 1);
    if (isDocument(kind) || shotIndex + 1 === SUGGESTED_SHOTS.length) finish();
  }

  function changeKind(next: MediaKind): void {
    setShutter(null);
    setKind(next);
  }

  async function capture(from: Shutter): Promise<void> {
    mediaIntake.requireRoom(reportId, kind);
    haptics.tap();
    const takenAt = clock.now().toISOString();
    const [file, coordinates] = await Promise.all([
      from.capture(),
      location.recent().catch(() => null),
    ]);
    await mediaIntake.add(reportId, { ...file, kind }, { takenAt, coordinates });
  }

  async function record(from: Shutter): Promise<void> {
    setSeconds(0);
    setRecording(true);
    await capture(from).finally(() => setRecording(false));
    if (firstKind === 'video') finish();
    else changeKind('photo');
  }

  return {
    kind,
    shotIndex,
    secondsRecorded: recording ? seconds : null,
    ready: shutter !== null && (recording || !busy),
    busy,
    failure,
    onReady: setShutter,
    onSecondsRecorded: setSeconds,
    pressShutter() {
      if (!shutter) return;
      if (recording) shutter.stop();
      else run(() => (kind === 'video' ? record(shutter) : capture(shutter).then(nextShot)));
    },
    skipShot: nextShot,
    switchTo: (next) =>
      run(() => {
        mediaIntake.requireRoom(reportId, next);
        changeKind(next);
      }),
    pickFromGallery: () =>
      run(async () => {
        await mediaIntake.pickFromGallery(reportId, kind);
        if (isDocument(kind)) finish();
      }),
  };
}
