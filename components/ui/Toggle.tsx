import { View } from 'react-native';
import { createStylesHook, MIN_TOUCH_SIZE, radii, spacing } from '@/theme';
import { Icon, type IconName } from './Icon';
import { addEmailBreakPoints } from './lineBreaks';
import { Stack } from './Stack';
import { Text } from './Text';
import { Touchable } from './Touchable';

const ICONS = {
  checkbox: { on: 'checkbox-fill', off: 'checkbox-blank-line' },
  radio: { on: 'radio-button-line', off: 'checkbox-blank-circle-line' },
} satisfies Record<string, Record<string, IconName>>;

export interface ToggleProps {
  role?: 'switch' | 'checkbox' | 'radio';
  label: string;
  description?: string;
  value?: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** A switch, checkbox or radio button whose label is part of the touch target. */
export function Toggle({ role = 'switch', label, description, value = false, onChange, disabled }: ToggleProps) {
  const styles = useStyles();
  return (
    <Touchable role={role} aria-checked={value} disabled={disabled} onPress={() => onChange(!value)} style={styles.row}>
      {role === 'switch' ? (
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      ) : (
        <Icon name={ICONS[role][value ? 'on' : 'off']} size={24} color={value ? 'primary' : 'fieldBorder'} />
      )}
      <Stack gap="none" style={styles.texts}>
        <Text variant={role === 'switch' ? 'label' : 'body'}>{label}</Text>
        {description ? (
          <Text variant="caption" color="caption">
            {addEmailBreakPoints(description)}
          </Text>
        ) : null}
      </Stack>
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    paddingVertical: spacing.xs,
  },
  texts: { flexShrink: 1 },
  track: {
    width: 38,
    marginRight: spacing.xs,
    padding: 3,
    alignItems: 'flex-start',
    borderRadius: radii.pill,
    backgroundColor: colors.fieldBorder,
  },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.primary },
  thumb: { width: 16, height: 16, borderRadius: radii.pill, backgroundColor: colors.surface },
}));
