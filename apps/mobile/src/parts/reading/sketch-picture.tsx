import type { Drawing } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture, RADIUS } from '../../ui/index.ts';

interface SketchPictureProps {
  drawing: Drawing;
  label?: string;
}

export function SketchPicture({ drawing, label }: SketchPictureProps): ReactNode {
  return (
    <View style={styles.frame}>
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
});
