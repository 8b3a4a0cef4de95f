import { getDocumentAsync } from 'expo-document-picker';

export interface PickedFile {
  uri: string;
  name: string;
  sizeBytes: number;
}

/** Resolves to null when the user cancels. */
export async function pickFile(mediaTypes: string[]): Promise<PickedFile | null> {
  const asset = (await getDocumentAsync({ type: mediaTypes, base64: false })).assets?.[0];
  return asset ? { uri: asset.uri, name: asset.name, sizeBytes: asset.size ?? 0 } : null;
}
