import type { ReactNode } from 'react';
import { createStylesHook, radii, spacing } from '@/theme';
import { Icon, Stack, Touchable, type IconName } from '../ui';

interface HeaderButtonProps {
  icon: IconName;
  label: string;
  onPress: () => unknown;
  badge?: ReactNode;
}

export function HeaderButton({ icon, label, onPress, badge }: HeaderButtonProps) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.touchArea}>
      <Stack align="center" justify="center" style={styles.circle}>
        <Icon name={icon} color="header" />
        {badge}
      </Stack>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  touchArea: { padding: spacing.xs, borderRadius: radii.pill },
  circle: { width: 36, height: 36, borderRadius: radii.pill, backgroundColor: colors.onHeader },
}));
