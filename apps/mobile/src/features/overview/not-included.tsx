import { isOpen, partyOf } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PartyCard } from '../../parts/reading/party-card.tsx';
import { SceneCard } from '../../parts/reading/scene-card.tsx';
import { useDocument } from '../../parts/report/use-report.ts';
import { Section } from '../../ui/index.ts';

/** An edit that reached the server only after the report was closed. */
export function NotIncluded(): ReactNode {
  const { t } = useTranslation();
  const { server, unsent } = useDocument((whole) => whole);
  const party = partyOf(server, server.myRole);
  if (isOpen(server) || !party || (!unsent.scene && !unsent.party)) return null;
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
