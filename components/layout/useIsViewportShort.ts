import { useWindowDimensions } from 'react-native';
import { useKeyboardHeight } from './keyboard';

const SHORT_VIEWPORT_HEIGHT = 420;

/** True on a small phone with its keyboard open, where secondary controls must give way. */
export function useIsViewportShort(): boolean {
  return useWindowDimensions().height - useKeyboardHeight() < SHORT_VIEWPORT_HEIGHT;
}
