import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LeftOutMedia } from '../../parts/media/left-out-media.tsx';
import { MediaGrid } from '../../parts/media/media-grid.tsx';
import { useEntries } from '../../parts/media/use-entries.ts';
import { ReviewPart } from '../../parts/reading/review-part.tsx';
import { isInReport } from '../../reports/entries.ts';
import { Column, List, Notice, Text } from '../../ui/index.ts';

export function MediaCard({ editable }: { editable: boolean }): ReactNode {
  const { t } = useTranslation();
  const entries = useEntries().filter(isInReport);
  const awaitsVideo = entries.some(
    ({ item, status }) => item.kind === 'video' && status !== 'uploaded',
  );
  return (
    <>
      <List>
        <ReviewPart step="photos" editable={editable}>
          <Column gap="md">
            {entries.length > 0 ? (
              <MediaGrid entries={entries} />
            ) : (
              <Text colour="muted">{t('media.none')}</Text>
            )}
            {editable && awaitsVideo && <Notice tone="info" text={t('media.videoAwaited')} />}
          </Column>
        </ReviewPart>
      </List>
      <LeftOutMedia />
    </>
  );
}
