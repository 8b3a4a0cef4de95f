import { useNavigation } from '@react-navigation/native';
import { createContext, startTransition, useEffect, useRef, useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { Stack } from '@/components/ui';
import { useWorkspace } from '@/hooks';

const PRELOAD_INTERVAL_MS = 1000;

export const PreloadedTabCountContext = createContext(0);

/**
 * Mounts the tabs one by one, so that the first switch to a tab is as fast as a later one. Mounting a list blocks the
 * JavaScript thread, so this pauses while records load, the user touches or types, or another screen covers the tabs.
 */
export function TabPreloader({ tabCount, children }: { tabCount: number; children: ReactNode }) {
  const navigation = useNavigation();
  const { confirmed, downloadProgress } = useWorkspace().engine;
  const [preloadedCount, setPreloadedCount] = useState(0);
  const wasTouched = useRef(false);

  useEffect(() => {
    if (preloadedCount >= tabCount) return;
    const timer = setInterval(() => {
      const isLoading = !confirmed.isLoaded.get() || downloadProgress.get() !== null;
      const isUserBusy = wasTouched.current || Keyboard.isVisible() || !navigation.isFocused();
      wasTouched.current = false;
      if (!isLoading && !isUserBusy) startTransition(() => setPreloadedCount(preloadedCount + 1));
    }, PRELOAD_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [preloadedCount, tabCount, navigation, confirmed, downloadProgress]);

  const recordTouch = () => (wasTouched.current = true);
  return (
    <Stack fill onTouchStart={recordTouch} onTouchEnd={recordTouch}>
      <PreloadedTabCountContext value={preloadedCount}>{children}</PreloadedTabCountContext>
    </Stack>
  );
}
