import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Touchable, type TouchableProps } from './Touchable';

interface IconButtonProps extends Pick<TouchableProps, 'onPress' | 'disabled'> {
  icon: IconName;
  label: string;
  color?: ColorName;
}

export function IconButton({ icon, label, color, ...props }: IconButtonProps) {
  return (
    <Touchable aria-label={label} style={styles.button} {...props}>
      <Icon name={icon} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE, alignItems: 'center', justifyContent: 'center' },
});
