import type { Routes } from '@/types/navigation';
import { EditFollowUpScreen } from './EditFollowUpScreen';
import { FollowUpScreen } from './FollowUpScreen';
import { NewFollowUpScreen } from './NewFollowUpScreen';

export { FollowUpLink } from './FollowUpLink';
export { FollowUpListScreen } from './FollowUpListScreen';
export { useOverdueCount } from './useOverdue';
export { useReminders } from './useReminders';

export const followUpRoutes: Routes = {
  NewFollowUp: { component: NewFollowUpScreen, path: 'follow-ups/new/:followUpId', needsStand: true },
  FollowUp: { component: FollowUpScreen, path: 'follow-ups/:followUpId', needsStand: true },
  EditFollowUp: { component: EditFollowUpScreen, path: 'follow-ups/:followUpId/edit', needsStand: true },
};
