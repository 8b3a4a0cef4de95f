import { StyleSheet } from 'react-native';
import { radii, TONE_COLORS, useBackgroundStyles, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';

interface BadgeProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function Badge({ label, tone = 'primary', icon }: BadgeProps) {
  const { foreground, background } = TONE_COLORS[tone];
  const badgeStyle = [styles.badge, useBackgroundStyles()[background]];
  // Most badges are a single text, because the cost of a list row grows with its views.
  const text = (
    <Text variant="badge" color={foreground} style={!icon && badgeStyle}>
      {label}
    </Text>
  );
  if (!icon) return text;
  return (
    <Row gap="xs" style={badgeStyle}>
      <Icon name={icon} size={13} color={foreground} />
      {text}
    </Row>
  );
}

const styles = StyleSheet.create({
  badge: { flexShrink: 0, maxWidth: '100%', paddingHorizontal: 10, paddingVertical: 3, borderRadius: radii.card },
});
