import { SKETCH_SIZE, type Drawing } from '@tutanak/domain';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture, RADIUS } from '../../ui/index.ts';
import { MovableCar, type MovableCarProps } from './movable-car.tsx';

interface SketchBoardProps extends Omit<MovableCarProps, 'scale'> {
  /** The road and the other driver's car. */
  under: Drawing;
  /** The point of impact. */
  over: Drawing;
}

/** Hidden from screen readers, which get the plain buttons beneath it instead. */
export function SketchBoard({ under, over, ...car }: SketchBoardProps): ReactNode {
  const [width, setWidth] = useState(0);
  return (
    <View
      aria-hidden
      style={styles.board}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
    >
      <Picture drawing={under} />
      {width > 0 && <MovableCar {...car} scale={width / SKETCH_SIZE} />}
      <View style={[StyleSheet.absoluteFill, styles.untouchable]}>
        <Picture drawing={over} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  board: {
    width: '100%',
    maxWidth: 480,
    alignSelf: 'center',
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  untouchable: { pointerEvents: 'none' },
});
