import { path, type Drawing, type Shape } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Picture } from '../../ui/index.ts';

const INK = '#5B1F52';
const FAINT = '#CDB8CA';

function line(x: number, y: number, length: number): Shape {
  return path(`M${x} ${y} h${length}`, { stroke: FAINT, strokeWidth: 5 });
}

function markedField(name: string, y: number): Shape[] {
  return [
    path(`M86 ${y - 10} h104 v20 h-104 Z`, { fill: '#FFFFFF', stroke: INK, strokeWidth: 2 }),
    { kind: 'label', text: name, x: 103, y, size: 14, fill: INK },
    path(`M124 ${y} h56`, { stroke: INK, strokeWidth: 5 }),
  ];
}

const FRONT_OF_CARD: Drawing = {
  width: 240,
  height: 138,
  shapes: [
    path('M11 1 H229 q10 0 10 10 V127 q0 10 -10 10 H11 q-10 0 -10 -10 V11 q0 -10 10 -10 Z', {
      fill: '#F6E6EE',
      stroke: FAINT,
      strokeWidth: 1.5,
    }),
    path('M12 10 h34 v20 h-34 Z', { fill: '#0B3C9C' }),
    { kind: 'label', text: 'TR', x: 29, y: 20, size: 12, fill: '#FFFFFF' },
    { kind: 'label', text: 'SÜRÜCÜ BELGESİ', x: 140, y: 20, size: 12, fill: INK },
    path('M12 44 h60 v78 h-60 Z', { fill: '#FFFFFF' }),
    path('M42 58 a13 15 0 1 0 0.1 0 Z M18 122 q0 -28 24 -28 t24 28 Z', { fill: FAINT }),
    line(89, 42, 80),
    line(89, 54, 110),
    ...markedField('4a.', 76),
    line(89, 96, 70),
    ...markedField('5.', 116),
  ],
};

/** Shows where the two typed values stand on the card. */
export function LicencePicture(): ReactNode {
  return (
    <View style={{ width: 190, alignSelf: 'center' }}>
      <Picture drawing={FRONT_OF_CARD} />
    </View>
  );
}
