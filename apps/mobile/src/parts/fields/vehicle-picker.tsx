import {
  BLANK_VEHICLE,
  coversDay,
  formatPlate,
  vehicleChoices,
  type Day,
  type VehicleDetails,
} from '@tutanak/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSession } from '../../session/use-session.ts';
import { Choice, List, Plate, Text } from '../../ui/index.ts';
import { usePolicies } from '../policies/use-policies.ts';

export function useVehicleChoices(day: Day): VehicleDetails[] {
  const policies = usePolicies().data?.policies ?? [];
  const remembered = useStore(useSession().savedDetails.state, ({ details }) => details.vehicles);
  return vehicleChoices(policies, remembered, day);
}

interface VehiclePickerProps {
  vehicles: VehicleDetails[];
  day: Day;
  /** Undefined stands for "Another vehicle", and picking that gives a blank one. */
  picked: VehicleDetails | undefined;
  onPick: (vehicle: VehicleDetails) => void;
}

export function VehiclePicker({ vehicles, day, picked, onPick }: VehiclePickerProps): ReactNode {
  const { t } = useTranslation();
  if (vehicles.length === 0) return null;
  return (
    <List>
      {vehicles.map((vehicle) => {
        const about = [`${vehicle.make} ${vehicle.model}`, vehicle.insurerName]
          .filter(Boolean)
          .join(' · ');
        const warning = coversDay(vehicle, day) ? '' : t('details.notCovered');
        return (
          <Choice
            key={vehicle.plate}
            role="radio"
            label={`${formatPlate(vehicle.plate)} ${about} ${warning}`.trim()}
            checked={vehicle.plate === picked?.plate}
            onPress={() => vehicle.plate !== picked?.plate && onPick(vehicle)}
          >
            <Plate plate={vehicle.plate} foreign={vehicle.foreignPlate} />
            <Text variant="caption" colour="muted">
              {about}
            </Text>
            {warning !== '' && (
              <Text variant="label" colour="warning">
                {warning}
              </Text>
            )}
          </Choice>
        );
      })}
      <Choice
        role="radio"
        label={t('details.anotherVehicle')}
        checked={!picked}
        onPress={() => picked && onPick(BLANK_VEHICLE)}
      />
    </List>
  );
}
