import { BLANK_DRIVER, type DriverDetails, type VehicleDetails } from '../report/party.ts';

export const MAX_SAVED_VEHICLES = 10;

/** What a driver types once and finds filled in from then on. Vehicles are last used first. */
export interface SavedDetails {
  driver: DriverDetails;
  vehicles: VehicleDetails[];
}

export const NO_SAVED_DETAILS: SavedDetails = { driver: BLANK_DRIVER, vehicles: [] };

export function withVehicle(saved: SavedDetails, vehicle: VehicleDetails): SavedDetails {
  const others = saved.vehicles.filter(({ plate }) => plate !== vehicle.plate);
  return { ...saved, vehicles: [vehicle, ...others].slice(0, MAX_SAVED_VEHICLES) };
}
