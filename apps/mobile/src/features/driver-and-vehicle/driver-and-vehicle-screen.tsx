import { useFocusEffect } from 'expo-router';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StepScreen } from '../../parts/report/step-screen.tsx';
import { useEditor, useReportId } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { rememberVehicle } from '../../reports/commands/details.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, type ButtonProps } from '../../ui/index.ts';
import { DocumentPhotos } from './document-photos.tsx';
import { DriverFields } from './driver-fields.tsx';
import { KnownCard } from './known-card.tsx';
import { lackingTopics, TOPICS } from './topics.ts';
import { PolicyFields, VehicleFields } from './vehicle-fields.tsx';

export const DriverAndVehicleScreen = withReport(DriverAndVehicle, { step: 'details' });

function DriverAndVehicle(): ReactNode {
  const session = useSession();
  const reportId = useReportId();
  const { current } = useEditor();
  const [changing, setChanging] = useState(false);
  // Decided on arriving, so that a field does not fold away under the finger that completes it.
  const [lacking, setLacking] = useState(() => lackingTopics(current()));
  const asked = changing ? [...TOPICS] : lacking;

  useFocusEffect(
    useCallback(() => {
      const document = session.reports.get(reportId);
      if (document) setLacking(lackingTopics(document));
    }, [session, reportId]),
  );

  return (
    <StepScreen step="details" onDone={() => rememberVehicle(session, reportId)}>
      {asked.length < TOPICS.length && (
        <KnownCard
          topics={TOPICS.filter((topic) => !asked.includes(topic))}
          onChange={() => setChanging(true)}
        />
      )}
      {asked.includes('vehicle') && <VehicleFields whole={changing} />}
      {asked.includes('policy') && <PolicyFields whole={changing} />}
      {(asked.includes('licence') || asked.includes('phone')) && (
        <DriverFields asked={asked} whole={changing} />
      )}
      <DocumentPhotos />
      {asked.length === TOPICS.length && !changing && (
        <MoreButton onPress={() => setChanging(true)} />
      )}
    </StepScreen>
  );
}

function MoreButton({ onPress }: Pick<ButtonProps, 'onPress'>): ReactNode {
  const { t } = useTranslation();
  return <Button kind="plain" label={t('details.showOptional')} onPress={onPress} />;
}
