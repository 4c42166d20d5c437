import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, List, Notice, Text } from '../../../ui/index.ts';
import { ReviewPart } from '../review/review-part.tsx';
import { isInReport } from './entries.ts';
import { useEntries } from './use-entries.ts';
import { LeftOutMedia } from './left-out-media.tsx';
import { MediaGrid } from './media-grid.tsx';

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
