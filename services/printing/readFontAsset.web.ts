import { Asset } from 'expo-asset';
import { readDataUri } from '../files/readDataUri';

/** Returns a bundled font as a data URI. */
export async function readFontAsset(assetId: number): Promise<string> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  if (!response.ok) throw new Error(`Font request ${response.url} failed with status ${response.status}`);
  return readDataUri(await response.blob());
}
