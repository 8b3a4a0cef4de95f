import { PixelRatio, Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import {
  APPLIED_TEXT_SCALE,
  LARGE_TEXT_SCALE,
  typography,
  useTextColorStyles,
  type ColorName,
  type TextVariant,
} from '@/theme';

/** Hyphenation slows Android's text layout, and only large text makes a word wider than its line. */
const HYPHENATION_FREQUENCY = PixelRatio.getFontScale() >= LARGE_TEXT_SCALE ? 'normal' : 'none';

export interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  align?: 'left' | 'center' | 'right';
  /** Limits the user's text size where the space is fixed, as in the header and the tab bar. */
  maxScale?: number;
}

/** A phone applies `maxFontSizeMultiplier` itself; in a browser the scale is part of the variant. */
function limitTextSize(variant: TextVariant, maxScale = Infinity) {
  const reduction = maxScale / APPLIED_TEXT_SCALE;
  const { fontSize, lineHeight } = typography[variant];
  return reduction < 1 && { fontSize: fontSize * reduction, lineHeight: lineHeight * reduction };
}

export function Text({ variant = 'body', color = 'text', align = 'left', maxScale, style, ...props }: TextProps) {
  const colorStyle = useTextColorStyles()[color];
  return (
    <NativeText
      android_hyphenationFrequency={HYPHENATION_FREQUENCY}
      maxFontSizeMultiplier={maxScale}
      style={[styles.text, styles[variant], styles[align], colorStyle, limitTextSize(variant, maxScale), style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  text: { flexShrink: 1 },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
});
