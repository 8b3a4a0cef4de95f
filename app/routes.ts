import { accountRoutes } from '@/features/accounts';
import { adminRoutes } from '@/features/admin';
import { captureRoutes } from '@/features/capture';
import { catalogRoutes } from '@/features/catalog';
import { conversationRoutes } from '@/features/conversations';
import { duplicateRoutes } from '@/features/duplicates';
import { followUpRoutes } from '@/features/followUps';
import { importRoutes } from '@/features/imports';
import { leadRoutes } from '@/features/leads';
import { overviewRoutes } from '@/features/overview';
import { peopleRoutes } from '@/features/people';
import { personalDataRoutes } from '@/features/personalData';
import { quotationRoutes } from '@/features/quotations';
import { settingsRoutes } from '@/features/settings';
import { standRoutes } from '@/features/stands';
import { syncRoutes } from '@/features/sync';
import type { Routes } from '@/types/navigation';

/** The screens that open on top of the tabs. */
export const signedInRoutes: Routes = {
  ...accountRoutes,
  ...adminRoutes,
  ...captureRoutes,
  ...catalogRoutes,
  ...conversationRoutes,
  ...duplicateRoutes,
  ...followUpRoutes,
  ...importRoutes,
  ...leadRoutes,
  ...overviewRoutes,
  ...peopleRoutes,
  ...personalDataRoutes,
  ...quotationRoutes,
  ...settingsRoutes,
  ...standRoutes,
  ...syncRoutes,
};
