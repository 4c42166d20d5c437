import { MAX_VIDEO_SECONDS, type MediaKind } from '@tutanak/domain';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReport } from '../../parts/report/use-report.ts';
import { useDevice } from '../../session/runtime.ts';
import { useSession } from '../../session/use-session.ts';
import { FailureNotice, List, Loading, Row } from '../../ui/index.ts';
import { useAction } from '../../ui/use-action.ts';

export function AddMedia(): ReactNode {
  const { t } = useTranslation();
  const { mediaIntake } = useSession();
  const { location } = useDevice();
  const { id: reportId, myRole } = useReport();

  const add = useAction(async (source: MediaKind | 'gallery') => {
    if (source === 'gallery') return mediaIntake.pickFromGallery(reportId);
    mediaIntake.requireRoom(reportId, source);
    // A shot carries its place. Driver A was asked for that on starting the report.
    if (myRole === 'B') await location.requestPermission();
    router.push(`/reports/${reportId}/camera?kind=${source}`);
  });

  if (add.busy) return <Loading />;
  return (
    <>
      <FailureNotice failure={add.failure} />
      <List>
        <Row icon={Camera} title={t('media.add.photo')} onPress={() => add.run('photo')} />
        <Row
          icon={Video}
          title={t('media.add.video')}
          detail={t('media.videoHint', { seconds: MAX_VIDEO_SECONDS })}
          onPress={() => add.run('video')}
        />
        <Row icon={Images} title={t('media.pick')} onPress={() => add.run('gallery')} />
      </List>
    </>
  );
}
