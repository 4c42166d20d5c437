import { chosenRoad, type RoadKind } from '@tutanak/domain';
import { useDocument } from '../../parts/report/use-report.ts';
import { ownSection, shownReport } from '../../reports/shown-report.ts';

/** The road that outlasts a change of picture. */
export function useChosenRoad(): RoadKind | null {
  return useDocument((document) => {
    const { scene, holderRole } = shownReport(document);
    return holderRole === 'A' ? chosenRoad(scene.road, ownSection(document).scenario) : scene.road;
  });
}
