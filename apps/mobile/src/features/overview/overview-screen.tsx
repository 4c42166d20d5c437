import {
  awaitsSending,
  describePlace,
  formatInstant,
  isOpen,
  may,
  partyOf,
  sentSigning,
  summarise,
} from '@tutanak/domain';
import { router } from 'expo-router';
import FileText from 'lucide-react-native/icons/file-text';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { LeftOutMedia } from '../../parts/media/left-out-media.tsx';
import { PushInvitation } from '../../parts/notifications/push-invitation.tsx';
import { StateTag } from '../../parts/report-card/state-tag.tsx';
import { Vehicles } from '../../parts/report-card/vehicles.tsx';
import { SharePdfButton } from '../../parts/report/share-pdf-button.tsx';
import { SyncNotice } from '../../parts/report/sync-notice.tsx';
import { useDocument, useReport } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { wayToEnd } from '../../reports/commands/ways-out.ts';
import { guestProgress } from '../../reports/one-phone.ts';
import { Band, List, Row, Screen, Text } from '../../ui/index.ts';
import { Dispute } from './dispute.tsx';
import { FormerDriverCard } from './former-driver-card.tsx';
import { MainButton } from './main-button.tsx';
import { NotIncluded } from './not-included.tsx';
import { Objection } from './objection.tsx';
import { OriginNotice } from './origin-notice.tsx';
import { ResultCard } from './result-card.tsx';
import { StatusCard } from './status-card.tsx';
import { TaskList } from './task-list.tsx';
import { Timeline } from './timeline.tsx';
import { WaysOut } from './ways-out.tsx';
import { WhatToDo } from './what-to-do.tsx';

export const OverviewScreen = withReport(Overview);

function Overview(): ReactNode {
  const { t } = useTranslation();
  const report = useReport();
  const { id, outcome, origin, signing, state, scene, formerDriver } = report;
  const isUnsent = useDocument(({ onePhone }) => onePhone.stage === 'signed');
  const guestHasSigned = useDocument(guestProgress) === 'signed';
  const hasWayOut = useDocument(wayToEnd) !== null;
  const open = isOpen(report);
  // Above a share of the fault, "Accepted" would read as "they will pay".
  const showsState = !open && !isUnsent && state !== 'accepted';
  const isWithInsurers = 'submittedAt' in outcome && state !== 'rejected';

  return (
    <Screen
      title={t('report.title')}
      band={
        <Band>
          <Text variant="caption" colour="onBandMuted">
            {[formatInstant(scene.occurredAt), describePlace(scene)].filter(Boolean).join(' · ')}
          </Text>
          <Vehicles vehicles={summarise(report).vehicles} />
          {showsState && <StateTag state={state} />}
        </Band>
      }
      footer={<MainButton />}
    >
      <SyncNotice />
      {outcome.kind === 'decided' && outcome.verdict.status === 'accepted' ? (
        <ResultCard outcome={outcome} />
      ) : (
        <StatusCard />
      )}
      {origin && <OriginNotice origin={origin} />}
      {(state === 'submitting' || state === 'submitted') && (
        <PushInvitation about={isUnsent ? 'deadline' : 'insurer'} />
      )}
      {isWithInsurers && <WhatToDo />}
      {outcome.kind === 'decided' && <Objection verdict={outcome.verdict} />}
      {formerDriver && !partyOf(report, 'B') && <FormerDriverCard driver={formerDriver} />}
      {open && !awaitsSending(report) && !guestHasSigned ? (
        <TaskList />
      ) : (
        <List>
          <Row
            icon={FileText}
            title={t('report.read')}
            onPress={() => router.push(`/reports/${id}/read`)}
          />
        </List>
      )}
      {signing && !sentSigning(report) && <SharePdfButton pdf="signed" kind="secondary" />}
      <NotIncluded />
      <LeftOutMedia />
      {(open || hasWayOut || state === 'withdrawn') && <WaysOut />}
      {may(report, 'dispute') && <Dispute />}
      {!open && !isUnsent && <Timeline timeline={report.timeline} />}
      {may(report, 'correct') && <SharePdfButton pdf="report" kind="secondary" />}
    </Screen>
  );
}
