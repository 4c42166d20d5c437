import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  GestureDetector,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { SPACE } from '../../../ui/index.ts';
import { OverlayButton } from '../overlay-button.tsx';

const WHOLE = { scale: 1, x: 0, y: 0 };
const BUTTON_SCALE = 2.5;
const MAX_SCALE = 5;

/** Fills its parent, and can be pinched and dragged to read a plate or see a scratch. */
export function Zoomable({ children }: { children: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const [frame, setFrame] = useState({ width: 0, height: 0 });
  const [view, setView] = useState(WHOLE);
  const zoomed = view.scale > 1;

  function move(scaleBy: number, right: number, down: number): void {
    setView((before) => {
      const scale = Math.min(Math.max(before.scale * scaleBy, 1), MAX_SCALE);
      const x = within(before.x + right, (frame.width * (scale - 1)) / 2);
      const y = within(before.y + down, (frame.height * (scale - 1)) / 2);
      return { scale, x, y };
    });
  }

  const pinch = usePinchGesture({
    disableReanimated: true,
    onUpdate: ({ scaleChange }) => move(scaleChange, 0, 0),
  });
  const drag = usePanGesture({
    enabled: zoomed,
    disableReanimated: true,
    onUpdate: ({ changeX, changeY }) => move(1, changeX, changeY),
  });
  const gesture = useSimultaneousGestures(pinch, drag);
  const transform = [{ translateX: view.x }, { translateY: view.y }, { scale: view.scale }];

  return (
    <View
      style={StyleSheet.absoluteFill}
      onLayout={({ nativeEvent }) => setFrame(nativeEvent.layout)}
    >
      <GestureDetector gesture={gesture}>
        <View collapsable={false} style={styles.fill}>
          <View style={[styles.fill, { transform }]}>{children}</View>
        </View>
      </GestureDetector>
      <View style={styles.button}>
        <OverlayButton
          label={t(zoomed ? 'media.zoomOut' : 'media.zoomIn')}
          icon={zoomed ? ZoomOut : ZoomIn}
          onPress={() => setView(zoomed ? WHOLE : { ...WHOLE, scale: BUTTON_SCALE })}
        />
      </View>
    </View>
  );
}

function within(shift: number, limit: number): number {
  return Math.min(Math.max(shift, -limit), limit);
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  button: { position: 'absolute', right: SPACE.md, bottom: SPACE.md },
});
