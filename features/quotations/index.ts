import type { Routes } from '@/types/navigation';

export const QuotationListScreen = () => null;
export const quotationRoutes: Routes = {};
