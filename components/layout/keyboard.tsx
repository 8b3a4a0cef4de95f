import type { ScrollViewProps, ViewProps } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export { KeyboardProvider } from 'react-native-keyboard-controller';

/** Keeps the focused input `bottomOffset` above the keyboard. */
export function KeyboardScrollView(props: ScrollViewProps & { bottomOffset: number }) {
  return <KeyboardAwareScrollView keyboardShouldPersistTaps="handled" {...props} />;
}

/** Moves up with the keyboard, which covers the bottom inset that the content reserves. */
export function KeyboardFooter(props: ViewProps) {
  return <KeyboardStickyView offset={{ opened: useSafeAreaInsets().bottom }} {...props} />;
}

export function KeyboardPaddingView(props: ViewProps) {
  return <KeyboardAvoidingView behavior="padding" {...props} />;
}

export function useKeyboardHeight(): number {
  return useKeyboardState((state) => state.height);
}
