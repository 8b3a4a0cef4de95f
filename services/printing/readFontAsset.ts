import { Asset } from 'expo-asset';
import { File } from 'expo-file-system';

/** Returns a bundled font as a data URI. */
export async function readFontAsset(assetId: number): Promise<string> {
  const { localUri, uri } = await Asset.fromModule(assetId).downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri ?? uri).base64()}`;
}
