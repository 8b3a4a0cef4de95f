import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { radii, spacing, TONE_COLORS, useBackgroundStyles, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { SCROLL_VIEW_TAB_INDEX } from './scrollFocus';
import { Row, Stack } from './Stack';
import { Text } from './Text';

const MAX_WINDOW_HEIGHT_SHARE = 0.4;

export const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-line',
  primary: 'information-line',
  success: 'checkbox-circle-line',
  warning: 'alert-line',
  error: 'error-warning-line',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  /** Link buttons shown below the message. */
  actions?: ReactNode;
}

export function Notice({ message, tone = 'primary', icon = TONE_ICONS[tone], actions }: NoticeProps) {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <Stack
      gap="none"
      style={[styles.notice, Boolean(actions) && styles.withActions, useBackgroundStyles()[background]]}
    >
      <Row align="flex-start">
        <Icon name={icon} color={foreground} />
        <Text role={tone === 'error' ? 'alert' : 'status'} aria-live="polite" variant="small" color={foreground}>
          {message}
        </Text>
      </Row>
      {actions && <View style={styles.actions}>{actions}</View>}
    </Stack>
  );
}

/** For a footer, where a long message in large text would push the button off the screen. */
export function ScrollableNotice(props: NoticeProps) {
  const maxHeight = MAX_WINDOW_HEIGHT_SHARE * useWindowDimensions().height;
  return (
    <ScrollView
      nestedScrollEnabled
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      tabIndex={SCROLL_VIEW_TAB_INDEX}
      style={[styles.scrollView, { maxHeight }]}
    >
      <Notice {...props} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control },
  scrollView: { flexGrow: 0, flexShrink: 0, borderRadius: radii.control },
  withActions: { paddingBottom: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.xl },
});
