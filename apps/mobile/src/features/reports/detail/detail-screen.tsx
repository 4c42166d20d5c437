import { describePlace, formatInstant, isOpen, summarise } from '@tutanak/domain';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Band, Button, Column, List, Row, Screen, Text } from '../../../ui/index.ts';
import { PushInvitation } from '../../profile/push-invitation.tsx';
import { Vehicles } from '../list/vehicles.tsx';
import { LeftOutMedia } from '../media/left-out-media.tsx';
import { SignedVersionCard } from '../one-phone/signed-version-card.tsx';
import { openStep } from '../steps/navigation.ts';
import { stepToResume } from '../steps/steps.ts';
import { SyncNotice } from '../sync/sync-notice.tsx';
import { useEditor, useReport } from '../use-report.ts';
import { CorrectButton } from '../ways-out/correct-button.tsx';
import { WaysOut } from '../ways-out/ways-out.tsx';
import { withReport } from '../with-report.tsx';
import { NotIncluded } from './not-included.tsx';
import { OriginNotice } from './origin-notice.tsx';
import { SharePdfButton } from './share-pdf-button.tsx';
import { StatusCard } from './status-card.tsx';
import { TaskList } from './task-list.tsx';
import { Timeline } from './timeline.tsx';
import { VerdictCard } from './verdict-card.tsx';

export const DetailScreen = withReport(Detail);

function Detail(): ReactNode {
  const { t } = useTranslation();
  const report = useReport();
  const { outcome, origin, signing, state } = report;
  const open = isOpen(report);
  return (
    <Screen
      title={t('report.title')}
      band={
        <Band>
          <Column gap="xs">
            <Text variant="title" colour="onBand">
              {formatInstant(report.scene.occurredAt)}
            </Text>
            <Text colour="onBandMuted">{describePlace(report.scene)}</Text>
          </Column>
          <Vehicles vehicles={summarise(report).vehicles} />
        </Band>
      }
      footer={<MainButton />}
    >
      <SyncNotice />
      {open && origin && <OriginNotice origin={origin} />}
      <StatusCard report={report} />
      {(state === 'submitting' || state === 'submitted') && <PushInvitation />}
      {outcome.kind === 'decided' && <VerdictCard report={report} verdict={outcome.verdict} />}
      {signing && <SignedVersionCard signing={signing} />}
      {open ? (
        <TaskList />
      ) : (
        <List>
          <Row
            icon={FileText}
            title={t('report.read')}
            onPress={() => router.push(`/reports/${report.id}/read`)}
          />
        </List>
      )}
      <NotIncluded />
      <LeftOutMedia />
      {(open || state === 'withdrawn') && <WaysOut />}
      <Timeline timeline={report.timeline} />
      {(open || state === 'rejected') && <SharePdfButton pdf="report" kind="secondary" />}
    </Screen>
  );
}

function MainButton(): ReactNode {
  const { t } = useTranslation();
  const { current } = useEditor();
  const report = useReport();
  if (report.state === 'rejected') return <CorrectButton />;
  if (!isOpen(report)) return <SharePdfButton pdf="report" kind="primary" />;
  return (
    <Button
      label={t('common.continue')}
      onPress={() => openStep(report.id, stepToResume(current()))}
    />
  );
}
