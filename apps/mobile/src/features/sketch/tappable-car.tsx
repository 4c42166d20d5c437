import {
  circle,
  DAMAGE_DIAGRAM,
  DAMAGE_ZONES,
  damageDiagram,
  IMPACT_POINTS,
  IMPACT_SPOTS,
  type DamageZone,
  type ImpactPoint,
  type PartySection,
  type Point,
  type Role,
} from '@tutanak/domain';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';
import { Picture, Touchable } from '../../ui/index.ts';

// Screen points for each unit of the diagram.
const SCALE = 1.25;
const RING_DISTANCE = 26;
const RING_TARGET = 39;

type Area = Point & { width: number; height: number };

const ZONE_AREAS: Record<DamageZone, Area> = {
  front: { x: 100, y: 68, width: 84, height: 46 },
  rear: { x: 100, y: 205, width: 84, height: 42 },
  left: { x: 64, y: 137, width: 39, height: 92 },
  right: { x: 136, y: 137, width: 39, height: 92 },
  roof: { x: 100, y: 140, width: 39, height: 80 },
};

const RINGS = IMPACT_POINTS.filter((point) => point !== 'roof').map((point) => {
  const { x, y, rotation } = IMPACT_SPOTS[point];
  const angle = (rotation * Math.PI) / 180;
  return {
    point,
    x: DAMAGE_DIAGRAM.width / 2 + x + RING_DISTANCE * Math.sin(angle),
    y: DAMAGE_DIAGRAM.height / 2 + y - RING_DISTANCE * Math.cos(angle),
    width: RING_TARGET,
    height: RING_TARGET,
  };
});

interface TappableCarProps {
  role: Role;
  section: PartySection;
  onZone: (zone: DamageZone) => void;
  onImpact: (point: ImpactPoint) => void;
}

/** Hidden from screen readers, which get the plain buttons beneath it instead. */
export function TappableCar({ role, section, onZone, onImpact }: TappableCarProps): ReactNode {
  const car = damageDiagram(role, section);
  const rings = RINGS.filter(({ point }) => point !== section.impactPoint).map((ring) =>
    circle(ring, 7, { stroke: '#6F6574', strokeWidth: 1.5 }),
  );
  return (
    <View aria-hidden style={{ width: car.width * SCALE, alignSelf: 'center' }}>
      <Picture drawing={{ ...car, shapes: [...rings, ...car.shapes] }} />
      {RINGS.map((ring) => (
        <Touchable key={ring.point} style={over(ring)} onPress={() => onImpact(ring.point)} />
      ))}
      {DAMAGE_ZONES.map((zone) => (
        <Touchable key={zone} style={over(ZONE_AREAS[zone])} onPress={() => onZone(zone)} />
      ))}
    </View>
  );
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
