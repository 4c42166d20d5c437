import { dayInIstanbul } from '@tutanak/domain';
import { router } from 'expo-router';
import Download from 'lucide-react-native/icons/download';
import Lock from 'lucide-react-native/icons/lock';
import UserX from 'lucide-react-native/icons/user-x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../parts/use-action.ts';
import { useDevice } from '../../session/runtime.ts';
import { useSession } from '../../session/use-session.ts';
import { FailureNotice, List, Row, Section } from '../../ui/index.ts';

export function MyDataSection(): ReactNode {
  const { t } = useTranslation();
  const { otherApps } = useDevice();
  const { api, syncLoop } = useSession();

  const download = useAction(async () => {
    // The server writes the file, so it must have the latest edits first.
    await syncLoop.run();
    const bytes = await api.downloadMyData();
    const name = `${t('myData.file')}-${dayInIstanbul(new Date())}.json`;
    await otherApps.shareFile({ name, mimeType: 'application/json', bytes });
  });

  return (
    <Section title={t('myData.title')}>
      <List>
        <Row icon={Lock} title={t('auth.privacy')} onPress={() => router.push('/privacy')} />
        <Row
          icon={Download}
          title={t('myData.export')}
          detail={t(download.busy ? 'myData.preparing' : 'myData.exportHint')}
          onPress={download.busy ? undefined : download.run}
        />
        <Row
          danger
          icon={UserX}
          title={t('deletion.title')}
          onPress={() => router.push('/profile/deletion')}
        />
      </List>
      <FailureNotice failure={download.failure} onRetry={download.run} />
    </Section>
  );
}
