export { TONE_COLORS, type ColorName, type Tone } from './colors';
export * from './colorStyles';
export * from './metrics';
export { APPLIED_TEXT_SCALE } from './textScale';
export * from './themes';
export * from './typography';
export { useLayout } from './useLayout';
