import { isOpen, partyOf } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DamageCard } from '../../parts/reading/damage-card.tsx';
import { DriversAccount } from '../../parts/reading/drivers-account.tsx';
import { Paperwork } from '../../parts/reading/paperwork.tsx';
import { SceneCard } from '../../parts/reading/scene-card.tsx';
import { useDocument, useReport } from '../../parts/report/use-report.ts';
import { Section } from '../../ui/index.ts';

/** An edit that reached the server only after the report was closed. */
export function NotIncluded(): ReactNode {
  const { t } = useTranslation();
  const report = useReport();
  const unsent = useDocument((document) => document.unsent);
  const owner = partyOf(report, report.myRole);
  if (isOpen(report) || !owner || (!unsent.scene && !unsent.party)) return null;
  const party = unsent.party && { ...owner, section: unsent.party.value, confirmedAt: null };
  return (
    <Section title={t('sync.notIncluded')} hint={t('sync.notIncludedHint')}>
      {unsent.scene && <SceneCard scene={unsent.scene.value} editable={false} />}
      {party && (
        <>
          <DriversAccount party={party} editable={false} />
          <DamageCard parties={[party]} editable={false} />
          <Paperwork party={party} editable={false} />
        </>
      )}
    </Section>
  );
}
