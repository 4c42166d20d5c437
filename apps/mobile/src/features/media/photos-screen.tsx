import { MEDIA_LIMITS } from '@tutanak/domain';
import Camera from 'lucide-react-native/icons/camera';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { FailedUploads } from '../../parts/media/failed-uploads.tsx';
import { LeftOutMedia } from '../../parts/media/left-out-media.tsx';
import { MediaGrid } from '../../parts/media/media-grid.tsx';
import { useShots } from '../../parts/media/use-entries.ts';
import { useContinue } from '../../parts/report/navigation.ts';
import { SyncNotice } from '../../parts/report/sync-notice.tsx';
import { useReport } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { useSession } from '../../session/use-session.ts';
import { Button, Card, EmptyState, Notice, Screen, Section } from '../../ui/index.ts';
import { AddMedia } from './add-media.tsx';
import { CameraPanel } from './camera/camera-panel.tsx';

export const PhotosScreen = withReport(PhotosStep, { step: 'photos' });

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

function ReportMedia(): ReactNode {
  const { t } = useTranslation();
  const { account } = useSession();
  const entries = useShots();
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
        {account && entries.some(({ status }) => status !== 'uploaded') && (
          <Notice tone="info" text={t('media.awaited')} />
        )}
      </Section>
    </Card>
  );
}
