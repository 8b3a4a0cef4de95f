// A browser resizes the viewport for the keyboard and scrolls the focused input into view by itself.
import { ScrollView, StyleSheet, type ScrollViewProps, type ViewStyle } from 'react-native';
import { SCROLL_VIEW_TAB_INDEX } from '../ui/scrollFocus';

export { Fragment as KeyboardProvider } from 'react';
export { View as KeyboardFooter, View as KeyboardPaddingView } from 'react-native';

export function KeyboardScrollView({ bottomOffset, ...props }: ScrollViewProps & { bottomOffset: number }) {
  return (
    <ScrollView
      tabIndex={SCROLL_VIEW_TAB_INDEX}
      style={styles.scrollView}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}

export function useKeyboardHeight(): number {
  return 0;
}

// The padding brings the label and the error of a focused input into view with it.
const styles = StyleSheet.create({ scrollView: { scrollPaddingBlock: '32px' } as ViewStyle });
