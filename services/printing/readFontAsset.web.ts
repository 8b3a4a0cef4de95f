import { Asset } from 'expo-asset';

/** Returns a bundled font as a data URI. */
export async function readFontAsset(assetId: number): Promise<string> {
  const response = await fetch(Asset.fromModule(assetId).uri);
  if (!response.ok) throw new Error(`Font request ${response.url} failed with status ${response.status}`);
  const reader = new FileReader();
  reader.readAsDataURL(await response.blob());
  await new Promise((resolve) => reader.addEventListener('loadend', resolve));
  if (reader.error) throw reader.error;
  return reader.result as string;
}
