import { use, useId } from 'react';
import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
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

/**
 * Returns the time of the input, because a slow render can delay its handler beyond the double-tap
 * interval. A touch has it in `nativeEvent.timestamp`: its `timeStamp` is the time of the dispatch.
 * A click has it in `timeStamp` only.
 */
function getPressTimeMs(event: { nativeEvent: { timestamp?: number }; timeStamp: number }): number {
  return event.nativeEvent.timestamp ?? event.timeStamp;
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

  function handlePress(event: GestureResponderEvent) {
    const { pageX: x, pageY: y } = event.nativeEvent;
    if (acceptPress({ controlId, isRepeatable, timeMs: getPressTimeMs(event), x, y })) onPress();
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
