import { qrDrawing } from '@tutanak/domain';
import { useMemo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Picture } from './picture.tsx';
import { RADIUS } from './theme.ts';

export function QrCode({ text, label }: { text: string; label: string }): ReactNode {
  const drawing = useMemo(() => qrDrawing(text), [text]);
  return (
    <View style={styles.frame}>
      <Picture drawing={drawing} label={label} />
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: 232, alignSelf: 'center', borderRadius: RADIUS, overflow: 'hidden' },
});
