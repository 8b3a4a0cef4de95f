import { createURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { SSO_RETURN_PATH } from '@/domain/users/companySignIn';

export function getReturnUrl(): string {
  return createURL(SSO_RETURN_PATH);
}

/** Opens the system's sign-in browser. Resolves to the parameters of the return URL, or null if the user closed it. */
export async function openAuthSession(authorizationUrl: string): Promise<Record<string, string> | null> {
  const result = await openAuthSessionAsync(authorizationUrl, getReturnUrl());
  return result.type === 'success' ? Object.fromEntries(new URL(result.url).searchParams) : null;
}
