import createIconSet from '@expo/vector-icons/createIconSet';
import remixFont from 'remixicon/fonts/remixicon.ttf';
import { useTheme, type ColorName } from '@/theme';
import iconGlyphs from './iconGlyphs.json';

// iconGlyphs.json maps each class name in remixicon.css to its code point.
const RemixIcon = createIconSet(iconGlyphs, 'remixicon', remixFont);

export const iconFontAssets = { remixicon: remixFont };

export type IconName = keyof typeof iconGlyphs;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control that contains an icon carries the label. */
export function Icon({ name, size = 20, color = 'secondaryText' }: IconProps) {
  const { colors } = useTheme();
  return <RemixIcon aria-hidden name={name} size={size} color={colors[color]} />;
}
