import type { ColorName } from './colors';
import { createStylesHook } from './themes';

// Style sheets are resolved once, whereas a style object is resolved again in every render.
function createColorStylesHook<Style extends object>(buildStyle: (color: string) => Style) {
  return createStylesHook(({ colors }) => {
    const entries = Object.entries(colors).map(([name, color]) => [name, buildStyle(color)]);
    return Object.fromEntries(entries) as Record<ColorName, Style>;
  });
}

export const useTextColorStyles = createColorStylesHook((color) => ({ color }));
export const useBackgroundStyles = createColorStylesHook((backgroundColor) => ({ backgroundColor }));
