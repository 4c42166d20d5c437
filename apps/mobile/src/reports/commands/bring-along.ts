import {
  BLANK_DRIVER,
  BLANK_SECTION,
  BLANK_VEHICLE,
  isSame,
  isSameAccident,
  pick,
  type PartySection,
} from '@tutanak/domain';
import { copyOwnMedia } from '../copy-own-media.ts';
import { withPartyEdit } from '../edits.ts';
import { prefilledSection } from '../joining.ts';
import type { ListedReport } from '../report-list.ts';
import { ReportStore } from '../report-store.ts';
import { ownSection, shownReport, type ShownReport } from '../shown-report.ts';
import { afterAskingFor } from '../transitions.ts';
import type { CommandContext } from './context.ts';

type Field = keyof PartySection;

/** Fields that only make sense together. */
const GROUPS: Field[][] = [
  Object.keys(BLANK_DRIVER) as Field[],
  Object.keys(BLANK_VEHICLE) as Field[],
  ['scenario', 'scenarioAnswer', 'drafted', 'circumstances', 'damageZones', 'impactPoint', 'car'],
  ['statement'],
  ['speedKmh', 'brakeMarkMetres'],
  ['witnesses'],
];

/** A report that this driver began alone on this phone, at about the time of the one they joined. */
export function findOwnStart(reports: ReportStore, joined: ShownReport): ListedReport | undefined {
  if (joined.myRole === 'A') return undefined;
  return reports.list
    .getState()
    .filter(
      ({ state, vehicles }) =>
        ['draft', 'awaiting_party_b'].includes(state) && vehicles.length === 1,
    )
    .filter(({ occurredAt }) => isSameAccident(occurredAt, joined.scene.occurredAt))
    .find(({ id }) => reports.get(id)?.ending === null);
}

/** Moves the driver's work into the report that they joined, and withdraws their own. */
export async function bringAlong(
  context: CommandContext,
  ownId: string,
  joinedId: string,
): Promise<void> {
  const { reports, known } = context;
  await copyOwnMedia(context, ownId, joinedId);
  const own = reports.get(ownId);
  if (!own) return;

  reports.edit(joinedId, (joined) => {
    const untouched = prefilledSection(known, shownReport(joined).scene);
    const holds = (section: PartySection, other: PartySection, group: Field[]): boolean =>
      isSame(pick(section, group), pick(other, group));
    // Whatever the driver has written since joining is newer, and stays.
    const brought = GROUPS.filter(
      (group) =>
        holds(ownSection(joined), untouched, group) &&
        !holds(ownSection(own), BLANK_SECTION, group),
    ).flat();
    const halfTyped = Object.entries(own.halfTyped).filter(([field]) =>
      brought.includes(field as Field),
    );
    const edited = withPartyEdit(joined, pick(ownSection(own), brought));
    return { ...edited, halfTyped: { ...Object.fromEntries(halfTyped), ...joined.halfTyped } };
  });
  reports.edit(ownId, (document) => afterAskingFor(document, { kind: 'withdraw' }));
}
