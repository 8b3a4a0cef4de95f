import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useState } from 'react';
import { useOfflineCopyRefresh } from '@/features/catalog';
import { useReminders } from '@/features/followUps';
import { useLogoPrefetch } from '@/features/quotations';
import { useLanguageUpload } from '@/features/settings';
import { useSelectedStand } from '@/features/stands';
import { CurrentStandContext } from '@/hooks';
import { useTheme } from '@/theme';
import type { RootParams, Routes } from '@/types/navigation';
import { HomeNavigator, SideRailLayout } from './HomeNavigator';
import { createLinking, DOCUMENT_TITLE_OPTIONS, RootStack } from './RootStack';
import { signedInRoutes } from './routes';
import { TAB_PATHS } from './tabs';
import { useDraftResumption } from './useDraftResumption';

const allRoutes: Routes = { Home: { component: HomeNavigator, path: '' }, ...signedInRoutes };
const routesWithoutStand: Routes = Object.fromEntries(
  Object.entries(allRoutes).filter(([, route]) => !route.needsStand),
);
const linking = createLinking(allRoutes, 'Home', { Home: { path: '', screens: TAB_PATHS } });

export function SignedInNavigator() {
  const navigationRef = useNavigationContainerRef<RootParams>();
  const currentStand = useSelectedStand();
  useLanguageUpload();
  useLogoPrefetch();
  useOfflineCopyRefresh();
  useReminders(navigationRef, currentStand?.event.id);
  const [isReady, setIsReady] = useState(false);
  useDraftResumption(navigationRef, isReady, currentStand?.event.id ?? null);

  return (
    <CurrentStandContext value={currentStand}>
      <NavigationContainer
        ref={navigationRef}
        theme={useTheme()}
        linking={linking}
        documentTitle={DOCUMENT_TITLE_OPTIONS}
        onReady={() => setIsReady(true)}
      >
        <RootStack
          routes={currentStand ? allRoutes : routesWithoutStand}
          layout={(props) => <SideRailLayout {...props} />}
        />
      </NavigationContainer>
    </CurrentStandContext>
  );
}
