import { redraft, type Language, type RoadKind, type Telling } from '@tutanak/domain';
import type { ReportDocument } from '../../reports/document.ts';
import { withPartyEdit, withSceneEdit } from '../../reports/edits.ts';
import { ownSection, shownReport } from '../../reports/shown-report.ts';

/** Drafts this driver's own section from a scenario. Driver A's choice also sets the road. */
export function withScenario(
  document: ReportDocument,
  telling: Telling | null,
  road: RoadKind | null,
  language: Language,
): ReportDocument {
  const account = redraft(ownSection(document), telling);
  const drafted = withPartyEdit(document, { ...account, language });
  const { holderRole, scene } = shownReport(document);
  if (holderRole === 'B') return drafted;
  const layout = telling && account.car ? account.car.layout : scene.layout;
  return withSceneEdit(drafted, { layout, road });
}
