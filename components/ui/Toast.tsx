import { AccessibilityInfo } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { CONTROL_HEIGHT, createStylesHook, radii, spacing, TONE_COLORS, type Tone } from '@/theme';
import { Button } from './Button';
import { FLOATING_BUTTON_CLEARANCE } from './FloatingButton';
import { Icon } from './Icon';
import { TONE_ICONS } from './Notice';
import { Row } from './Stack';
import { Text } from './Text';

const MESSAGE_DURATION_MS = 3000;
/** For a message of two sentences. */
export const LONG_MESSAGE_DURATION_MS = 7000;
/** The default duration of a toast with an action, which is usually Undo. */
export const UNDO_DURATION_MS = 5000;
/** Clears the tab bar and a form's footer, so that a toast never covers the next action. */
const BOTTOM_OFFSET = 82;
/** Sliding in from below, a toast would pass over Save and take a tap that was meant for it. */
const NO_ANIMATION = { type: 'timing', duration: 0 } as const;

interface ToastContent {
  message: string;
  tone?: Tone;
  action?: { label: string; onPress: () => unknown };
}

interface ToastOptions extends ToastContent {
  /** Names the toast for `isToastVisible` and `hideToast`. */
  id?: string;
  durationMs?: number;
}

let visibleToastId: string | undefined;

/** False once the toast has expired, its action was tapped or another toast has replaced it. */
export function isToastVisible(id: string): boolean {
  return visibleToastId === id;
}

export function hideToast(id: string): void {
  if (isToastVisible(id)) Toast.hide();
}

export function showToast({ id, durationMs, ...content }: ToastOptions): void {
  const visibilityTime = durationMs ?? (content.action ? UNDO_DURATION_MS : MESSAGE_DURATION_MS);
  visibleToastId = id;
  Toast.show({ type: 'message', props: content, visibilityTime, onHide: () => (visibleToastId = undefined) });
  AccessibilityInfo.announceForAccessibility(content.message);
}

function ToastBody({ message, tone = 'success', action }: ToastContent) {
  const styles = useStyles();
  function runAction() {
    Toast.hide();
    action?.onPress();
  }
  return (
    <Row wrap role="status" justify="flex-end" style={[styles.toast, !action && styles.passive]}>
      <Row style={styles.content}>
        <Icon name={TONE_ICONS[tone]} color={TONE_COLORS[tone].foreground} />
        <Text variant="small" style={styles.message}>
          {message}
        </Text>
      </Row>
      {action && <Button variant="link" label={action.label} onPress={runAction} />}
    </Row>
  );
}

const toastConfig = {
  message: ({ props, isVisible }: ToastConfigParams<ToastContent>) => isVisible && <ToastBody {...props} />,
};

export function ToastHost() {
  const insets = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      type="message"
      position="bottom"
      bottomOffset={BOTTOM_OFFSET + insets.bottom}
      swipeable={false}
      animationConfig={NO_ANIMATION}
    />
  );
}

const useStyles = createStylesHook(({ colors }) => ({
  toast: {
    marginLeft: spacing.lg,
    marginRight: FLOATING_BUTTON_CLEARANCE,
    rowGap: 0,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.raised,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.25)',
  },
  content: { flexGrow: 1, flexShrink: 1, minHeight: CONTROL_HEIGHT },
  passive: { pointerEvents: 'none' },
  message: { paddingVertical: spacing.sm },
}));
