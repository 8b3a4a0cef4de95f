import type { Routes } from '@/types/navigation';

export const FollowUpListScreen = () => null;
export const useOverdueCount = () => 0;
export const followUpRoutes: Routes = {};
