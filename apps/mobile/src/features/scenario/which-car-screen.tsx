import {
  canBeMirrored,
  SCENARIO_CARS,
  SCENARIO_IDS,
  scenarioCarLook,
  scenarioCarName,
  scenarioDrawing,
  scenarioTitle,
  type ScenarioId,
} from '@tutanak/domain';
import { Redirect, useLocalSearchParams } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language.ts';
import { SketchPicture } from '../../parts/reading/sketch-picture.tsx';
import { useDocument, useReport, useReportId } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { ownSection } from '../../reports/shown-report.ts';
import { Button, Choice, Column, FieldError, List, Screen, Section } from '../../ui/index.ts';
import { DraftPreview } from './draft-preview.tsx';
import { useChooseScenario } from './use-choose-scenario.ts';

export const WhichCarScreen = withReport(ScenarioInAddress, { editing: true });

function ScenarioInAddress(): ReactNode {
  const reportId = useReportId();
  const { scenarioId } = useLocalSearchParams<{ scenarioId: string }>();
  const id = SCENARIO_IDS.find((known) => known === scenarioId);
  return id ? <WhichCar id={id} /> : <Redirect href={`/reports/${reportId}/scenario`} />;
}

function WhichCar({ id }: { id: ScenarioId }): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { holderRole } = useReport();
  const choose = useChooseScenario();
  const stored = useDocument((document) => ownSection(document).scenario);
  const earlier = stored?.id === id ? stored : null;
  const [car, setCar] = useState(earlier?.car);
  const [mirrored, setMirrored] = useState(earlier?.mirrored ?? false);
  const [checked, setChecked] = useState(false);
  const choice = car && { id, car, mirrored };
  const claim = car && { role: holderRole, car };

  return (
    <Screen
      title={scenarioTitle(id, language)}
      footer={
        <>
          <FieldError error={checked && !choice ? t('scenario.carNeeded') : null} />
          <Button
            label={t('common.continue')}
            onPress={() => (choice ? choose(choice) : setChecked(true))}
          />
        </>
      }
    >
      <Column gap="xs">
        <SketchPicture small drawing={scenarioDrawing({ id, mirrored }, claim)} />
        {canBeMirrored(id) && (
          <Button
            kind="plain"
            icon={ArrowLeftRight}
            label={t('scenario.mirror')}
            onPress={() => setMirrored(!mirrored)}
          />
        )}
      </Column>
      <Section title={t('scenario.whichCar')}>
        <List>
          {SCENARIO_CARS.map((each) => (
            <Choice
              key={each}
              role="radio"
              label={`${scenarioCarLook(each, claim).label} · ${scenarioCarName({ id, car: each }, language)}`}
              checked={each === car}
              onPress={() => setCar(each)}
            />
          ))}
        </List>
        {choice && <DraftPreview choice={choice} />}
      </Section>
    </Screen>
  );
}
