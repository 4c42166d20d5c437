import type { Drawing } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture, RADIUS } from '../../ui/index.ts';

interface SketchPictureProps {
  drawing: Drawing;
  label?: string;
  /** Leaves room on the screen for a question beneath it. */
  small?: boolean;
}

export function SketchPicture({ drawing, label, small = false }: SketchPictureProps): ReactNode {
  return (
    <View style={[styles.frame, small && styles.small]}>
      <Picture drawing={drawing} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: '100%',
    maxWidth: 420,
    alignSelf: 'center',
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  small: { width: '68%' },
});
