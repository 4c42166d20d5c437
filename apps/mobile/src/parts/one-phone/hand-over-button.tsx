import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { handOver } from '../../reports/commands/one-phone.ts';
import { useSession } from '../../session/use-session.ts';
import { Button, type ButtonProps } from '../../ui/index.ts';
import { useReportId } from '../report/use-report.ts';

export function HandOverButton(props: Pick<ButtonProps, 'kind' | 'disabled'>): ReactNode {
  const { t } = useTranslation();
  const session = useSession();
  const id = useReportId();

  function press(): void {
    handOver(session, id);
    router.dismissTo('/');
  }

  return <Button label={t('onePhone.handOver')} onPress={press} {...props} />;
}
