/** A van may be a minibus, and a lorry a bus. */
export const VEHICLE_KINDS = ['car', 'motorcycle', 'van', 'lorry'] as const;
export type VehicleKind = (typeof VEHICLE_KINDS)[number];
