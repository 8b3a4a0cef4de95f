import type { Routes } from '@/types/navigation';
import { SyncScreen } from './SyncScreen';

export const syncRoutes: Routes = { Sync: { component: SyncScreen, path: 'sync' } };
