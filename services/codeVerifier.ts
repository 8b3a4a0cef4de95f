import { CryptoDigestAlgorithm, CryptoEncoding, digestStringAsync, randomUUID } from 'expo-crypto';
import { secureStorage } from './secureStorage';

const getVerifierKey = (serverUrl: string) => `code-verifier.${serverUrl}`;

/**
 * Returns the PKCE challenge of a new verifier. The verifier is stored, because the app can be unloaded while the
 * user is at the OpenID provider.
 */
export async function createCodeChallenge(serverUrl: string): Promise<string> {
  const verifier = randomUUID() + randomUUID();
  await secureStorage.setItem(getVerifierKey(serverUrl), verifier);
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, verifier, { encoding: CryptoEncoding.BASE64 });
  return digest.replace(/\+/g, '-').replace(/\//g, '_').replace(/=/g, '');
}

/** Removes and returns the verifier, or returns null if this device has no company sign-in in progress. */
export async function takeCodeVerifier(serverUrl: string): Promise<string | null> {
  const verifier = await secureStorage.getItem(getVerifierKey(serverUrl));
  await secureStorage.removeItem(getVerifierKey(serverUrl));
  return verifier;
}
