import { captureRoutes } from '@/features/capture';
import { conversationRoutes } from '@/features/conversations';
import { peopleRoutes } from '@/features/people';
import { settingsRoutes } from '@/features/settings';
import { standRoutes } from '@/features/stands';
import { syncRoutes } from '@/features/sync';
import type { Routes } from '@/types/navigation';

/** The screens that open on top of the tabs. */
export const signedInRoutes: Routes = {
  ...captureRoutes,
  ...conversationRoutes,
  ...peopleRoutes,
  ...settingsRoutes,
  ...standRoutes,
  ...syncRoutes,
};
