import type { Drawing } from '@tutanak/domain';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Picture, RADIUS, SPACE, useColours } from '../../../ui/index.ts';

/** A drawing on the light ground that it has in the PDF. */
export function PaperPicture({ drawing, label }: { drawing: Drawing; label: string }): ReactNode {
  const { paper } = useColours();
  return (
    <View style={{ backgroundColor: paper, borderRadius: RADIUS, paddingVertical: SPACE.sm }}>
      <Picture drawing={drawing} label={label} />
    </View>
  );
}
