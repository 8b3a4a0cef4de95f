import { launchImageLibraryAsync } from 'expo-image-picker';

/** Resolves to the URI of a temporary copy, or to undefined if the user cancels. Needs no permission. */
export async function pickPhoto(): Promise<string | undefined> {
  const { assets } = await launchImageLibraryAsync({ mediaTypes: 'images' });
  return assets?.[0]?.uri;
}
