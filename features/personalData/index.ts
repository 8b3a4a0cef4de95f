import { restrictToAdministrators } from '@/features/shell';
import type { Routes } from '@/types/navigation';
import { AuditLogScreen } from './AuditLogScreen';
import { PersonalDataScreen } from './PersonalDataScreen';
import { PersonSearchScreen } from './PersonSearchScreen';

export * from './ActivitySummary';
export * from './QueryStatus';
export * from './ServerList';
export * from './usePeopleApi';

export const personalDataRoutes: Routes = {
  PersonalDataSearch: { component: restrictToAdministrators(PersonSearchScreen), path: 'admin/personal-data' },
  PersonalData: { component: restrictToAdministrators(PersonalDataScreen), path: 'admin/personal-data/:personId' },
  AuditLog: { component: restrictToAdministrators(AuditLogScreen), path: 'admin/audit-log' },
};
