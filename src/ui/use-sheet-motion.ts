import { useEffect } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durationsMs } from './tokens';

const ENTRY_OFFSET = 120;
const CLOSE_DRAG_DISTANCE = 80;
const TIMING = { duration: durationsMs.regular, easing: Easing.out(Easing.cubic) };

/** Animates `translateY` to 0 on mount, and calls `onClose` after a drag beyond CLOSE_DRAG_DISTANCE. */
export function useSheetMotion(onClose: () => void) {
  const offsetY = useSharedValue(ENTRY_OFFSET);
  useEffect(() => offsetY.set(withTiming(0, TIMING)), [offsetY]);

  const dragGesture = usePanGesture({
    activeOffsetY: 10,
    onUpdate: ({ translationY }) => {
      'worklet';
      offsetY.set(Math.max(translationY, 0));
    },
    onDeactivate: ({ translationY }) => {
      'worklet';
      offsetY.set(withTiming(0, TIMING));
      if (translationY > CLOSE_DRAG_DISTANCE) scheduleOnRN(onClose);
    },
  });
  const motionStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));

  return { dragGesture, motionStyle };
}
