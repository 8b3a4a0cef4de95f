import { createContext, use } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import {
  CONTROL_HEIGHT,
  createStylesHook,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  useLayout,
  useTheme,
  type ColorName,
} from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

const LABEL_COLORS = {
  primary: 'onPrimary',
  secondary: 'primary',
  danger: 'error',
  link: 'primary',
  dangerLink: 'error',
} satisfies Record<string, ColorName>;

export const AreButtonsDisabledContext = createContext(false);

export interface ButtonProps extends Pick<TouchableProps, 'onPress' | 'disabled' | 'aria-label'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: IconName;
  isBusy?: boolean;
  /** Grows to share the width of a row. */
  fill?: boolean;
}

export function Button({ label, variant = 'primary', icon, isBusy, fill, disabled, ...props }: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const areButtonsDisabled = use(AreButtonsDisabledContext);
  // Large text wraps the label, which would leave the icon alone at the edge.
  const { hasLargeText } = useLayout();
  const color = LABEL_COLORS[variant];
  const isLink = variant === 'link' || variant === 'dangerLink';
  return (
    <Touchable
      aria-busy={isBusy}
      disabled={disabled || isBusy || areButtonsDisabled}
      style={[styles.base, !isLink && [styles.box, styles[variant]], fill && styles.fill]}
      {...props}
    >
      {icon && !hasLargeText && (
        <View style={isBusy && styles.hidden}>
          <Icon name={icon} size={18} color={color} />
        </View>
      )}
      <Text variant={isLink ? 'label' : 'heading'} color={color} align="center" style={isBusy && styles.hidden}>
        {label}
      </Text>
      {isBusy && <ActivityIndicator aria-hidden color={colors[color]} style={StyleSheet.absoluteFill} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  box: {
    minHeight: CONTROL_HEIGHT,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 1,
    // A browser's focus ring would be lost against the fill.
    outlineOffset: 2,
  },
  primary: { backgroundColor: colors.primary, borderColor: colors.primary },
  secondary: { backgroundColor: colors.tint, borderColor: colors.primary },
  danger: { backgroundColor: colors.errorBackground, borderColor: colors.error },
  fill: { flexGrow: 1 },
  // Keeps its space, because a button that grew while busy could wrap onto another row.
  hidden: { opacity: 0 },
}));
