import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_SIZE, radii, TONE_COLORS, useBackgroundStyles, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';

const ICON_SIZES = { small: 20, medium: 24, large: 31 };

interface IconBoxProps {
  icon: IconName;
  tone?: Tone;
  size?: keyof typeof ICON_SIZES;
}

export function IconBox({ icon, tone = 'primary', size = 'small' }: IconBoxProps) {
  const { foreground, background } = TONE_COLORS[tone];
  return (
    <View style={[styles.box, styles[size], useBackgroundStyles()[background]]}>
      <Icon name={icon} size={ICON_SIZES[size]} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', borderRadius: radii.control },
  small: { width: 36, height: 36 },
  medium: { width: MIN_TOUCH_SIZE, height: MIN_TOUCH_SIZE },
  large: { width: 56, height: 56 },
});
