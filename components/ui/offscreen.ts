import { Platform, StyleSheet, type ViewStyle } from 'react-native';

const onWeb = (style: object): ViewStyle => (Platform.OS === 'web' ? style : {});

/**
 * For the items of a long form, which cannot be virtualized. A browser would lay out and paint all of them after each
 * keystroke, whereas a phone redraws only the views that changed.
 */
export const offscreenStyles = StyleSheet.create({
  /** A flex container measures every child again when one changes. */
  container: onWeb({ display: 'block' }),
  /** The clip margin leaves room for the outline of a focused control. */
  item: onWeb({ contentVisibility: 'auto', containIntrinsicBlockSize: 'auto 100px', overflowClipMargin: '4px' }),
});
