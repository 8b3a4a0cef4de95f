import { SSO_RETURN_PATH } from '@/domain/users/companySignIn';

export function getReturnUrl(): string {
  return `${location.origin}/app/${SSO_RETURN_PATH}`;
}

/** Leaves the page, because only one window can own the storage. The app then starts again at the return URL. */
export function openAuthSession(authorizationUrl: string): Promise<null> {
  location.assign(authorizationUrl);
  return Promise.resolve(null);
}
