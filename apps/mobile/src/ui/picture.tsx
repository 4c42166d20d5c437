import type { Drawing, Shape } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { G, Path, Text } from 'react-native-svg';
import { TYPE } from './theme.ts';

// From the middle of a capital letter down to its baseline, as a share of the font size.
const BASELINE_DROP = 0.35;

/** Draws as wide as its parent. With no label it is decoration, which screen readers skip. */
export function Picture({ drawing, label }: { drawing: Drawing; label?: string }): ReactNode {
  const { width, height, shapes } = drawing;
  return (
    <View
      role="img"
      accessible={Boolean(label)}
      aria-hidden={!label}
      aria-label={label}
      style={{ width: '100%', aspectRatio: width / height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        {shapes.map(drawShape)}
      </Svg>
    </View>
  );
}

function drawShape(shape: Shape, key: number): ReactNode {
  switch (shape.kind) {
    case 'group':
      return (
        <G
          key={key}
          transform={`translate(${shape.x} ${shape.y}) rotate(${shape.rotation}) scale(${shape.scale})`}
        >
          {shape.shapes.map(drawShape)}
        </G>
      );
    case 'label':
      return (
        <Text
          key={key}
          x={shape.x}
          y={shape.y + shape.size * BASELINE_DROP}
          fill={shape.fill}
          fontSize={shape.size}
          fontFamily={TYPE.heading.fontFamily}
          textAnchor="middle"
        >
          {shape.text}
        </Text>
      );
    case 'path':
      return (
        <Path
          key={key}
          d={shape.d}
          fill={shape.fill ?? 'none'}
          stroke={shape.stroke}
          strokeWidth={shape.strokeWidth}
          strokeDasharray={shape.dash}
          strokeLinecap="round"
          strokeLinejoin="round"
          opacity={shape.opacity}
        />
      );
  }
}
