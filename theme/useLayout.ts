import { useWindowDimensions } from 'react-native';
import { SIDE_RAIL_BREAKPOINT } from './metrics';
import { APPLIED_TEXT_SCALE } from './textScale';

const LARGE_TEXT_SCALE = 1.4;

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  return {
    isWide: width >= SIDE_RAIL_BREAKPOINT,
    /** Items that normally share a row should stack. */
    hasLargeText: fontScale * APPLIED_TEXT_SCALE >= LARGE_TEXT_SCALE,
  };
}
