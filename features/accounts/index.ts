import type { Routes } from '@/types/navigation';

export const accountRoutes: Routes = {};
