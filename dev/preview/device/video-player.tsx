import { useEffect, useState, type ReactNode } from 'react';
import type {
  VideoPlayerProps,
  VideoSource,
} from '../../../apps/mobile/src/device/video-player.tsx';

const FILL = { position: 'absolute', width: '100%', height: '100%' } as const;

export function BrowserVideoPlayer({ source, onError }: VideoPlayerProps): ReactNode {
  return <video src={useAddress(source)} controls autoPlay muted onError={onError} style={FILL} />;
}

export function BrowserVideoThumbnail({ source }: { source: VideoSource }): ReactNode {
  return <video src={useAddress(source)} muted style={{ ...FILL, objectFit: 'cover' }} />;
}

/** A `video` element cannot send headers, so the file is fetched whole first. */
function useAddress(source: VideoSource): string | undefined {
  const [address, setAddress] = useState<string>();
  useEffect(() => {
    void fetch(source.uri, { headers: source.headers })
      .then((response) => response.blob())
      .then(
        (file) => setAddress(URL.createObjectURL(file)),
        () => undefined,
      );
  }, [source]);
  return address;
}
