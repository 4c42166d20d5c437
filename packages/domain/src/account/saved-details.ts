import { BLANK_DRIVER, type DriverDetails, type VehicleDetails } from '../report/party.ts';

export const MAX_SAVED_VEHICLES = 10;

/** What a driver types once and finds filled in from then on. Vehicles are last used first. */
export interface SavedDetails {
  driver: DriverDetails;
  vehicles: VehicleDetails[];
}

export const NO_SAVED_DETAILS: SavedDetails = { driver: BLANK_DRIVER, vehicles: [] };

/** Only what changed travels, so that two phones do not undo each other. */
export interface DetailsChange {
  driver: Partial<DriverDetails>;
  /** Last used first. */
  vehicles: VehicleDetails[];
  removedPlates: string[];
}

export const NO_CHANGE: DetailsChange = { driver: {}, vehicles: [], removedPlates: [] };

/** It also folds a later change into an earlier one. */
export function withChange<Details extends Omit<DetailsChange, 'removedPlates'>>(
  details: Details,
  change: DetailsChange,
): Details {
  const replaced = [...change.removedPlates, ...change.vehicles.map(({ plate }) => plate)];
  const kept = details.vehicles.filter(({ plate }) => !replaced.includes(plate));
  return {
    ...details,
    driver: { ...details.driver, ...change.driver },
    vehicles: [...change.vehicles, ...kept].slice(0, MAX_SAVED_VEHICLES),
  };
}
