import { useEventListener } from 'expo';
import { Image } from 'expo-image';
import { useVideoPlayer, VideoView, type VideoThumbnail } from 'expo-video';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface VideoSource {
  uri: string;
  headers?: Record<string, string>;
}

export interface VideoPlayerProps {
  source: VideoSource;
  onError: () => void;
}

export function PhoneVideoPlayer({ source, onError }: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(source, (created) => created.play());
  useEventListener(player, 'statusChange', ({ status }) => status === 'error' && onError());
  return <VideoView player={player} style={StyleSheet.absoluteFill} />;
}

/** The first frame. It draws nothing until that is there, or if the phone cannot decode it. */
export function PhoneVideoThumbnail({ source }: { source: VideoSource }): ReactNode {
  const [frame, setFrame] = useState<VideoThumbnail>();
  const player = useVideoPlayer(source);
  // Before its source has loaded, iOS's player gives no frame.
  useEventListener(player, 'sourceLoad', async () => {
    const [first] = await player
      .generateThumbnailsAsync([0], { maxWidth: 320, maxHeight: 320 })
      .catch(() => []);
    setFrame(first);
  });
  return frame && <Image source={frame} style={StyleSheet.absoluteFill} />;
}
