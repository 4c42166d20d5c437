import { isOpen, partyOf } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PartyCard } from '../../parts/reading/party-card.tsx';
import { SceneCard } from '../../parts/reading/scene-card.tsx';
import { useDocument, useReport } from '../../parts/report/use-report.ts';
import { Section } from '../../ui/index.ts';

/** An edit that reached the server only after the report was closed. */
export function NotIncluded(): ReactNode {
  const { t } = useTranslation();
  const report = useReport();
  const unsent = useDocument((document) => document.unsent);
  const party = partyOf(report, report.myRole);
  if (isOpen(report) || !party || (!unsent.scene && !unsent.party)) return null;
  return (
    <Section title={t('sync.notIncluded')} hint={t('sync.notIncludedHint')}>
      {unsent.scene && <SceneCard scene={unsent.scene.value} editable={false} />}
      {unsent.party && (
        <PartyCard
          party={{ ...party, section: unsent.party.value, confirmedAt: null }}
          editable={false}
        />
      )}
    </Section>
  );
}
