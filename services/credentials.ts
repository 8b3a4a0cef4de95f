import { modelName, osName } from 'expo-device';
import type { Device, SignInResponse } from '@/domain/users/signIn';
import { secureStorage } from './secureStorage';

const TOKEN_KEY = 'session-token';
const getInstallationCodeKey = (serverUrl: string) => `installation-code.${serverUrl}`;

export function readToken(): Promise<string | null> {
  return secureStorage.getItem(TOKEN_KEY);
}

export function removeToken(): Promise<void> {
  return secureStorage.removeItem(TOKEN_KEY);
}

export function readInstallationCode(serverUrl: string): Promise<string | null> {
  return secureStorage.getItem(getInstallationCodeKey(serverUrl));
}

export async function describeDevice(serverUrl: string): Promise<Device> {
  const installationCode = (await readInstallationCode(serverUrl)) ?? undefined;
  return { name: [modelName, osName].filter(Boolean).join(', '), installationCode };
}

export async function storeCredentials(serverUrl: string, { token, installationCode }: SignInResponse): Promise<void> {
  if (installationCode) await secureStorage.setItem(getInstallationCodeKey(serverUrl), installationCode);
  await secureStorage.setItem(TOKEN_KEY, token);
}
