import { restrictToAdministrators } from '@/features/shell';
import type { Routes } from '@/types/navigation';
import { ImportScreen } from './ImportScreen';

export const importRoutes: Routes = {
  Import: { component: restrictToAdministrators(ImportScreen), path: 'import/:kind' },
};
