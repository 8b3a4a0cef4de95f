import { useWindowDimensions } from 'react-native';
import { LARGE_TEXT_SCALE, SIDE_RAIL_BREAKPOINT } from './metrics';
import { APPLIED_TEXT_SCALE } from './textScale';

export function useLayout() {
  const { width, fontScale } = useWindowDimensions();
  return {
    isWide: width >= SIDE_RAIL_BREAKPOINT,
    /** Items that normally share a row should stack. */
    hasLargeText: fontScale * APPLIED_TEXT_SCALE >= LARGE_TEXT_SCALE,
  };
}
