import { formatInstant } from '@tutanak/domain';
import { router, Stack, useLocalSearchParams } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ImageOff from 'lucide-react-native/icons/image-off';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MediaStatus, nameOf } from '../../../parts/media/media-status.tsx';
import { useDocument } from '../../../parts/report/use-report.ts';
import { withReport } from '../../../parts/report/with-report.tsx';
import { entriesOf, mayView, type Entry } from '../../../reports/entries.ts';
import {
  Button,
  Column,
  EmptyState,
  Inline,
  RoleBadge,
  Screen,
  SPACE,
  Text,
} from '../../../ui/index.ts';
import { BottomPanel } from '../bottom-panel.tsx';
import { OverlayButton } from '../overlay-button.tsx';
import { EntryActions } from './entry-actions.tsx';
import { FullMedia } from './full-media.tsx';

export const ViewerScreen = withReport(Viewer);

function Viewer(): ReactNode {
  const { t } = useTranslation();
  const { mediaId } = useLocalSearchParams<{ mediaId: string }>();
  const document = useDocument((whole) => whole);
  const entries = entriesOf(document).filter(({ item }) => mayView(document, item.kind));
  const index = entries.findIndex(({ item }) => item.id === mediaId);
  const [previous, entry, next] = [entries[index - 1], entries[index], entries[index + 1]];

  if (!entry) {
    return (
      <Screen
        title={t('step.photos')}
        footer={<Button label={t('common.done')} onPress={() => router.back()} />}
      >
        <EmptyState icon={ImageOff} title={t('media.gone')} />
      </Screen>
    );
  }
  return (
    <>
      {/* Panning a zoomed photo must not be taken for swiping back. */}
      <Stack.Screen options={{ title: nameOf(t, entry), fullScreenGestureEnabled: false }} />
      <View style={styles.stage}>
        <FullMedia key={mediaId} entry={entry} />
        {previous && (
          <View style={styles.previous}>
            <OverlayButton
              label={t('media.previous')}
              icon={ChevronLeft}
              onPress={() => show(previous)}
            />
          </View>
        )}
        {next && (
          <View style={styles.next}>
            <OverlayButton label={t('media.next')} icon={ChevronRight} onPress={() => show(next)} />
          </View>
        )}
      </View>
      <BottomPanel>
        <Caption entry={entry} />
        <EntryActions entry={entry} />
      </BottomPanel>
    </>
  );
}

function show({ item }: Entry): void {
  router.setParams({ mediaId: item.id });
}

function Caption({ entry }: { entry: Entry }): ReactNode {
  const { t } = useTranslation();
  const { role, takenAt } = entry.item;
  return (
    <Inline gap="md">
      <RoleBadge role={role} />
      <Column gap="xs" fill>
        <Text variant="strong">{takenAt ? formatInstant(takenAt) : t('media.fromGallery')}</Text>
        {entry.status !== 'uploaded' && <MediaStatus entry={entry} />}
      </Column>
    </Inline>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, justifyContent: 'center', overflow: 'hidden', backgroundColor: 'black' },
  previous: { position: 'absolute', top: SPACE.md, left: SPACE.md },
  next: { position: 'absolute', top: SPACE.md, right: SPACE.md },
});
