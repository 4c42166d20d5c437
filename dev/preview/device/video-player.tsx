import { useEffect, useState, type ReactNode } from 'react';
import type { VideoPlayerProps } from '../../../apps/mobile/src/device/video-player.tsx';

/** A `video` element cannot send headers, so the file is fetched whole first. */
export function BrowserVideoPlayer({ source }: VideoPlayerProps): ReactNode {
  const [address, setAddress] = useState<string>();
  useEffect(() => {
    void fetch(source.uri, { headers: source.headers })
      .then((response) => response.blob())
      .then((file) => setAddress(URL.createObjectURL(file)));
  }, [source]);

  return (
    <video
      src={address}
      controls
      autoPlay
      muted
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
