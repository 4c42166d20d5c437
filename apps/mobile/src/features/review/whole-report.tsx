import { isOpen } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { PartyCard } from '../../parts/reading/party-card.tsx';
import { SceneCard } from '../../parts/reading/scene-card.tsx';
import { useDocument } from '../../parts/report/use-report.ts';
import { isLent } from '../../reports/document.ts';
import type { ShownReport } from '../../reports/shown-report.ts';
import { MediaCard } from './media-card.tsx';
import { SketchCard } from './sketch-card.tsx';

export function WholeReport({ report }: { report: ShownReport }): ReactNode {
  const writer = isOpen(report) ? report.holderRole : null;
  const lent = useDocument(isLent);
  return (
    <>
      <SceneCard scene={report.scene} editable={writer === 'A'} />
      <SketchCard report={report} editable={writer !== null} />
      <MediaCard editable={writer !== null && !lent} />
      {report.parties.map((party) => (
        <PartyCard key={party.role} party={party} editable={party.role === writer} />
      ))}
    </>
  );
}
