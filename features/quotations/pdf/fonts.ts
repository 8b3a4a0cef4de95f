import { NotoSansArabic_400Regular } from '@expo-google-fonts/noto-sans-arabic/400Regular';
import { NotoSansArabic_700Bold } from '@expo-google-fonts/noto-sans-arabic/700Bold';
import { readFontAsset } from '@/services/printing/readFontAsset';
import { fontAssets } from '@/theme';
import { ARABIC_FONT_FAMILY, FONT_FAMILY, type InlinedFont } from './styles';

const ARABIC_PATTERN = /[\u0600-\u06FF\u0750-\u077F\uFB50-\uFDFF\uFE70-\uFEFC]/;

const MAIN_FONTS = [
  { family: FONT_FAMILY, weight: 400, assetId: fontAssets.NotoSans_400Regular },
  { family: FONT_FAMILY, weight: 700, assetId: fontAssets.NotoSans_700Bold },
];

const ARABIC_FONTS = [
  { family: ARABIC_FONT_FAMILY, weight: 400, assetId: NotoSansArabic_400Regular },
  { family: ARABIC_FONT_FAMILY, weight: 700, assetId: NotoSansArabic_700Bold },
];

/** Loads the fonts that `text` needs. One that cannot be read is left out, and a system font replaces it. */
export async function loadFonts(text: string): Promise<InlinedFont[]> {
  const fonts = ARABIC_PATTERN.test(text) ? [...MAIN_FONTS, ...ARABIC_FONTS] : MAIN_FONTS;
  const results = await Promise.allSettled(
    fonts.map(async ({ assetId, ...font }) => ({ ...font, dataUri: await readFontAsset(assetId) })),
  );
  return results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
}
