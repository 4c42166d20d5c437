import { Redirect } from 'expo-router';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../../ui/index.ts';
import { lacking } from '../review/lacking.ts';
import { useContinue } from '../steps/navigation.ts';
import { useDocument, useEditor, useReport } from '../use-report.ts';
import { withReport } from '../with-report.tsx';
import { HandOverButton } from './hand-over-button.tsx';
import { withHandover } from './handover.ts';
import { OnePhonePlan } from './one-phone-plan.tsx';

export const OnePhoneScreen = withReport(OnePhone, { editing: true });

function OnePhone(): ReactNode {
  const { t } = useTranslation();
  const { edit } = useEditor();
  const { id, signing } = useReport();
  const goOn = useContinue('invite');
  const ownPartDone = useDocument((document) =>
    lacking(withHandover(document)).every(({ role }) => role === 'B'),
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
