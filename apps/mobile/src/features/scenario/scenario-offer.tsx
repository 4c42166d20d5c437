import {
  scenarioCarName,
  scenarioDrawing,
  scenarioTitle,
  type ScenarioChoice,
} from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language.ts';
import { SketchPicture } from '../../parts/reading/sketch-picture.tsx';
import { SyncNotice } from '../../parts/report/sync-notice.tsx';
import { useReport } from '../../parts/report/use-report.ts';
import { Button, List, RoleBadge, Row, Screen, Section } from '../../ui/index.ts';
import { DraftPreview } from './draft-preview.tsx';
import { useChooseScenario } from './use-choose-scenario.ts';

interface ScenarioOfferProps {
  from: string;
  choice: ScenarioChoice;
  onDecline: () => void;
}

/** The other car in the picture that the other driver chose. Nothing is written until it is taken. */
export function ScenarioOffer({ from, choice, onDecline }: ScenarioOfferProps): ReactNode {
  const { t } = useTranslation();
  const language = useLanguage();
  const { holderRole } = useReport();
  const choose = useChooseScenario();
  return (
    <Screen
      title={t('step.scenario')}
      footer={
        <>
          <Button kind="plain" label={t('scenario.myOwnWay')} onPress={onDecline} />
          <Button label={t('scenario.accept')} onPress={() => choose(choice)} />
        </>
      }
    >
      <SyncNotice />
      <Section
        title={t('scenario.offer')}
        hint={t('scenario.offerHint', { name: from, title: scenarioTitle(choice.id, language) })}
      >
        <SketchPicture
          small
          drawing={scenarioDrawing(choice, { role: holderRole, car: choice.car })}
        />
        <List>
          <Row
            leading={<RoleBadge role={holderRole} />}
            title={t('scenario.yourCar', { car: scenarioCarName(choice, language) })}
          />
          <DraftPreview choice={choice} />
        </List>
      </Section>
    </Screen>
  );
}
