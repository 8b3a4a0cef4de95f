import { StyleSheet, View } from 'react-native';
import { radii, spacing, TONE_COLORS, useBackgroundStyles, type Tone } from '@/theme';
import { Text } from './Text';

const MAX_DISPLAYED_COUNT = 99;

/** Overlaps the top right corner of its parent, whose label must state the count. */
export function CountBadge({ count, tone = 'error' }: { count: number; tone?: Tone }) {
  const backgroundStyle = useBackgroundStyles()[TONE_COLORS[tone].foreground];
  if (count === 0) return null;
  return (
    <View aria-hidden style={[styles.badge, backgroundStyle]}>
      <Text variant="badge" color="surface" align="center" maxScale={1} numberOfLines={1}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -5,
    right: -5,
    minWidth: 18,
    paddingHorizontal: spacing.xs,
    paddingVertical: 1,
    borderRadius: radii.pill,
  },
});
