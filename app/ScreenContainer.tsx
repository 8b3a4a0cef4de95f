import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View, type ViewStyle } from 'react-native';
import { ErrorBoundary } from '@/components/layout';

/**
 * In a browser, covered screens would get `display: none`, where FlashList measures every row as having no
 * height. This presentation keeps their layout, and `ScreenContainer` hides them instead.
 */
export const STACK_PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';

/** Unlike `visibility`, these do not make the browser compute the style of every element of the screen again. */
const WEB_STYLES = {
  focused: { contain: 'strict' } as ViewStyle,
  covered: { contain: 'strict', contentVisibility: 'hidden' } as ViewStyle,
};

export function ScreenContainer({ children, onBack }: { children: ReactNode; onBack?: () => void }) {
  const webStyle = useIsFocused() ? WEB_STYLES.focused : WEB_STYLES.covered;
  return (
    <View style={[styles.screen, Platform.OS === 'web' && webStyle]}>
      <ErrorBoundary onBack={onBack}>{children}</ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
