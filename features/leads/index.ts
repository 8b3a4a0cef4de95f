import type { Routes } from '@/types/navigation';
import { LeadScreen } from './LeadScreen';
import { NewLeadScreen } from './NewLeadScreen';

export { selectLeadRow, type LeadRowData } from './leadList';
export { LeadListScreen } from './LeadListScreen';
export { LeadRow } from './LeadRow';

export const leadRoutes: Routes = {
  NewLead: { component: NewLeadScreen, path: 'leads/new/:captureId', needsStand: true },
  Lead: { component: LeadScreen, path: 'leads/:leadId', needsStand: true },
};
