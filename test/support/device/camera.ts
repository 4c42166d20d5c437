import { useEffect } from 'react';
import type { CameraProps } from '../../../apps/mobile/src/device/camera.tsx';
import type { SampleFile } from '../media.ts';
import type { TestFiles } from './files.ts';

export class TestCamera {
  allowed = true;
  /** What each press of the shutter gives. */
  sees: SampleFile | null = null;
  #files: TestFiles;

  constructor(files: TestFiles) {
    this.#files = files;
  }

  View = ({ kind, onReady, onSecondsRecorded, whenUnavailable }: CameraProps) => {
    useEffect(() => {
      const stopped = Promise.withResolvers<void>();
      const capture = async () => {
        if (kind === 'video') {
          onSecondsRecorded(this.sees.declaration.durationSec);
          await stopped.promise;
        }
        return this.#files.capture(this.sees);
      };
      if (this.allowed) onReady({ capture, stop: stopped.resolve });
    }, [kind, onReady, onSecondsRecorded]);
    return this.allowed ? null : whenUnavailable;
  };
}
