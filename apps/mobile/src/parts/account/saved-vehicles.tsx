import { formatPlate, type VehicleDetails } from '@tutanak/domain';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useSession } from '../../session/use-session.ts';
import { Card, Column, IconButton, Inline, Plate, Section, Text } from '../../ui/index.ts';
import { useAsk } from '../use-ask.ts';

export function SavedVehicles(): ReactNode {
  const { t } = useTranslation();
  const vehicles = useStore(useSession().savedDetails.state, ({ details }) => details.vehicles);
  if (vehicles.length === 0) return null;
  return (
    <Section title={t('policies.savedVehicles')}>
      {vehicles.map((vehicle) => (
        <SavedVehicle key={vehicle.plate} vehicle={vehicle} />
      ))}
    </Section>
  );
}

function SavedVehicle({ vehicle }: { vehicle: VehicleDetails }): ReactNode {
  const { t } = useTranslation();
  const ask = useAsk();
  const { savedDetails } = useSession();
  const policy = [vehicle.insurerName, vehicle.policyNo].filter(Boolean).join(' · ');
  const plate = formatPlate(vehicle.plate);

  async function remove(): Promise<void> {
    if (await ask(t('licence.removeVehicle', { returnObjects: true, plate })))
      savedDetails.change({ removedPlates: [vehicle.plate] });
  }

  return (
    <Card>
      <Inline>
        <Column fill>
          <Inline wrap>
            <Plate plate={vehicle.plate} foreign={vehicle.foreignPlate} />
            <Text variant="strong">
              {vehicle.make} {vehicle.model}
            </Text>
          </Inline>
          {policy !== '' && (
            <Text variant="caption" colour="muted">
              {policy}
            </Text>
          )}
        </Column>
        <IconButton icon={Trash} label={`${t('common.remove')}: ${plate}`} onPress={remove} />
      </Inline>
    </Card>
  );
}
