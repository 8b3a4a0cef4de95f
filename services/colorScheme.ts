import { Appearance } from 'react-native';

/** Makes the system's dialogs, pickers and share sheet follow the theme that was chosen in the app. */
export function applyColorScheme(scheme: 'system' | 'light' | 'dark'): void {
  Appearance.setColorScheme(scheme === 'system' ? 'unspecified' : scheme);
}
