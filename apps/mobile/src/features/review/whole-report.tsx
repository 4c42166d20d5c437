import { awaitsSending, hasCertificate, isOpen } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { DamageCard } from '../../parts/reading/damage-card.tsx';
import { DriversAccount } from '../../parts/reading/drivers-account.tsx';
import { Paperwork } from '../../parts/reading/paperwork.tsx';
import { SceneCard } from '../../parts/reading/scene-card.tsx';
import { useDocument } from '../../parts/report/use-report.ts';
import { isLent } from '../../reports/document.ts';
import type { ShownReport } from '../../reports/shown-report.ts';
import { List } from '../../ui/index.ts';
import { MediaCard } from './media-card.tsx';
import { SketchPart } from './sketch-part.tsx';

interface WholeReportProps {
  report: ShownReport;
  readOnly?: boolean;
  /** Goes right after the sketch and the two accounts. */
  children?: ReactNode;
}

export function WholeReport({ report, readOnly, children }: WholeReportProps): ReactNode {
  const writer = isOpen(report) && !readOnly && !awaitsSending(report) ? report.holderRole : null;
  const lent = useDocument(isLent);

  return (
    <>
      <List>
        <SketchPart report={report} editable={writer !== null} />
        {report.parties.map((party) => (
          <DriversAccount key={party.role} party={party} editable={party.role === writer} />
        ))}
      </List>
      {children}
      <DamageCard parties={report.parties} editable={writer !== null} />
      <MediaCard editable={writer !== null && !lent} />
      <SceneCard scene={report.scene} editable={writer === 'A'} />
      {report.parties.map((party) => (
        <Paperwork
          key={party.role}
          party={party}
          editable={party.role === writer}
          hasCertificate={hasCertificate(report.media, party.role)}
        />
      ))}
    </>
  );
}
