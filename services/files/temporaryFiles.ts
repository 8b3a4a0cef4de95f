import { File, Paths } from 'expo-file-system';

/** Deletes a file that the camera, a picker or the image manipulator left in the app's cache. */
export function removeTemporaryFile(uri: string): void {
  const file = new File(uri);
  if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}
