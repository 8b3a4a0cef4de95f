// A browser resizes the viewport for the keyboard and scrolls the focused input into view by itself.
import { ScrollView, type ScrollViewProps } from 'react-native';

export { Fragment as KeyboardProvider } from 'react';
export { View as KeyboardFooter, View as KeyboardPaddingView } from 'react-native';

export function KeyboardScrollView({ bottomOffset, ...props }: ScrollViewProps & { bottomOffset: number }) {
  // Focusable, so that a screen without controls can be scrolled from the keyboard.
  return <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" {...props} />;
}

export function useKeyboardHeight(): number {
  return 0;
}
