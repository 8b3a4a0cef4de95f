import { View } from 'react-native';
import { Row, Text, Touchable } from '@/components/ui';
import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import type { Bar } from './useBars';

const BAR_HEIGHT = 8;

/** The label stands above its bar, so that long names and large text leave the bar its full width. */
export function BarRows({ bars }: { bars: Bar[] }) {
  const styles = useStyles();
  return (
    <View>
      {bars.map((bar) => (
        <Touchable key={bar.group} aria-label={bar.description} style={styles.row} onPress={bar.openList}>
          <Row wrap gap="none" align="flex-end">
            <Text variant="small">{bar.label}</Text>
            <Text variant="label" color={bar.count > 0 ? 'text' : 'caption'} style={styles.count}>
              {bar.countText}
            </Text>
          </Row>
          <View style={styles.track}>
            {bar.count > 0 && <View style={[styles.bar, { width: `${100 * bar.fraction}%` }]} />}
          </View>
        </Touchable>
      ))}
    </View>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', gap: spacing.xs, paddingVertical: spacing.xs },
  count: { marginLeft: 'auto', paddingLeft: spacing.sm },
  track: { height: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.raised },
  bar: { height: BAR_HEIGHT, minWidth: BAR_HEIGHT, borderRadius: radii.pill, backgroundColor: colors.primary },
}));
