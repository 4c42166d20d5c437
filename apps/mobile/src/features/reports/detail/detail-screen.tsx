import { describePlace, formatInstant, isOpen, summarise } from '@tutanak/domain';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Band, Button, Column, List, Row, Screen, Text } from '../../../ui/index.ts';
import { Vehicles } from '../list/vehicles.tsx';
import { openStep } from '../steps/navigation.ts';
import { nextStep } from '../steps/steps.ts';
import { SyncNotice } from '../sync/sync-notice.tsx';
import { useEditor, useReport } from '../use-report.ts';
import { withReport } from '../with-report.tsx';
import { DeleteDraftButton } from './delete-draft-button.tsx';
import { NotIncluded } from './not-included.tsx';
import { SharePdfButton } from './share-pdf-button.tsx';
import { StatusCard } from './status-card.tsx';
import { TaskList } from './task-list.tsx';
import { Timeline } from './timeline.tsx';

export const DetailScreen = withReport(Detail);

function Detail(): ReactNode {
  const { t } = useTranslation();
  const { current } = useEditor();
  const report = useReport();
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
      footer={
        open ? (
          <Button
            label={t('common.continue')}
            onPress={() => openStep(report.id, nextStep(current()))}
          />
        ) : (
          <SharePdfButton pdf="report" kind="primary" />
        )
      }
    >
      <SyncNotice />
      <StatusCard report={report} />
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
      <Timeline timeline={report.timeline} />
      {open && <SharePdfButton pdf="report" kind="secondary" />}
      {report.state === 'draft' && <DeleteDraftButton />}
    </Screen>
  );
}
