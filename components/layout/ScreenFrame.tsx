import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { contentColumn, createStylesHook, spacing } from '@/theme';
import { IsInputLockedContext, SetInputLockedContext } from '../ui';
import { KeyboardFooter, KeyboardScrollView } from './keyboard';
import { RepeatedTapGuard } from './RepeatedTapGuard';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';
import { useSplashDismissal } from './useSplashDismissal';

export interface ScreenFrameProps extends ScreenHeaderProps {
  children: ReactNode;
  /** `scroll` pads and scrolls the children. `fill` leaves that to them, for lists and viewers. */
  layout?: 'scroll' | 'fill';
  /** Search and filters that stay below the header. */
  toolbar?: ReactNode;
  /** Stays above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** Change it when a tap replaces the action of the footer, so that a double tap does not run both. */
  footerKey?: string;
  /** The tab bar then reserves the space of the home indicator. */
  isAboveTabBar?: boolean;
}

/** The frame of every screen. */
export function ScreenFrame({
  children,
  layout = 'scroll',
  toolbar,
  footer,
  footerKey,
  isAboveTabBar,
  ...headerProps
}: ScreenFrameProps) {
  useSplashDismissal();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const [footerHeight, setFooterHeight] = useState(0);
  const [isInputLocked, setInputLocked] = useState(false);
  const scrollPadding = { paddingBottom: spacing.lg + (footer ? 0 : bottomInset) };
  return (
    <View style={styles.page}>
      <ScreenHeader {...headerProps} />
      <View role="main" style={styles.main}>
        {toolbar && <View style={styles.toolbar}>{toolbar}</View>}
        {layout === 'fill' ? (
          <View style={styles.fill}>{children}</View>
        ) : (
          <KeyboardScrollView
            aria-disabled={isInputLocked}
            bottomOffset={footerHeight + spacing.xl}
            contentContainerStyle={[styles.scrollContent, scrollPadding, isInputLocked && styles.locked]}
          >
            <IsInputLockedContext value={isInputLocked}>{children}</IsInputLockedContext>
          </KeyboardScrollView>
        )}
        {footer && (
          <KeyboardFooter style={[styles.footer, { paddingBottom: bottomInset }]}>
            <RepeatedTapGuard
              actionKey={footerKey}
              style={styles.footerContent}
              onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            >
              <SetInputLockedContext value={setInputLocked}>{footer}</SetInputLockedContext>
            </RepeatedTapGuard>
          </KeyboardFooter>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  page: { flex: 1, backgroundColor: colors.page },
  main: { flex: 1 },
  toolbar: {
    ...contentColumn,
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
    paddingBottom: spacing.sm,
  },
  fill: { ...contentColumn, flex: 1 },
  scrollContent: { ...contentColumn, gap: spacing.md, padding: spacing.lg },
  locked: { opacity: 0.6, pointerEvents: 'none' },
  footer: { borderTopWidth: 1, borderTopColor: colors.divider, backgroundColor: colors.surface },
  footerContent: { ...contentColumn, gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
}));
