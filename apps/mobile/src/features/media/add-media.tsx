import { MAX_VIDEO_SECONDS, type MediaKind } from '@tutanak/domain';
import { router } from 'expo-router';
import Camera from 'lucide-react-native/icons/camera';
import Film from 'lucide-react-native/icons/film';
import Images from 'lucide-react-native/icons/images';
import Video from 'lucide-react-native/icons/video';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReport } from '../../parts/report/use-report.ts';
import { useAction } from '../../parts/use-action.ts';
import { useDevice } from '../../session/runtime.ts';
import { useSession } from '../../session/use-session.ts';
import { FailureNotice, List, Loading, Row } from '../../ui/index.ts';

export function AddMedia(): ReactNode {
  const { t } = useTranslation();
  const { mediaIntake } = useSession();
  const { location } = useDevice();
  const { id: reportId, myRole } = useReport();

  const add = useAction(async ([kind, source]: [MediaKind, 'camera' | 'gallery']) => {
    if (source === 'gallery') return mediaIntake.pickFromGallery(reportId, kind);
    mediaIntake.requireRoom(reportId, kind);
    // A shot carries its place. Driver A was asked for that on starting the report.
    if (myRole === 'B') await location.requestPermission();
    router.push(`/reports/${reportId}/camera?kind=${kind}`);
  });

  if (add.busy) return <Loading />;
  return (
    <>
      <FailureNotice failure={add.failure} />
      <List>
        <Row
          icon={Camera}
          title={t('media.add.photo')}
          onPress={() => add.run(['photo', 'camera'])}
        />
        <Row icon={Images} title={t('media.pick')} onPress={() => add.run(['photo', 'gallery'])} />
        <Row
          icon={Video}
          title={t('media.add.video')}
          detail={t('media.videoHint', { seconds: MAX_VIDEO_SECONDS })}
          onPress={() => add.run(['video', 'camera'])}
        />
        <Row
          icon={Film}
          title={t('media.pickVideo')}
          onPress={() => add.run(['video', 'gallery'])}
        />
      </List>
    </>
  );
}
