import {
  asVehicleKind,
  formatPartyField,
  isSame,
  MAX_STATEMENT_LENGTH,
  parseTypedField,
  parseTypedName,
  pick,
  type Day,
  type PartyField,
  type PartySection,
  type Scene,
} from '@tutanak/domain';
import {
  halfTypedOf,
  isLent,
  type Draft,
  type HalfTyped,
  type ReportDocument,
} from './document.ts';
import { withGuest } from './one-phone.ts';
import { ownerOf, ownSection, shownReport } from './shown-report.ts';
import { withDraft } from './transitions.ts';

export function withSceneEdit(document: ReportDocument, change: Partial<Scene>): ReportDocument {
  const { scene } = shownReport(document);
  const value = { ...scene, ...change };
  if (isSame(value, scene) || isFrozen(document)) return document;
  return { ...document, unsent: { ...document.unsent, scene: { seq: document.seq, value } } };
}

/** It changes the section of whoever is holding the phone. */
export function withPartyEdit(
  document: ReportDocument,
  change: Partial<PartySection>,
): ReportDocument {
  const section = ownSection(document);
  const { vehicleKind = section.vehicleKind } = change;
  const value = {
    ...section,
    ...(vehicleKind !== section.vehicleKind && asVehicleKind(section, vehicleKind)),
    ...change,
  };
  const stillHalfTyped = Object.entries(halfTypedOf(document)).filter(
    ([field]) => !(field in change),
  );
  const tidied = withHalfTyped(document, Object.fromEntries(stillHalfTyped));
  if (isSame(value, section) || isFrozen(document)) return tidied;
  if (isLent(document)) return withGuest(tidied, { section: value });
  return { ...tidied, unsent: { ...document.unsent, party: { seq: document.seq, value } } };
}

export function withTyping(
  document: ReportDocument,
  field: PartyField,
  text: string,
  today: Day,
): ReportDocument {
  const parsed = parseTypedField(field, text, { ...ownSection(document), today });
  if (parsed.ok) return withPartyEdit(document, { [field]: parsed.value });
  // The other driver goes on seeing as much of a statement as fits.
  const start = Array.from(text.normalize('NFC')).slice(0, MAX_STATEMENT_LENGTH).join('');
  const stored =
    field === 'statement'
      ? withTyping(document, field, start, today)
      : withPartyEdit(document, { [field]: '' });
  return withHalfTyped(stored, { ...halfTypedOf(stored), [field]: text });
}

export function fieldText(document: ReportDocument, field: PartyField): string {
  return halfTypedOf(document)[field] ?? formatPartyField(field, ownSection(document)[field]);
}

/** Who a guest, or a driver who is not signed in, says that they are. */
export function withIdentity(
  document: ReportDocument,
  change: Partial<Draft['driver']>,
): ReportDocument {
  return isLent(document) ? withGuest(document, change) : withOwner(document, change);
}

export function withOwner(
  document: ReportDocument,
  change: Partial<Draft['driver']>,
): ReportDocument {
  return withDraft(document, {
    driver: { ...pick(ownerOf(document), ['fullName', 'maskedId']), ...change },
  });
}

export function withTypedName(document: ReportDocument, text: string): ReportDocument {
  const parsed = parseTypedName(text);
  const { fullName, ...others } = halfTypedOf(document);
  const named = withIdentity(document, { fullName: parsed.ok ? parsed.value : '' });
  return withHalfTyped(named, parsed.ok ? others : { ...others, fullName: text });
}

function withHalfTyped(document: ReportDocument, halfTyped: HalfTyped): ReportDocument {
  return isLent(document) ? withGuest(document, { halfTyped }) : { ...document, halfTyped };
}

/** A late answer, from the geocoder for one, must not change what both have signed. */
function isFrozen({ onePhone }: ReportDocument): boolean {
  return 'version' in onePhone;
}
