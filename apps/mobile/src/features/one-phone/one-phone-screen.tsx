import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HandOverButton } from '../../parts/one-phone/hand-over-button.tsx';
import { OnePhonePlan } from '../../parts/one-phone/one-phone-plan.tsx';
import { useContinue } from '../../parts/report/navigation.ts';
import { useDocument, useEditor, useReport } from '../../parts/report/use-report.ts';
import { withReport } from '../../parts/report/with-report.tsx';
import { missingToAgree } from '../../reports/agreement.ts';
import { withHandover } from '../../reports/handover.ts';
import { Button, Screen } from '../../ui/index.ts';

export const OnePhoneScreen = withReport(OnePhone, { editing: true });

function OnePhone(): ReactNode {
  const { t } = useTranslation();
  const { edit } = useEditor();
  const { id, signing } = useReport();
  const goOn = useContinue('invite');
  const ownPartDone = useDocument((document) =>
    missingToAgree(withHandover(document)).every(({ role }) => role === 'B'),
  );

  function begin(): void {
    edit(withHandover);
    goOn();
  }

  if (signing) return <Redirect href={`/reports/${id}/receipt`} />;
  return (
    <Screen
      title={t('report.otherDriver')}
      footer={
        ownPartDone ? <HandOverButton /> : <Button label={t('common.continue')} onPress={begin} />
      }
    >
      <OnePhonePlan />
    </Screen>
  );
}
