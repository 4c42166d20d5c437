import { isSame, oppositeChoice, otherRole, partyOf } from '@tutanak/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SyncNotice } from '../../parts/report/sync-notice.tsx';
import { useDocument, useReport } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { ownSection } from '../../reports/shown-report.ts';
import { Screen, Section } from '../../ui/index.ts';
import { ScenarioGrid } from './scenario-grid.tsx';
import { ScenarioOffer } from './scenario-offer.tsx';

export const ScenarioScreen = withReport(ScenarioStep, { step: 'scenario' });

function ScenarioStep(): ReactNode {
  const { t } = useTranslation();
  const report = useReport();
  const chosen = useDocument((document) => ownSection(document).scenario);
  const [declined, setDeclined] = useState(false);
  const other = partyOf(report, otherRole(report.holderRole));
  const offered = other?.section.scenario && oppositeChoice(other.section.scenario);

  if (other && offered && !declined && !isSame(offered, chosen)) {
    return (
      <ScenarioOffer from={other.fullName} choice={offered} onDecline={() => setDeclined(true)} />
    );
  }
  return (
    <Screen title={t('step.scenario')}>
      <SyncNotice />
      <Section title={t('scenario.heading')} hint={t('scenario.hint')}>
        <ScenarioGrid chosen={chosen?.id} />
      </Section>
    </Screen>
  );
}
