import type { Routes } from '@/types/navigation';

export const CatalogScreen = () => null;
export const catalogRoutes: Routes = {};
