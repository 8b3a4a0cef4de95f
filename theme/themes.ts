import { DefaultTheme, useTheme as useNavigationTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { darkColors, lightColors, type Colors } from './colors';

export interface Theme extends NavigationTheme {
  colors: NavigationTheme['colors'] & Colors;
}

function createTheme(colors: Colors, dark: boolean): Theme {
  return {
    dark,
    fonts: DefaultTheme.fonts,
    colors: {
      ...colors,
      background: colors.page,
      card: colors.surface,
      border: colors.divider,
      notification: colors.error,
    },
  };
}

export const lightTheme = createTheme(lightColors, false);
export const darkTheme = createTheme(darkColors, true);

export function useTheme(): Theme {
  return useNavigationTheme() as Theme;
}

/** Builds a style sheet once per theme and returns the hook that reads the current one. */
export function createStylesHook<Styles extends StyleSheet.NamedStyles<Styles>>(buildStyles: (theme: Theme) => Styles) {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles(): Styles {
    return useTheme().dark ? darkStyles : lightStyles;
  };
}
