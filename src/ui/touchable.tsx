import { use, useId } from 'react';
import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { PressGuardContext } from './press-guard';

const LONG_PRESS_DELAY_MS = 350;

type TouchableProps = Omit<PressableProps, 'style' | 'onPress' | 'onLongPress'> & {
  style?: StyleProp<ViewStyle>;
  onPress(): void;
  /** If false, a double tap calls `onPress` once. */
  isRepeatable?: boolean;
  /** `label` names the equivalent accessibility action. */
  longPress?: { label: string; onLongPress(): void };
};

/** A press by a key or a screen reader has no position, and can lack `nativeEvent`. */
type PressEvent = {
  nativeEvent?: { pageX?: number; pageY?: number; timestamp?: number };
  timeStamp: number;
};

/**
 * Returns the position and the time of the input: a slow render can delay its handler beyond the
 * double-tap interval. A touch has that time in `nativeEvent.timestamp`, and a click in `timeStamp`.
 * A missing position is NaN, which is near no other press.
 */
function getPressInput({ nativeEvent = {}, timeStamp }: PressEvent) {
  const { pageX: x = NaN, pageY: y = NaN, timestamp: timeMs = timeStamp } = nativeEvent;
  return { x, y, timeMs };
}

/**
 * The base of every control. If a press replaces the control's `onPress` action, give each action
 * its own `key`, so that the press guard gets a new `controlId`.
 */
export function Touchable({
  style,
  onPress,
  isRepeatable = true,
  longPress,
  ...props
}: TouchableProps) {
  const controlId = useId();
  const acceptPress = use(PressGuardContext);

  function handlePress(event: PressEvent) {
    if (acceptPress({ controlId, isRepeatable, ...getPressInput(event) })) onPress();
  }

  return (
    <Pressable
      role="button"
      onPress={handlePress}
      onLongPress={longPress && (() => longPress.onLongPress())}
      delayLongPress={LONG_PRESS_DELAY_MS}
      accessibilityActions={longPress && [{ name: 'longpress', label: longPress.label }]}
      onAccessibilityAction={longPress && (() => longPress.onLongPress())}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
});
