import type { Routes } from '@/types/navigation';
import { AddToQuotationScreen } from './AddToQuotationScreen';
import { EditQuotationScreen, NewQuotationScreen, ReviseQuotationScreen } from './EditorScreens';
import { QuotationScreen } from './QuotationScreen';

export { useLogoPrefetch } from './pdf/logo';
export { QuotationListScreen } from './QuotationListScreen';
export { QuotationBadges, QuotationRow } from './QuotationRows';

export const quotationRoutes: Routes = {
  NewQuotation: { component: NewQuotationScreen, path: 'quotes/new/:captureId', needsStand: true },
  AddToQuotation: { component: AddToQuotationScreen, path: 'quotes/add/:productId/:brandId', needsStand: true },
  Quotation: { component: QuotationScreen, path: 'quotes/:quotationId', needsStand: true },
  EditQuotation: { component: EditQuotationScreen, path: 'quotes/:quotationId/edit', needsStand: true },
  ReviseQuotation: { component: ReviseQuotationScreen, path: 'quotes/:parentId/revise/:quotationId', needsStand: true },
};
