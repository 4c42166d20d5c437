import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { correctReport } from '../../reports/commands/start.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, FailureNotice, type ButtonProps } from '../../ui/index.ts';
import { useAction } from '../use-action.ts';
import { useReportId } from './use-report.ts';

/** Leads from a rejected or withdrawn report to an open copy of it. */
export function CopyButton(props: Pick<ButtonProps, 'label' | 'kind'>): ReactNode {
  const session = useSession();
  const closedId = useReportId();
  const copy = useAction(async () =>
    router.replace(`/reports/${await correctReport(session, closedId)}`),
  );

  return (
    <>
      <FailureNotice failure={copy.failure} />
      <Button {...props} busy={copy.busy} onPress={copy.run} />
    </>
  );
}
