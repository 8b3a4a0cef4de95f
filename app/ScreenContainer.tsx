import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { ErrorBoundary } from '@/components/layout';

/**
 * In a browser, covered screens would get `display: none`, where FlashList measures every row as having no
 * height. This presentation keeps their layout, and `ScreenContainer` hides them instead.
 */
export const STACK_PRESENTATION = Platform.OS === 'web' ? 'transparentModal' : 'card';

export function ScreenContainer({ children, onBack }: { children: ReactNode; onBack?: () => void }) {
  const isCovered = !useIsFocused() && Platform.OS === 'web';
  return (
    <View style={[styles.screen, isCovered && styles.covered]}>
      <ErrorBoundary onBack={onBack}>{children}</ErrorBoundary>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 }, covered: { visibility: 'hidden' } });
