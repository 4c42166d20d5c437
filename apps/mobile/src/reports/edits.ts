import {
  formatPartyField,
  isSame,
  parsePartyField,
  type PartyField,
  type PartySection,
  type Scene,
} from '@tutanak/domain';
import { isLent, type ReportDocument } from './document.ts';
import { withGuest } from './handover.ts';
import { ownSection, shownReport } from './shown-report.ts';

export function withSceneEdit(document: ReportDocument, change: Partial<Scene>): ReportDocument {
  const { scene } = shownReport(document);
  const value = { ...scene, ...change };
  if (isSame(value, scene)) return document;
  return { ...document, unsent: { ...document.unsent, scene: { seq: document.seq, value } } };
}

export function withPartyEdit(
  document: ReportDocument,
  change: Partial<PartySection>,
): ReportDocument {
  const section = ownSection(document);
  const value = { ...section, ...change };
  const halfTyped = Object.fromEntries(
    Object.entries(document.halfTyped).filter(([field]) => !(field in change)),
  );
  if (isSame(value, section)) return { ...document, halfTyped };
  if (isLent(document)) return withGuest({ ...document, halfTyped }, { section: value });
  return {
    ...document,
    halfTyped,
    unsent: { ...document.unsent, party: { seq: document.seq, value } },
  };
}

export function withTyping(
  document: ReportDocument,
  field: PartyField,
  text: string,
): ReportDocument {
  const parsed = parsePartyField(field, text, ownSection(document));
  if (parsed.ok) return withPartyEdit(document, { [field]: parsed.value });
  const emptied = withPartyEdit(document, { [field]: '' });
  return { ...emptied, halfTyped: { ...emptied.halfTyped, [field]: text } };
}

/** The plate's rule changes with this, so what was typed is read again. */
export function withForeignPlate(document: ReportDocument, foreignPlate: boolean): ReportDocument {
  const change = foreignPlate
    ? { foreignPlate }
    : { foreignPlate, plateCountry: '', greenCardNo: '' };
  return withTyping(withPartyEdit(document, change), 'plate', fieldText(document, 'plate'));
}

export function fieldText(document: ReportDocument, field: PartyField): string {
  return document.halfTyped[field] ?? formatPartyField(field, ownSection(document)[field]);
}
