import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { radii, spacing, TONE_COLORS, useBackgroundStyles, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Row, Stack } from './Stack';
import { Text } from './Text';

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

const styles = StyleSheet.create({
  notice: { padding: spacing.md, borderRadius: radii.control },
  withActions: { paddingBottom: 0 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'flex-end', columnGap: spacing.xl },
});
