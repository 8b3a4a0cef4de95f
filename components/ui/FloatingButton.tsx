import { createStylesHook, radii, spacing } from '@/theme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

const BUTTON_SIZE = 58;

/** The bottom padding that keeps the end of a list clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = BUTTON_SIZE + 2 * spacing.lg;

/** Render it before its list, so that the keyboard and screen readers reach it without passing every row. */
export function FloatingButton({ label, onPress }: { label: string; onPress: () => void }) {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.button}>
      <Icon name="add-line" size={30} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  button: {
    position: 'absolute',
    zIndex: 1,
    right: spacing.lg,
    bottom: spacing.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
    boxShadow: '0 4px 10px rgba(0, 0, 0, 0.3)',
    outlineOffset: 2,
  },
}));
