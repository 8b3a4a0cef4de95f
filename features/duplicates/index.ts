import type { Routes } from '@/types/navigation';

export const duplicateRoutes: Routes = {};
