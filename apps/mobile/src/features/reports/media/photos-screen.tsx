import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../../ui/index.ts';
import { useContinue } from '../steps/navigation.ts';
import { SyncNotice } from '../sync/sync-notice.tsx';
import { withReport } from '../with-report.tsx';

export const PhotosScreen = withReport(PhotosStep, { editing: true });

function PhotosStep(): ReactNode {
  const { t } = useTranslation();
  const goOn = useContinue('photos');
  return (
    <Screen
      title={t('step.photos')}
      footer={<Button label={t('common.continue')} onPress={goOn} />}
    >
      <SyncNotice />
    </Screen>
  );
}
