import { coverOfVehicle, dayInIstanbul, type VehicleCover } from '@tutanak/domain';
import { usePolicies } from '../../parts/policies/use-policies.ts';
import { useDocument, useReport } from '../../parts/report/use-report.ts';
import { ownerOf } from '../../reports/shown-report.ts';

/** This driver's policies on the car that they drove, on the day of the accident. */
export function useOwnCover(): VehicleCover {
  const plate = useDocument((document) => ownerOf(document).section.plate);
  return coverOfVehicle(usePolicies().data, plate, dayInIstanbul(useReport().scene.occurredAt));
}
