import type { Routes } from '@/types/navigation';
import { ImportScreen } from './ImportScreen';

export const importRoutes: Routes = { Import: { component: ImportScreen, path: 'import/:kind' } };
