import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** May be asynchronous, in which case it handles its own errors. */
  onPress: () => unknown;
}

const TOGGLE_ROLES: PressableProps['role'][] = ['checkbox', 'radio', 'switch', 'tab'];

/** The base of every control: a button by default, dimmed while pressed or disabled. */
export function Touchable({ role = 'button', style, onPress, ...props }: TouchableProps) {
  // In a browser, Pressable reacts to the space bar only for the button role.
  const keyboardProps = TOGGLE_ROLES.includes(role) && {
    onKeyDown(event: { key: string; preventDefault: () => void }) {
      if (event.key !== ' ' || props.disabled) return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, (pressed || props.disabled) && { opacity: 0.6 }]}
      {...keyboardProps}
      {...props}
    />
  );
}
