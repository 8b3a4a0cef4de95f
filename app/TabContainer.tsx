import { useIsFocused, useNavigation, useRoute } from '@react-navigation/native';
import { use, useState, type ReactNode } from 'react';
import { BackgroundCheckContext } from '@/hooks';
import { ScreenContainer } from './ScreenContainer';
import { PreloadedTabCountContext } from './TabPreloader';

/** Mounts the tab at `index` when it is selected or preloaded, whichever comes first. */
export function TabContainer({ index, children }: { index: number; children: ReactNode }) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isFocused = useIsFocused();
  const isPreloaded = index < use(PreloadedTabCountContext);
  const [wasFocused, setWasFocused] = useState(isFocused);
  if (isFocused && !wasFocused) setWasFocused(true);

  function isInBackground(): boolean {
    const state = navigation.getState();
    return state?.routes[state.index]?.key !== key;
  }

  return (
    <BackgroundCheckContext value={isInBackground}>
      <ScreenContainer>{(wasFocused || isPreloaded) && children}</ScreenContainer>
    </BackgroundCheckContext>
  );
}
