const DEFAULT_BROWSER_FONT_SIZE = 16;

/** React Native for Web sizes text in pixels, which would ignore the browser's font size setting. */
export const APPLIED_TEXT_SCALE =
  parseFloat(getComputedStyle(document.documentElement).fontSize) / DEFAULT_BROWSER_FONT_SIZE;
