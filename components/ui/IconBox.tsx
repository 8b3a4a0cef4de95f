import { radii, TONE_COLORS, useTheme, type Tone } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Stack } from './Stack';

interface IconBoxProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconBox({ icon, tone = 'primary', size = 36 }: IconBoxProps) {
  const { foreground, background } = TONE_COLORS[tone];
  const style = {
    width: size,
    height: size,
    borderRadius: radii.control,
    backgroundColor: useTheme().colors[background],
  };
  return (
    <Stack align="center" justify="center" style={style}>
      <Icon name={icon} size={Math.round(size * 0.55)} color={foreground} />
    </Stack>
  );
}
