import {
  circle,
  DAMAGE_DIAGRAM,
  DAMAGE_ZONES,
  damageDiagram,
  hasPart,
  IMPACT_POINTS,
  impactSpot,
  turned,
  type DamageZone,
  type ImpactPoint,
  type PartySection,
  type Point,
  type Role,
  type VehicleKind,
} from '@tutanak/domain';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Picture, Touchable } from '../../ui/index.ts';

// Screen points for each unit of the diagram.
const SCALE = 1.25;
const RING_DISTANCE = 26;
const TARGET = 39;

type Area = Point & { width: number; height: number };

export interface DamageProps {
  section: PartySection;
  onZone: (zone: DamageZone) => void;
  onImpact: (point: ImpactPoint) => void;
}

/** Hidden from screen readers, which get the plain buttons beneath it instead. */
export function TappableCar({
  role,
  section,
  onZone,
  onImpact,
}: DamageProps & { role: Role }): ReactNode {
  const { vehicleKind, impactPoint } = section;
  const car = damageDiagram(role, section);
  const ringed = IMPACT_POINTS.filter((point) => point !== 'roof');
  const rings = ringed
    .filter((point) => point !== impactPoint)
    .map((point) =>
      circle(ringArea(point, vehicleKind), 7, { stroke: '#6F6574', strokeWidth: 1.5 }),
    );
  return (
    <View aria-hidden style={{ width: car.width * SCALE, alignSelf: 'center' }}>
      <Picture drawing={{ ...car, shapes: [...rings, ...car.shapes] }} />
      {ringed.map((point) => (
        <Touchable
          key={point}
          style={over(ringArea(point, vehicleKind))}
          onPress={() => onImpact(point)}
        />
      ))}
      {DAMAGE_ZONES.filter((zone) => hasPart(vehicleKind, zone)).map((zone) => (
        <Touchable
          key={zone}
          style={over(zoneArea(zone, vehicleKind))}
          onPress={() => onZone(zone)}
        />
      ))}
    </View>
  );
}

function zoneArea(zone: DamageZone, kind: VehicleKind | null): Area {
  const toSide = impactSpot('right', kind).x - 4;
  return {
    front: { x: 100, y: 68, width: 2 * toSide + 12, height: 46 },
    rear: { x: 100, y: 205, width: 2 * toSide + 12, height: 42 },
    left: { x: 100 - toSide, y: 137, width: TARGET, height: 92 },
    right: { x: 100 + toSide, y: 137, width: TARGET, height: 92 },
    roof: { x: 100, y: 140, width: TARGET, height: 80 },
  }[zone];
}

function ringArea(point: ImpactPoint, kind: VehicleKind | null): Area {
  const { x, y, rotation } = impactSpot(point, kind);
  const outwards = turned({ x: 0, y: -RING_DISTANCE }, rotation);
  return {
    x: DAMAGE_DIAGRAM.width / 2 + x + outwards.x,
    y: DAMAGE_DIAGRAM.height / 2 + y + outwards.y,
    width: TARGET,
    height: TARGET,
  };
}

function over({ x, y, width, height }: Area): ViewStyle {
  return {
    position: 'absolute',
    left: (x - width / 2) * SCALE,
    top: (y - height / 2) * SCALE,
    width: width * SCALE,
    height: height * SCALE,
  };
}
