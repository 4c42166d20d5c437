import { MEDIA_LIMITS } from '@tutanak/domain';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LeftOutMedia } from '../../parts/media/left-out-media.tsx';
import { MediaGrid } from '../../parts/media/media-grid.tsx';
import { useEntries } from '../../parts/media/use-entries.ts';
import { useContinue } from '../../parts/report/navigation.ts';
import { SyncNotice } from '../../parts/report/sync-notice.tsx';
import { useReport } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { isInReport, type Entry } from '../../reports/entries.ts';
import {
  Button,
  Card,
  EmptyState,
  FailureNotice,
  Notice,
  Screen,
  Section,
} from '../../ui/index.ts';
import { AddMedia } from './add-media.tsx';
import { CameraPanel } from './camera/camera-panel.tsx';
import { useMediaActions } from './use-media-actions.ts';

export const PhotosScreen = withReport(PhotosStep, { editing: true });

function PhotosStep(): ReactNode {
  const { t } = useTranslation();
  const goOn = useContinue('photos');
  const { myRole, media } = useReport();
  // The cars are about to be moved, so the driver who starts the report gets the camera at once.
  const [inCamera, setInCamera] = useState(myRole === 'A' && media.length === 0);

  function leaveCamera(): void {
    setInCamera(false);
    goOn();
  }

  if (inCamera) {
    return (
      <CameraPanel
        title={t('step.photos')}
        firstKind="photo"
        doneLabel={t('common.continue')}
        onDone={leaveCamera}
      />
    );
  }
  return (
    <Screen
      title={t('step.photos')}
      footer={<Button label={t('common.continue')} onPress={goOn} />}
    >
      <SyncNotice />
      <FailedUploads />
      <ReportMedia />
      <LeftOutMedia />
      <AddMedia />
    </Screen>
  );
}

function FailedUploads(): ReactNode {
  const { retry } = useMediaActions();
  const failed = useEntries().filter(isWorthRetrying);
  return (
    <FailureNotice failure={failed[0]?.failure ?? null} onRetry={() => failed.forEach(retry)} />
  );
}

/** A file that found the report full is swapped in instead. */
function isWorthRetrying({ item, failure }: Entry): boolean {
  return failure !== null && failure !== `${item.kind}_limit`;
}

function ReportMedia(): ReactNode {
  const { t } = useTranslation();
  const entries = useEntries().filter(isInReport);
  const photos = entries.filter(({ item }) => item.kind === 'photo').length;
  if (entries.length === 0)
    return <EmptyState icon={Camera} title={t('media.none')} text={t('media.noneHint')} />;
  return (
    <Card>
      <Section
        title={t('media.count', { photos, limit: MEDIA_LIMITS.photo.count })}
        hint={t('media.countHint')}
      >
        <MediaGrid entries={entries} />
        {entries.some(({ status }) => status !== 'uploaded') && (
          <Notice tone="info" text={t('media.awaited')} />
        )}
      </Section>
    </Card>
  );
}
