import type { Routes } from '@/types/navigation';

export const AdminScreen = () => null;
export const adminRoutes: Routes = {};
