import type { Routes } from '@/types/navigation';
import { ChangePasswordScreen } from './ChangePasswordScreen';
import { SettingsScreen } from './SettingsScreen';

export * from './LanguageChips';
export * from './NewPasswordField';
export * from './useLanguageUpload';

export const settingsRoutes: Routes = {
  Settings: { component: SettingsScreen, path: 'settings' },
  ChangePassword: { component: ChangePasswordScreen, path: 'settings/password' },
};
