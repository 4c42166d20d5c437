import { createContext, use, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { needsMending, type Step } from '../../reports/steps.ts';
import { Button, FieldError, Screen } from '../../ui/index.ts';
import { useContinue } from './navigation.ts';
import { SyncNotice } from './sync-notice.tsx';
import { useDocument, useEditor } from './use-report.ts';

const CheckedContext = createContext(false);

/** Whether Continue has been tried. Until then nothing is marked as wrong or missing. */
export function useChecked(): boolean {
  return use(CheckedContext);
}

interface StepScreenProps {
  step: Step;
  onDone?: () => void;
  children: ReactNode;
}

/** A step of the report, whose Continue goes on only when the step is complete. */
export function StepScreen({ step, onDone, children }: StepScreenProps): ReactNode {
  const { t } = useTranslation();
  const { current } = useEditor();
  const goOn = useContinue(step);
  const [checked, setChecked] = useState(false);

  function check(): void {
    if (needsMending(current(), step)) return setChecked(true);
    onDone?.();
    goOn();
  }

  return (
    <Screen
      title={t(`step.${step}`)}
      footer={
        <>
          {checked && <StepError step={step} />}
          <Button label={t('common.continue')} onPress={check} />
        </>
      }
    >
      <SyncNotice />
      <CheckedContext value={checked}>{children}</CheckedContext>
    </Screen>
  );
}

/** The marked field may have scrolled out of sight. */
function StepError({ step }: { step: Step }): ReactNode {
  const { t } = useTranslation();
  const unmended = useDocument((document) => needsMending(document, step));
  return <FieldError error={unmended ? t('common.mendMarked') : null} />;
}
