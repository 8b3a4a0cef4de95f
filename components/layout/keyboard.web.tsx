// A browser resizes the viewport for the keyboard and scrolls the focused input into view by itself.
import { ScrollView, type ScrollViewProps } from 'react-native';

export { Fragment as KeyboardProvider } from 'react';
export { View as KeyboardFooter, View as KeyboardPaddingView } from 'react-native';

export function KeyboardScrollView({ bottomOffset, ...props }: ScrollViewProps & { bottomOffset: number }) {
  return <ScrollView keyboardShouldPersistTaps="handled" {...props} />;
}

export function useKeyboardHeight(): number {
  return 0;
}
