import { useVideoPlayer, VideoView } from 'expo-video';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface VideoPlayerProps {
  source: { uri: string; headers?: Record<string, string> };
}

export function PhoneVideoPlayer({ source }: VideoPlayerProps): ReactNode {
  const player = useVideoPlayer(source, (created) => created.play());
  return <VideoView player={player} style={StyleSheet.absoluteFill} />;
}
