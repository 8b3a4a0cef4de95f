import { ActivityIndicator, View } from 'react-native';
import { createStylesHook, radii, spacing, useTheme } from '@/theme';
import { Stack } from './Stack';
import { Text } from './Text';

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

export function LoadingState({ label }: { label: string }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Stack style={styles.container}>
      <ActivityIndicator aria-label={label} size="large" color={colors.primary} />
      <Text variant="small" color="caption" align="center">
        {label}
      </Text>
    </Stack>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  container: { padding: spacing.xl },
  track: { height: 8, overflow: 'hidden', borderRadius: radii.pill, backgroundColor: colors.tint },
  bar: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.primary },
}));
