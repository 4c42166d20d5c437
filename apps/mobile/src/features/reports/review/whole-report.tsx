import { isOpen, type ReportView } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { MediaCard } from '../media/media-card.tsx';
import { isLent } from '../sync/document.ts';
import { useDocument } from '../use-report.ts';
import { PartyCard } from './party-card.tsx';
import { SceneCard } from './scene-card.tsx';
import { SketchCard } from './sketch-card.tsx';

export function WholeReport({ report }: { report: ReportView }): ReactNode {
  const writer = isOpen(report) ? report.myRole : null;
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
