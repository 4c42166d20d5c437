import { canBeMirrored, SCENARIO_IDS, scenarioTitle, type ScenarioId } from '@tutanak/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language.ts';
import { useDocument, useReportId } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { ownSection } from '../../reports/shown-report.ts';
import { Button, Column, Screen, Section } from '../../ui/index.ts';
import { CarCards } from './car-cards.tsx';
import { Questions, Unanswered } from './questions.tsx';
import { TellingPicture } from './telling-picture.tsx';
import { useTellingForm } from './use-telling-form.ts';

export const WhichCarScreen = withReport(ScenarioInAddress, { step: 'scenario' });

function ScenarioInAddress(): ReactNode {
  const reportId = useReportId();
  const { scenarioId } = useLocalSearchParams<{ scenarioId: string }>();
  const id = SCENARIO_IDS.find((known) => known === scenarioId);
  return id ? <WhichCar id={id} /> : <Redirect href={`/reports/${reportId}/scenario`} />;
}

function WhichCar({ id }: { id: ScenarioId }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const stored = useDocument((document) => ownSection(document).scenario);
  const earlier = stored?.id === id ? stored : null;
  const [car, setCar] = useState(earlier?.car ?? null);
  const [mirrored, setMirrored] = useState(earlier?.mirrored ?? false);
  const form = useTellingForm({ id, mirrored }, car);

  return (
    <Screen
      title={scenarioTitle(id, language)}
      footer={
        <>
          <Unanswered form={form} />
          <Button label={t('common.continue')} onPress={form.finish} />
        </>
      }
    >
      <Column gap={canBeMirrored(id) ? 'xs' : 'lg'}>
        <TellingPicture form={form} />
        {canBeMirrored(id) && (
          <Button
            kind="plain"
            icon={ArrowLeftRight}
            label={t('scenario.mirror')}
            onPress={() => setMirrored(!mirrored)}
          />
        )}
        <Section title={t('scenario.whichCar')}>
          <CarCards id={id} own={car} onChoose={setCar} />
        </Section>
      </Column>
      <Questions form={form} />
    </Screen>
  );
}
