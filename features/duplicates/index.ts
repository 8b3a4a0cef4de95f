import type { Routes } from '@/types/navigation';
import { DuplicateListScreen } from './DuplicateListScreen';
import { MergeScreen } from './MergeScreen';

export const duplicateRoutes: Routes = {
  Duplicates: { component: DuplicateListScreen, path: 'duplicates', needsStand: true },
  MergePeople: { component: MergeScreen, path: 'duplicates/:personId/:duplicateId', needsStand: true },
};
