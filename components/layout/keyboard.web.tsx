// A browser resizes the viewport for the keyboard and scrolls the focused input into view by itself.
import { ScrollView, StyleSheet, type ScrollViewProps, type ViewStyle } from 'react-native';

export { Fragment as KeyboardProvider } from 'react';
export { View as KeyboardFooter, View as KeyboardPaddingView } from 'react-native';

export function KeyboardScrollView({ bottomOffset, ...props }: ScrollViewProps & { bottomOffset: number }) {
  // Focusable, so that a screen without controls can be scrolled from the keyboard.
  return <ScrollView tabIndex={0} style={styles.scrollView} keyboardShouldPersistTaps="handled" {...props} />;
}

export function useKeyboardHeight(): number {
  return 0;
}

// The padding brings the label and the error of a focused input into view with it.
const styles = StyleSheet.create({ scrollView: { scrollPaddingBlock: '32px' } as ViewStyle });
