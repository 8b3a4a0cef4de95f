import { Platform } from 'react-native';

/** Makes a scroll view focusable in a browser, so that one without controls can be scrolled from the keyboard. */
export const SCROLL_VIEW_TAB_INDEX = Platform.OS === 'web' ? 0 : undefined;
