import { NotoSans_400Regular } from '@expo-google-fonts/noto-sans/400Regular';
import { NotoSans_700Bold } from '@expo-google-fonts/noto-sans/700Bold';
import { APPLIED_TEXT_SCALE } from './textScale';

export const fontAssets = { NotoSans_400Regular, NotoSans_700Bold };

const REGULAR = 'NotoSans_400Regular';
const BOLD = 'NotoSans_700Bold';

function createTextStyle(fontFamily: keyof typeof fontAssets, fontSize: number, lineHeight: number) {
  return { fontFamily, fontSize: fontSize * APPLIED_TEXT_SCALE, lineHeight: lineHeight * APPLIED_TEXT_SCALE };
}

export const typography = {
  display: createTextStyle(BOLD, 28, 36),
  figure: createTextStyle(BOLD, 24, 32),
  title: createTextStyle(BOLD, 20, 28),
  heading: createTextStyle(BOLD, 16, 22),
  body: createTextStyle(REGULAR, 16, 22),
  label: createTextStyle(BOLD, 14, 20),
  small: createTextStyle(REGULAR, 14, 20),
  caption: createTextStyle(REGULAR, 13, 18),
  badge: createTextStyle(BOLD, 12, 16),
  tab: createTextStyle(REGULAR, 11, 15),
};

export type TextVariant = keyof typeof typography;
