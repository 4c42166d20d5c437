import {
  MAX_SIGNATURE_POINTS,
  SIGNATURE_BOX,
  signatureDrawing,
  type Point,
  type Strokes,
} from '@tutanak/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import { clamp } from 'react-native-reanimated';
import { Picture, RADIUS, SPACE, useColours } from '../../ui/index.ts';

interface SignaturePadProps {
  signature: Strokes;
  onChange: (change: (signature: Strokes) => Strokes) => void;
}

export function SignaturePad({ signature, onChange }: SignaturePadProps): ReactNode {
  const { t } = useTranslation();
  const colours = useColours();
  const [scale, setScale] = useState(1);

  function draw({ x, y }: Point, stroke: 'new' | 'same'): void {
    const point: [number, number] = [
      clamp(Math.round(x / scale), 0, SIGNATURE_BOX.width),
      clamp(Math.round(y / scale), 0, SIGNATURE_BOX.height),
    ];
    onChange((strokes) => {
      if (strokes.flat().length >= MAX_SIGNATURE_POINTS) return strokes;
      if (stroke === 'new') return [...strokes, [point]];
      return [...strokes.slice(0, -1), [...(strokes.at(-1) ?? []), point]];
    });
  }

  // With no distance to wait for, it wins over the scroll view around it.
  const pen = usePanGesture({
    minDistance: 0,
    maxPointers: 1,
    runOnJS: true,
    onBegin: (touch) => draw(touch, 'new'),
    onUpdate: (touch) => draw(touch, 'same'),
  });

  return (
    <GestureDetector gesture={pen}>
      <View
        accessible
        aria-label={t('signature.pad')}
        accessibilityHint={t('signature.padHint')}
        onLayout={({ nativeEvent }) => setScale(nativeEvent.layout.width / SIGNATURE_BOX.width)}
        style={[styles.pad, { backgroundColor: colours.paper, borderColor: colours.outline }]}
      >
        <View style={[styles.line, { backgroundColor: colours.outline }]} />
        <Picture drawing={signatureDrawing(signature)} />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // Clear of the edges from which a stroke is Android's Back.
  pad: { marginHorizontal: SPACE.lg, borderRadius: RADIUS, borderWidth: 1.5 },
  line: { position: 'absolute', left: '8%', right: '8%', bottom: '22%', height: 1 },
});
