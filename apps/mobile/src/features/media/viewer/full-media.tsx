import type { UseQueryResult } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { failureCodeOf } from '../../../api/failure.ts';
import type { VideoSource } from '../../../device/video-player.tsx';
import { nameOf } from '../../../parts/media/media-status.tsx';
import { usePhotoUri, useVideoSource } from '../../../parts/media/use-source.ts';
import type { Entry } from '../../../reports/entries.ts';
import { useDevice } from '../../../session/runtime.ts';
import { FailureNotice, Notice, SPACE, Text } from '../../../ui/index.ts';
import { Zoomable } from './zoomable.tsx';

export function FullMedia({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  if (entry.path === null && entry.status !== 'uploaded') {
    return (
      <Text colour="onBand" centred>
        {t('media.notArrived')}
      </Text>
    );
  }
  return entry.item.kind !== 'video' ? <FullPhoto entry={entry} /> : <FullVideo entry={entry} />;
}

/** The thumbnail stands in until the photo itself is here. */
function FullPhoto({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const full = usePhotoUri(entry, 'full');
  const thumbnail = usePhotoUri(entry, 'thumbnail');
  const uri = full.data ?? thumbnail.data;
  return (
    <>
      {uri && (
        <Zoomable>
          <Image
            source={{ uri }}
            accessible
            accessibilityLabel={nameOf(t, entry)}
            contentFit="contain"
            cachePolicy="memory"
            allowDownscaling={false}
            style={StyleSheet.absoluteFill}
          />
        </Zoomable>
      )}
      <Fetching query={full} />
    </>
  );
}

function FullVideo({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const { VideoPlayer } = useDevice();
  const source = useVideoSource(entry);
  const [unplayable, setUnplayable] = useState<VideoSource>();

  if (source.data && source.data === unplayable) {
    return (
      <View style={styles.failure}>
        <Notice tone="danger" text={t('media.cannotPlay')} />
      </View>
    );
  }
  return source.data ? (
    <VideoPlayer source={source.data} onError={() => setUnplayable(source.data)} />
  ) : (
    <Fetching query={source} />
  );
}

function Fetching({ query }: { query: UseQueryResult }): ReactNode {
  const { t } = useTranslation();
  if (query.isPending)
    return <ActivityIndicator aria-label={t('common.loading')} size="large" color="white" />;
  if (!query.isError) return null;
  return (
    <View style={styles.failure}>
      <FailureNotice failure={failureCodeOf(query.error)} onRetry={() => void query.refetch()} />
    </View>
  );
}

const styles = StyleSheet.create({ failure: { padding: SPACE.lg } });
