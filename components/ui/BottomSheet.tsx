import { useEffect, useRef, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStylesHook, radii, spacing, useLayout } from '@/theme';
import { KeyboardPaddingView } from '../layout/keyboard';
import { IconButton } from './IconButton';
import { SCROLL_VIEW_TAB_INDEX } from './scrollFocus';
import { Row } from './Stack';
import { Text } from './Text';

interface BottomSheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
  /** Stays above the scrolling content. */
  header?: ReactNode;
  /** Buttons that stay below the scrolling content. */
  footer?: ReactNode;
  /** Comes first in the scrolling content, and is scrolled into view when it appears. */
  errorNotice?: ReactNode;
}

/** Open while it is mounted. On a wide screen it is a centered dialog. */
export function BottomSheet({ title, onClose, children, header, footer, errorNotice }: BottomSheetProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const scrollViewRef = useRef<ScrollView>(null);
  const hasError = Boolean(errorNotice);
  useEffect(() => {
    if (hasError) scrollViewRef.current?.scrollTo({ y: 0 });
  }, [hasError]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardPaddingView
        style={[styles.backdrop, isWide && styles.centered, { paddingTop: insets.top + spacing.lg }]}
      >
        <View style={[styles.sheet, isWide && styles.dialog, { paddingBottom: insets.bottom + spacing.md }]}>
          <Row justify="space-between" style={styles.titleRow}>
            <Text role="heading" aria-level={2} variant="title" maxScale={1.4}>
              {title}
            </Text>
            <IconButton icon="close-line" label={t('common.close')} onPress={onClose} />
          </Row>
          {header && <View style={styles.section}>{header}</View>}
          <ScrollView
            ref={scrollViewRef}
            tabIndex={SCROLL_VIEW_TAB_INDEX}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.section}
          >
            {errorNotice}
            {children}
          </ScrollView>
          {footer && (
            <Row wrap style={[styles.section, styles.footer]}>
              {footer}
            </Row>
          )}
        </View>
        {/* After the sheet, because a browser focuses the first element of a dialog even if it is hidden. */}
        <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      </KeyboardPaddingView>
    </Modal>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  backdrop: { flex: 1, alignItems: 'center', justifyContent: 'flex-end', backgroundColor: colors.scrim },
  centered: { justifyContent: 'center' },
  sheet: {
    zIndex: 1,
    width: '100%',
    flexShrink: 1,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  dialog: { maxWidth: 520, marginBottom: spacing.lg, borderRadius: radii.sheet },
  titleRow: { paddingTop: spacing.md, paddingBottom: spacing.xs, paddingLeft: spacing.lg, paddingRight: spacing.xs },
  section: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  footer: { paddingTop: spacing.md },
}));
