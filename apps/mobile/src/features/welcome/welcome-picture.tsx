import {
  carShapes,
  group,
  path,
  ROLE_COLOURS,
  type Drawing,
  type Role,
  type Shape,
} from '@tutanak/domain';
import type { ReactNode } from 'react';
import { Picture } from '../../ui/index.ts';

function car(role: Role, x: number, y: number, rotation: number): Shape[] {
  const { fill, onFill } = ROLE_COLOURS[role];
  return [
    group({ x, y, rotation, scale: 0.62 }, carShapes(fill)),
    { kind: 'label', text: role, x: x - 8, y, size: 20, fill: onFill },
  ];
}

const TWO_CARS: Drawing = {
  width: 340,
  height: 104,
  shapes: [
    path('M2 6 H338 M2 98 H338', {
      stroke: '#FFFFFF',
      strokeWidth: 3,
      dash: [20, 19],
      opacity: 0.35,
    }),
    ...car('B', 112, 54, 90),
    ...car('A', 226, 50, 84),
    path('M169 26 v-9 M158 27 l-5 -7 M180 25 l5 -7', { stroke: '#FFFFFF', strokeWidth: 2.5 }),
  ],
};

export function WelcomePicture(): ReactNode {
  return <Picture drawing={TWO_CARS} />;
}
