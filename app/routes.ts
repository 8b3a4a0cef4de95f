import { accountRoutes } from '@/features/accounts';
import { adminRoutes } from '@/features/admin';
import { captureRoutes } from '@/features/capture';
import { catalogRoutes } from '@/features/catalog';
import { conversationRoutes } from '@/features/conversations';
import { followUpRoutes } from '@/features/followUps';
import { importRoutes } from '@/features/imports';
import { leadRoutes } from '@/features/leads';
import { peopleRoutes } from '@/features/people';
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
  ...followUpRoutes,
  ...importRoutes,
  ...leadRoutes,
  ...peopleRoutes,
  ...quotationRoutes,
  ...settingsRoutes,
  ...standRoutes,
  ...syncRoutes,
};
