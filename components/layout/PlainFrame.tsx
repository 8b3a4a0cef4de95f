import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';
import { contentColumn, CONTROL_HEIGHT, createStylesHook, spacing, useTheme } from '@/theme';
import { KeyboardScrollView } from './keyboard';
import { useSplashDismissal } from './useSplashDismissal';

/** A page without a header, for sign-in and for states in which the app cannot show its screens. */
export function PlainFrame({ children }: { children: ReactNode }) {
  useSplashDismissal();
  const styles = useStyles();
  return (
    <SafeAreaView role="main" style={styles.page}>
      <StatusBar style={useTheme().dark ? 'light' : 'dark'} />
      <KeyboardScrollView bottomOffset={3 * CONTROL_HEIGHT} contentContainerStyle={styles.content}>
        {children}
      </KeyboardScrollView>
    </SafeAreaView>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  content: {
    ...contentColumn,
    maxWidth: 440,
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.lg,
  },
}));
