import type { Routes } from '@/types/navigation';

export const overviewRoutes: Routes = {};
