import type { Routes } from '@/types/navigation';
import { SettingsScreen } from './SettingsScreen';

export * from './LanguageChips';
export * from './useLanguageUpload';

export const settingsRoutes: Routes = { Settings: { component: SettingsScreen, path: 'settings' } };
