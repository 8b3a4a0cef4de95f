/** Makes the browser's scroll bars and form controls follow the theme that was chosen in the app. */
export function applyColorScheme(scheme: 'system' | 'light' | 'dark'): void {
  document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
}
