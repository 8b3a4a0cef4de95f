import { ThemeProvider } from '@react-navigation/native';
import { useFonts } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { useLayoutEffect, type ReactNode } from 'react';
import { Platform, useColorScheme, View } from 'react-native';
import { iconFontAssets } from '@/components/ui';
import { deviceLanguage, i18n } from '@/i18n';
import { applyColorScheme } from '@/services/colorScheme';
import { useDeviceState } from '@/store';
import { darkTheme, fontAssets, lightTheme } from '@/theme';

/** Applies the fonts, the theme and the language. */
export function AppearanceProvider({ children }: { children: ReactNode }) {
  const [areFontsLoaded, fontError] = useFonts({ ...fontAssets, ...iconFontAssets });
  const systemScheme = useColorScheme();
  const themePreference = useDeviceState((state) => state.preferences.theme);
  const language = useDeviceState((state) => state.preferences.language) ?? deviceLanguage;
  const theme = (themePreference === 'system' ? systemScheme : themePreference) === 'dark' ? darkTheme : lightTheme;

  useLayoutEffect(() => applyColorScheme(themePreference), [themePreference]);
  useLayoutEffect(() => {
    void i18n.changeLanguage(language);
    if (Platform.OS === 'web') document.documentElement.setAttribute('lang', language);
  }, [language]);

  return (
    <ThemeProvider value={theme}>
      {/* The header is dark in both themes. */}
      <StatusBar style="light" />
      <View style={{ flex: 1, overflow: 'hidden', backgroundColor: theme.colors.page }}>
        {(areFontsLoaded || fontError) && children}
      </View>
    </ThemeProvider>
  );
}
