import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { Entry } from '../../reports/entries.ts';
import { RoleBadge, SPACE, Touchable } from '../../ui/index.ts';
import { useReportId } from '../report/use-report.ts';
import { MediaStatus, nameOf, statusOf } from './media-status.tsx';
import { Thumbnail } from './thumbnail.tsx';

/** Any narrower, and a status no longer fits under a third of the screen. */
const WIDTH_FOR_THREE = 360;

export function MediaGrid({ entries }: { entries: Entry[] }): ReactNode {
  const { t } = useTranslation();
  const reportId = useReportId();
  const { width, fontScale } = useWindowDimensions();
  const tileWidth = width / fontScale < WIDTH_FOR_THREE ? '50%' : '33.3%';
  return (
    <View style={styles.grid}>
      {entries.map((entry) => (
        <Touchable
          key={entry.item.id}
          aria-label={`${nameOf(t, entry)}, ${t('common.driver', { role: entry.item.role })}, ${statusOf(t, entry)}`}
          onPress={() => router.push(`/reports/${reportId}/media/${entry.item.id}`)}
          style={[styles.tile, { width: tileWidth }]}
        >
          <Thumbnail entry={entry} />
          <View style={styles.owner}>
            <RoleBadge role={entry.item.role} />
          </View>
          {entry.status !== 'uploaded' && <MediaStatus entry={entry} />}
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACE.md, marginHorizontal: -SPACE.xs },
  tile: { paddingHorizontal: SPACE.xs, gap: SPACE.xs },
  owner: { position: 'absolute', top: SPACE.xs, left: SPACE.sm },
});
