import { describePlace, formatInstant, isOpen, may, summarise } from '@tutanak/domain';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LeftOutMedia } from '../../parts/media/left-out-media.tsx';
import { PushInvitation } from '../../parts/notifications/push-invitation.tsx';
import { SignedVersionCard } from '../../parts/one-phone/signed-version-card.tsx';
import { Vehicles } from '../../parts/report-card/vehicles.tsx';
import { openStep } from '../../parts/report/navigation.ts';
import { SharePdfButton } from '../../parts/report/share-pdf-button.tsx';
import { SyncNotice } from '../../parts/report/sync-notice.tsx';
import { useEditor, useReport } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { stepToResume } from '../../reports/steps.ts';
import { Band, Button, Column, List, Row, Screen, Text } from '../../ui/index.ts';
import { CorrectButton } from './correct-button.tsx';
import { NotIncluded } from './not-included.tsx';
import { OriginNotice } from './origin-notice.tsx';
import { StatusCard } from './status-card.tsx';
import { TaskList } from './task-list.tsx';
import { Timeline } from './timeline.tsx';
import { VerdictCard } from './verdict-card.tsx';
import { WaysOut } from './ways-out.tsx';

export const OverviewScreen = withReport(Overview);

function Overview(): ReactNode {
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
  if (may(report, 'correct')) return <CorrectButton />;
  if (!isOpen(report)) return <SharePdfButton pdf="report" kind="primary" />;
  return (
    <Button
      label={t('common.continue')}
      onPress={() => openStep(report.id, stepToResume(current()))}
    />
  );
}
