import { redraft, type Language, type ScenarioChoice } from '@tutanak/domain';
import type { ReportDocument } from '../../reports/document.ts';
import { withPartyEdit, withSceneEdit } from '../../reports/edits.ts';
import { ownSection, shownReport } from '../../reports/shown-report.ts';

/** Drafts this driver's own section from a scenario. Driver A's choice also sets the road. */
export function withScenario(
  document: ReportDocument,
  choice: ScenarioChoice | null,
  language: Language,
): ReportDocument {
  const { statement, ...draft } = redraft(ownSection(document), choice, language);
  // A statement that is too long is empty in the section, though the driver has typed it.
  const isTyping = 'statement' in document.halfTyped;
  const drafted = withPartyEdit(document, isTyping ? draft : { ...draft, statement });
  return choice && draft.car && shownReport(document).holderRole === 'A'
    ? withSceneEdit(drafted, { layout: draft.car.layout })
    : drafted;
}
