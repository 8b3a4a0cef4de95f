import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Row } from './Stack';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const CHIP_HEIGHT = 36;

interface ChipProps extends Pick<TouchableProps, 'onPress' | 'disabled' | 'aria-label'> {
  label: string;
  role?: 'radio' | 'checkbox' | 'switch' | 'button';
  isSelected?: boolean;
  icon?: IconName;
}

export function Chip({ label, role = 'button', isSelected = false, icon, ...props }: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'onPrimary' : 'secondaryText';
  const leadingIcon = role === 'checkbox' && isSelected ? 'check-line' : icon;
  return (
    <Touchable
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.touchArea}
      {...props}
    >
      <Row gap="xs" justify="center" style={[styles.chip, isSelected && styles.selected]}>
        {leadingIcon && <Icon name={leadingIcon} size={16} color={color} />}
        <Text variant={isSelected ? 'label' : 'small'} color={color} style={styles.label}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  touchArea: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: (MIN_TOUCH_SIZE - CHIP_HEIGHT) / 2,
    borderRadius: radii.control,
  },
  chip: {
    minHeight: CHIP_HEIGHT,
    paddingHorizontal: spacing.md,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.surface,
  },
  // A browser would otherwise keep the width of the longest word, even beyond the chip.
  label: { minWidth: 0 },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
