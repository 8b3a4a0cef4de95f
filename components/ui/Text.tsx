import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { APPLIED_TEXT_SCALE, typography, useTheme, type ColorName, type TextVariant } from '@/theme';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Limits the user's text size where the space is fixed, as in the header and the tab bar. */
  maxScale?: number;
}

export function Text({ variant = 'body', color = 'text', align, maxScale, style, ...props }: TextProps) {
  const { colors } = useTheme();
  const { fontFamily, fontSize, lineHeight } = typography[variant];
  const reduction = Math.min(1, (maxScale ?? Infinity) / APPLIED_TEXT_SCALE);
  const textStyle = { fontFamily, fontSize: fontSize * reduction, lineHeight: lineHeight * reduction };
  return (
    <NativeText
      maxFontSizeMultiplier={maxScale}
      style={[textStyle, { color: colors[color], textAlign: align ?? 'left', flexShrink: 1 }, style]}
      {...props}
    />
  );
}
