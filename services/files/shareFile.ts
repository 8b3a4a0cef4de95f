import { Directory, File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { getFileName, type SharedFile } from './sharedFile';
import { SHARED_FILE_DIRECTORY } from './temporaryFiles';

/** Opens the share sheet. It cannot tell whether the user sent anything. */
export async function shareFile(sharedFile: SharedFile): Promise<void> {
  // The receiving app may still be reading after the sheet closes, so a copy stays until the next share, start or sign-out.
  const directory = new Directory(Paths.cache, SHARED_FILE_DIRECTORY);
  if (directory.exists) directory.delete();
  directory.create();

  const file = new File(directory, getFileName(sharedFile));
  if ('text' in sharedFile) file.write(sharedFile.text);
  else await new File(sharedFile.uri).copy(file);
  await shareAsync(file.uri, { mimeType: sharedFile.mediaType });
}
