import type { Routes } from '@/types/navigation';

export const LeadListScreen = () => null;
export const leadRoutes: Routes = {};
