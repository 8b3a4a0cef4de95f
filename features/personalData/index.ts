import type { Routes } from '@/types/navigation';

export const personalDataRoutes: Routes = {};
