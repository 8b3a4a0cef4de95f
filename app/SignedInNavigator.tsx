import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { useReminders } from '@/features/followUps';
import { useOfflineCopyRefresh } from '@/features/catalog';
import { useLanguageUpload } from '@/features/settings';
import { useSelectedStand } from '@/features/stands';
import { CurrentStandContext, reportDraftError, useWorkspace } from '@/hooks';
import { useTheme } from '@/theme';
import type { RootParams, Routes } from '@/types/navigation';
import { HomeNavigator, SideRailLayout } from './HomeNavigator';
import { createLinking, DOCUMENT_TITLE_OPTIONS, RootStack } from './RootStack';
import { signedInRoutes } from './routes';
import { TAB_PATHS } from './tabs';

const allRoutes: Routes = { Home: { component: HomeNavigator, path: '' }, ...signedInRoutes };
const routesWithoutStand: Routes = Object.fromEntries(
  Object.entries(allRoutes).filter(([, route]) => !route.needsStand),
);
const linking = createLinking(allRoutes, 'Home', { Home: { path: '', screens: TAB_PATHS } });

export function SignedInNavigator() {
  const { drafts } = useWorkspace();
  const navigationRef = useNavigationContainerRef<RootParams>();
  const currentStand = useSelectedStand();
  useLanguageUpload();
  useOfflineCopyRefresh();
  useReminders(navigationRef, currentStand?.event.id);

  /** Returns to the form that was open when the app was killed or the session expired. */
  function resumeInterruptedDraft() {
    const openDrafts = drafts.all.get().filter((draft) => draft.isOpen);
    const resumedDraft = openDrafts.find((draft) => draft.eventId === (currentStand?.event.id ?? null));
    for (const draft of openDrafts) if (draft !== resumedDraft) drafts.close(draft.key).catch(reportDraftError);
    if (resumedDraft) navigationRef.resetRoot({ routes: [{ name: 'Home' }, resumedDraft.route] });
  }

  return (
    <CurrentStandContext value={currentStand}>
      <NavigationContainer
        ref={navigationRef}
        theme={useTheme()}
        linking={linking}
        documentTitle={DOCUMENT_TITLE_OPTIONS}
        onReady={resumeInterruptedDraft}
      >
        <RootStack
          routes={currentStand ? allRoutes : routesWithoutStand}
          layout={(props) => <SideRailLayout {...props} />}
        />
      </NavigationContainer>
    </CurrentStandContext>
  );
}
