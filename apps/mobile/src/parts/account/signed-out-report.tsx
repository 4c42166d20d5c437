import { formatInstant } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import type { ReportDocument } from '../../reports/document.ts';
import { shownReport } from '../../reports/shown-report.ts';
import { SignedOutWork } from '../../session/signed-out-work.ts';
import { Button, Card, FailureNotice, Notice, Section } from '../../ui/index.ts';
import { useAction } from '../use-action.ts';

interface SignedOutReportProps {
  work: SignedOutWork;
  reportId: string;
}

/** A report that was made while signed out and is not in the account yet. It may be someone else's. */
export function SignedOutReport({ work, reportId }: SignedOutReportProps): ReactNode {
  const { t } = useTranslation();
  const document = useStore(work.reports.follow(reportId));
  const isRefused = useStore(work.notMine, () => document !== null && work.isRefused(document));
  const moveIn = useAction((mine: ReportDocument) => work.moveIn(mine));
  if (!document) return null;
  const time = formatInstant(shownReport(document).scene.occurredAt);

  if (isRefused) return <Notice tone="neutral" text={t('signedOut.notYours', { time })} />;
  if (!work.needsAsking(document))
    return <Notice tone="info" text={t('signedOut.movingIn', { time })} />;
  return (
    <Card>
      <Section title={t('signedOut.isItYours')} hint={t('signedOut.isItYoursHint', { time })}>
        <FailureNotice failure={moveIn.failure} />
        <Button
          label={t('signedOut.mine')}
          busy={moveIn.busy}
          onPress={() => moveIn.run(document)}
        />
        <Button
          kind="plain"
          label={t('signedOut.notMine')}
          disabled={moveIn.busy}
          onPress={() => work.refuse(document)}
        />
      </Section>
    </Card>
  );
}
