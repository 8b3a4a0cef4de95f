import { restrictToAdministrators } from '@/features/shell';
import type { Routes } from '@/types/navigation';
import { AccountListScreen } from './AccountListScreen';
import { AccountScreen } from './AccountScreen';
import { EditAccountScreen } from './EditAccountScreen';
import { InviteScreen } from './InviteScreen';
import { ServerCodeScreen } from './ServerCodeScreen';

export const accountRoutes: Routes = {
  Accounts: { component: restrictToAdministrators(AccountListScreen), path: 'admin/accounts' },
  Account: { component: restrictToAdministrators(AccountScreen), path: 'admin/accounts/:userId' },
  InviteAccount: { component: restrictToAdministrators(InviteScreen), path: 'admin/accounts/:userId/invite' },
  EditAccount: { component: restrictToAdministrators(EditAccountScreen), path: 'admin/accounts/:userId/edit' },
  ServerCode: { component: restrictToAdministrators(ServerCodeScreen), path: 'admin/server-code' },
};
