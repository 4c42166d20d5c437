import type { RoadKind, Telling } from '@tutanak/domain';
import { useLanguage } from '../../i18n/use-language.ts';
import { useContinue } from '../../parts/report/navigation.ts';
import { useEditor } from '../../parts/report/use-report.ts';
import { withScenario } from './with-scenario.ts';

/** Ends the step. A telling of null stands for "Something else". */
export function useChooseScenario(): (telling: Telling | null, road: RoadKind | null) => void {
  const language = useLanguage();
  const { edit } = useEditor();
  const goOn = useContinue('scenario');
  return (telling, road) => {
    edit((document) => withScenario(document, telling, road, language));
    goOn();
  };
}
