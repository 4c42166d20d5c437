import type { Drawing } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Picture, RADIUS } from '../../../ui/index.ts';

interface SketchPictureProps {
  drawing: Drawing;
  label?: string;
  /** Leaves room on the screen for a question beneath it. */
  small?: boolean;
}

export function SketchPicture({ drawing, label, small = false }: SketchPictureProps): ReactNode {
  const { height } = useWindowDimensions();
  return (
    <View style={[styles.frame, { maxWidth: height * (small ? 0.32 : 0.5) }]}>
      <Picture drawing={drawing} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '100%', alignSelf: 'center', borderRadius: RADIUS, overflow: 'hidden' },
});
