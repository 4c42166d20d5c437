import type { Language, ScenarioChoice } from '@tutanak/domain';
import { useTranslation } from 'react-i18next';
import { useContinue } from '../steps/navigation.ts';
import { useEditor } from '../use-report.ts';
import { withScenario } from './with-scenario.ts';

/** Ends the step with a choice. Null stands for "Something else". */
export function useChooseScenario(): (choice: ScenarioChoice | null) => void {
  const { i18n } = useTranslation();
  const { edit } = useEditor();
  const goOn = useContinue('scenario');
  return (choice) => {
    edit((document) => withScenario(document, choice, i18n.language as Language));
    goOn();
  };
}
