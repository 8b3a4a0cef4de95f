import type { Routes } from '@/types/navigation';

export const importRoutes: Routes = {};
