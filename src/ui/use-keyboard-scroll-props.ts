import {
  useKeyboardState,
  type KeyboardAwareScrollViewProps,
} from 'react-native-keyboard-controller';
import { sizes, spacing } from './tokens';

/** The height of a footer with one button, which lies between the content and the keyboard. */
const FOOTER_HEIGHT = sizes.button + 2 * spacing.md;

/** The props of a KeyboardAwareScrollView inside a KeyboardAvoidingView. */
export function useKeyboardScrollProps(): KeyboardAwareScrollViewProps {
  const keyboardHeight = useKeyboardState((state) => state.height);
  return {
    // The content inset is keyboardHeight + extraKeyboardSpace. It must be 0, because the
    // KeyboardAvoidingView already pads by keyboardHeight.
    extraKeyboardSpace: -keyboardHeight,
    bottomOffset: FOOTER_HEIGHT + spacing.xl,
    keyboardShouldPersistTaps: 'handled',
  };
}
