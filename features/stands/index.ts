import type { Routes } from '@/types/navigation';
import { ChooseStandScreen } from './ChooseStandScreen';

export { FirstStandScreen } from './ChooseStandScreen';
export * from './useSelectedStand';

export const standRoutes: Routes = { ChooseStand: { component: ChooseStandScreen, path: 'stand', needsStand: true } };
