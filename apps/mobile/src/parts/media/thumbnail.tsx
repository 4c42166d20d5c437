import { Image } from 'expo-image';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import ImageGlyph from 'lucide-react-native/icons/image';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Entry } from '../../reports/entries.ts';
import { useDevice } from '../../session/runtime.ts';
import { Icon, RADIUS, Text, useColours } from '../../ui/index.ts';
import { usePhotoUri, useVideoSource } from './use-source.ts';

/** A square as wide as its parent. */
export function Thumbnail({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const { data: uri } = usePhotoUri(entry, 'thumbnail');
  const { kind, durationSec } = entry.item;

  if (kind === 'video') {
    return (
      <View style={[styles.square, { backgroundColor: 'black' }]}>
        {(entry.path !== null || entry.status === 'uploaded') && <FirstFrame entry={entry} />}
        <Icon glyph={CirclePlay} colour="onBand" size={28} />
        <Text variant="label" colour="onBand" maxFontSizeMultiplier={1.3}>
          {t('media.seconds', { seconds: Math.round(durationSec ?? 0) })}
        </Text>
      </View>
    );
  }
  return (
    <View style={[styles.square, { backgroundColor: colours.mutedTint }]}>
      {uri ? (
        <Image source={{ uri }} cachePolicy="memory" style={StyleSheet.absoluteFill} />
      ) : (
        <Icon glyph={ImageGlyph} colour="muted" size={28} />
      )}
    </View>
  );
}

function FirstFrame({ entry }: { entry: Entry }): ReactNode {
  const { VideoThumbnail } = useDevice();
  const { data: source } = useVideoSource(entry);
  // Dimmed, so that the white on it can be read.
  return (
    <View style={[StyleSheet.absoluteFill, { opacity: 0.55 }]}>
      {source && <VideoThumbnail source={source} />}
    </View>
  );
}

const styles = StyleSheet.create({
  square: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
});
