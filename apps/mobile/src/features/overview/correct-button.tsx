import type { ReportView } from '@tutanak/domain';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useReportId } from '../../parts/report/use-report.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, FailureNotice } from '../../ui/index.ts';
import { useAction } from '../../ui/use-action.ts';

export function CorrectButton(): ReactNode {
  const { t } = useTranslation();
  const { api, reports } = useSession();
  const rejectedId = useReportId();

  const correct = useAction(async () => {
    const copy = await api.send<ReportView>('POST', `/v1/reports/${rejectedId}/correction`);
    reports.adopt(copy);
    router.replace(`/reports/${copy.id}`);
  });

  return (
    <>
      <FailureNotice failure={correct.failure} />
      <Button label={t('waysOut.correct')} busy={correct.busy} onPress={correct.run} />
    </>
  );
}
