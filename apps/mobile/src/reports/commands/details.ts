import {
  BLANK_DRIVER,
  BLANK_VEHICLE,
  dayInIstanbul,
  followNumber,
  insurerCodeOf,
  vehicleDetailsOf,
  type PartyField,
  type Registration,
  type VehicleDetails,
  type VehicleLookup,
} from '@tutanak/domain';
import { isLent, isSignedOutDraft, type ReportDocument } from '../document.ts';
import { fieldText, withPartyEdit, withTyping } from '../edits.ts';
import { ownSection, shownReport } from '../shown-report.ts';
import type { CommandContext } from './context.ts';

export function typeField(
  context: CommandContext,
  id: string,
  field: PartyField,
  text: string,
): void {
  const { reports, clock } = context;
  reports.edit(id, (document) => {
    const typed = withTyping(document, field, text, dayInIstanbul(clock.now()));
    if (field === 'insurerName')
      return withPartyEdit(typed, { insurerCode: insurerCodeOf(ownSection(typed).insurerName) });
    if (field !== 'plate' && field !== 'policyNo') return typed;
    return withPartyEdit(
      typed,
      followNumber(
        ownSection(document),
        field,
        ownSection(typed)[field],
        knownVehicles(context, document),
      ),
    );
  });

  // So the next report has the latest, however this one is left.
  const document = reports.get(id);
  if (document && field in BLANK_DRIVER && !isLent(document) && !(field in document.halfTyped)) {
    context.known.remember({ driver: { [field]: ownSection(document)[field] } });
  }
}

/** The plate's rule changes with this, so what was typed is read again. */
export function markPlateAsForeign(
  context: CommandContext,
  id: string,
  foreignPlate: boolean,
): void {
  const change = foreignPlate
    ? { foreignPlate }
    : { foreignPlate, plateCountry: '', greenCardNo: '' };
  context.reports.edit(id, (document) => withPartyEdit(document, change));
  const document = context.reports.get(id);
  if (document) typeField(context, id, 'plate', fieldText(document, 'plate'));
}

/** A guest is shown none of the owner's. */
function knownVehicles({ known }: CommandContext, document: ReportDocument): VehicleDetails[] {
  return isLent(document)
    ? []
    : known.vehicles(dayInIstanbul(shownReport(document).scene.occurredAt));
}

export function chooseVehicle(context: CommandContext, id: string, vehicle: VehicleDetails): void {
  // What was typed for another car is not lost: it becomes one of the choices.
  rememberVehicle(context, id);
  context.reports.edit(id, (document) => withPartyEdit(document, vehicle));
}

export function rememberVehicle({ reports, known }: CommandContext, id: string): void {
  const document = reports.get(id);
  if (!document || isLent(document) || ownSection(document).plate === '') return;
  known.remember({ vehicles: [vehicleDetailsOf(ownSection(document))] });
}

/** Fills in somebody else's car from its certificate. The plate is kept even if the look-up fails. */
export async function lookUpVehicle(
  { api, reports }: CommandContext,
  id: string,
  registration: Registration,
): Promise<VehicleLookup['kind']> {
  const { plate } = registration;
  reports.edit(id, (document) =>
    ownSection(document).plate === plate
      ? document
      : withPartyEdit(document, { ...BLANK_VEHICLE, plate }),
  );
  const document = reports.get(id);
  if (!document || isSignedOutDraft(document)) return 'not_offered';

  const answer = await api.lookUpVehicle(
    registration,
    dayInIstanbul(shownReport(document).scene.occurredAt),
  );
  if ('vehicle' in answer) {
    reports.edit(id, (current) =>
      ownSection(current).plate === plate ? withPartyEdit(current, answer.vehicle) : current,
    );
  }
  return answer.kind;
}
