import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

/** The splash screen covers the loading of fonts and storage. It ends with the first frame, even that of a failure. */
export function useSplashDismissal(): void {
  useEffect(() => {
    hideSplashScreen();
  }, []);
}
