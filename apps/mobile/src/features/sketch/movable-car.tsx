import {
  halfSizeOf,
  looseCarDrawing,
  PLACEMENT_RANGE,
  ROLE_COLOURS,
  type CarPlacement,
  type Party,
  type Point,
} from '@tutanak/domain';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useEffect, type ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { MIN_TARGET, Picture } from '../../ui/index.ts';

type Pose = Omit<CarPlacement, 'layout'>;

const [LEAST, MOST] = PLACEMENT_RANGE;
const RADIANS = Math.PI / 180;
// In the units of the sketch.
const GRIP_WIDTH = 56;
const GRIP_PAST_BUMPER = 10;
const KNOB_DISTANCE = 54;

export interface MovableCarProps {
  driver: Pick<Party, 'role' | 'section'>;
  placement: CarPlacement;
  /** For a car that is not part of the report yet. */
  faint: boolean;
  onPlace: (placement: CarPlacement) => void;
  /** Screen points for each unit of the sketch. */
  scale: number;
}

/** Where the knob that turns the car lies: beside it, and never off the sketch. */
function knobPoint({ x, y, heading }: Pose, bearing: number): Point {
  'worklet';
  const angle = (heading + bearing) * RADIANS;
  return {
    x: clamp(x + KNOB_DISTANCE * Math.sin(angle), LEAST, MOST),
    y: clamp(y - KNOB_DISTANCE * Math.cos(angle), LEAST, MOST),
  };
}

/** Follows the finger on the UI thread. React and the report hear of it only when it lifts. */
export function MovableCar({
  driver,
  placement,
  faint,
  onPlace,
  scale,
}: MovableCarProps): ReactNode {
  const { layout, x, y, heading } = placement;
  const pose = useSharedValue<Pose>({ x, y, heading });
  const start = useSharedValue<Pose>({ x, y, heading });
  // The knob keeps to the side that was not hit, clear of the other car.
  const bearing = driver.section.impactPoint?.endsWith('right') ? -90 : 90;

  useEffect(() => pose.set({ x, y, heading }), [pose, x, y, heading]);

  const place = (moved: Pose): void => onPlace({ layout, ...moved });
  const pickUp = (): void => {
    'worklet';
    start.set(pose.get());
  };
  const putDown = (): void => {
    'worklet';
    scheduleOnRN(place, pose.get());
  };

  // With no distance to wait for, these win over the scroll view around the sketch.
  const drag = usePanGesture({
    minDistance: 0,
    onBegin: pickUp,
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      const from = start.get();
      pose.set({
        x: clamp(from.x + translationX / scale, LEAST, MOST),
        y: clamp(from.y + translationY / scale, LEAST, MOST),
        heading: from.heading,
      });
    },
    onDeactivate: putDown,
  });
  const turn = usePanGesture({
    minDistance: 0,
    onBegin: pickUp,
    onUpdate: ({ translationX, translationY }) => {
      'worklet';
      const from = start.get();
      const knob = knobPoint(from, bearing);
      const finger = { x: knob.x + translationX / scale, y: knob.y + translationY / scale };
      const direction = Math.atan2(finger.x - from.x, from.y - finger.y) / RADIANS;
      pose.set({ ...from, heading: direction - bearing });
    },
    onDeactivate: putDown,
  });

  const onCar = useAnimatedStyle(() => {
    const now = pose.get();
    return {
      transform: [
        { translateX: now.x * scale },
        { translateY: now.y * scale },
        { rotate: `${now.heading}deg` },
      ],
    };
  });
  const onKnob = useAnimatedStyle(() => {
    const knob = knobPoint(pose.get(), bearing);
    return { transform: [{ translateX: knob.x * scale }, { translateY: knob.y * scale }] };
  });

  const drawing = looseCarDrawing(driver, placement);
  const gripLength = 2 * (halfSizeOf(driver.section).y + GRIP_PAST_BUMPER);
  const { fill, onFill } = ROLE_COLOURS[driver.role];
  return (
    <>
      <Animated.View
        style={[
          centred(drawing.width * scale, drawing.height * scale),
          styles.picture,
          faint && styles.faint,
          onCar,
        ]}
      >
        <Picture drawing={drawing} />
      </Animated.View>
      <GestureDetector gesture={turn}>
        <Animated.View style={[centred(MIN_TARGET, MIN_TARGET), styles.knobTarget, onKnob]}>
          <View style={[styles.knob, { backgroundColor: fill, borderColor: onFill }]}>
            <RotateCw color={onFill} size={18} />
          </View>
        </Animated.View>
      </GestureDetector>
      <GestureDetector gesture={drag}>
        <Animated.View style={[centred(GRIP_WIDTH * scale, gripLength * scale), onCar]} />
      </GestureDetector>
    </>
  );
}

/** A box whose middle lies on the sketch's origin, so that a translation says where its middle is. */
function centred(width: number, height: number): ViewStyle {
  return { position: 'absolute', left: -width / 2, top: -height / 2, width, height };
}

const styles = StyleSheet.create({
  picture: { pointerEvents: 'none' },
  faint: { opacity: 0.55 },
  knobTarget: { alignItems: 'center', justifyContent: 'center' },
  knob: { padding: 6, borderRadius: MIN_TARGET / 2, borderWidth: 1.5 },
});
