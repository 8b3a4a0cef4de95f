import type { Routes } from '@/types/navigation';
import { SignInScreen } from './SignInScreen';

export const signedOutRoutes: Routes = { SignIn: { component: SignInScreen, path: '' } };
