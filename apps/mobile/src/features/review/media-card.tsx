import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailedUploads } from '../../parts/media/failed-uploads.tsx';
import { LeftOutMedia } from '../../parts/media/left-out-media.tsx';
import { MediaGrid } from '../../parts/media/media-grid.tsx';
import { useShots } from '../../parts/media/use-entries.ts';
import { ReviewPart } from '../../parts/reading/review-part.tsx';
import { Column, List, Notice, Text } from '../../ui/index.ts';

export function MediaCard({ editable }: { editable: boolean }): ReactNode {
  const { t } = useTranslation();
  const entries = useShots();
  const video = entries.find(({ item, status }) => item.kind === 'video' && status !== 'uploaded');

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
            {editable && <FailedUploads />}
            {editable && video && video.status !== 'failed' && (
              <Notice tone="info" text={t('media.videoAwaited')} />
            )}
          </Column>
        </ReviewPart>
      </List>
      <LeftOutMedia />
    </>
  );
}
