import { SSO_RETURN_PATH } from '@/domain/users/companySignIn';
import type { Routes } from '@/types/navigation';
import { AcceptInvitationScreen } from './AcceptInvitationScreen';
import { CompanySignInScreen } from './CompanySignInScreen';
import { EnterServerScreen } from './EnterServerScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { ScanServerScreen } from './ScanServerScreen';
import { SignInScreen } from './SignInScreen';

export { useSignInOptions } from './usePublicApi';

export const signedOutRoutes: Routes = {
  SignIn: { component: SignInScreen, path: '' },
  AcceptInvitation: { component: AcceptInvitationScreen, path: 'invitation' },
  ResetPassword: { component: ResetPasswordScreen, path: 'reset-password' },
  CompanySignIn: { component: CompanySignInScreen, path: SSO_RETURN_PATH },
  EnterServer: { component: EnterServerScreen, path: 'server' },
  ScanServer: { component: ScanServerScreen, path: 'server/scan' },
};
