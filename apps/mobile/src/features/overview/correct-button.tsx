import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportId } from '../../parts/report/use-report.ts';
import { useAction } from '../../parts/use-action.ts';
import { correctReport } from '../../reports/commands/start.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, FailureNotice } from '../../ui/index.ts';

export function CorrectButton(): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const rejectedId = useReportId();

  const correct = useAction(async () => {
    router.replace(`/reports/${await correctReport(session, rejectedId)}`);
  });

  return (
    <>
      <FailureNotice failure={correct.failure} />
      <Button label={t('waysOut.correct')} busy={correct.busy} onPress={correct.run} />
    </>
  );
}
