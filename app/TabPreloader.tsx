import { useNavigation } from '@react-navigation/native';
import { createContext, startTransition, useEffect, useState, type ReactNode } from 'react';
import { useWorkspace } from '@/hooks';

const PRELOAD_INTERVAL_MS = 1000;

export const PreloadedTabCountContext = createContext(0);

/**
 * Mounts the tabs one by one in interruptible renders, so that the first switch to a tab is as fast as a later one. It
 * pauses while records are loading or another screen covers the tabs.
 */
export function TabPreloader({ tabCount, children }: { tabCount: number; children: ReactNode }) {
  const navigation = useNavigation();
  const { confirmed, downloadProgress } = useWorkspace().engine;
  const [preloadedCount, setPreloadedCount] = useState(0);

  useEffect(() => {
    if (preloadedCount >= tabCount) return;
    const timer = setInterval(() => {
      const isIdle = navigation.isFocused() && confirmed.isLoaded.get() && downloadProgress.get() === null;
      if (isIdle) startTransition(() => setPreloadedCount(preloadedCount + 1));
    }, PRELOAD_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [preloadedCount, tabCount, navigation, confirmed, downloadProgress]);

  return <PreloadedTabCountContext value={preloadedCount}>{children}</PreloadedTabCountContext>;
}
