import type { ScenarioChoice } from '@tutanak/domain';
import { useLanguage } from '../../i18n/use-language.ts';
import { useContinue } from '../../parts/report/navigation.ts';
import { useEditor } from '../../parts/report/use-report.ts';
import { withScenario } from './with-scenario.ts';

/** Ends the step with a choice. Null stands for "Something else". */
export function useChooseScenario(): (choice: ScenarioChoice | null) => void {
  const language = useLanguage();
  const { edit } = useEditor();
  const goOn = useContinue('scenario');
  return (choice) => {
    edit((document) => withScenario(document, choice, language));
    goOn();
  };
}
