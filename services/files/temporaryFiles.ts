import { Directory, File, Paths } from 'expo-file-system';

export const PARTIAL_FILE_DIRECTORY = 'partial';
export const SHARED_FILE_DIRECTORY = 'shared';
/** Where the camera, the pickers, the image manipulator and the printer store their results on both platforms. */
const RESULT_DIRECTORIES = ['Camera', 'DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

/** Deletes the temporary files that sharing or a killed app left behind. Call it only while no screen uses one. */
export function clearTemporaryFiles(): void {
  for (const name of [...RESULT_DIRECTORIES, PARTIAL_FILE_DIRECTORY, SHARED_FILE_DIRECTORY]) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}

/** Deletes a file that the camera, a picker or the image manipulator left in the app's cache. */
export function removeTemporaryFile(uri: string): void {
  const file = new File(uri);
  if (file.uri.startsWith(Paths.cache.uri) && file.exists) file.delete();
}
