import { MEDIA_KINDS } from '@tutanak/domain';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { withReport } from '../../../parts/report/with-report.tsx';
import { CameraPanel } from './camera-panel.tsx';

export const CameraScreen = withReport(Camera, { editing: true });

function Camera(): ReactNode {
  const { t } = useTranslation();
  const { kind } = useLocalSearchParams<{ kind?: string }>();
  return (
    <CameraPanel
      title={t('media.camera')}
      firstKind={MEDIA_KINDS.find((each) => each === kind) ?? 'photo'}
      doneLabel={t('common.done')}
      onDone={() => router.back()}
    />
  );
}
