import { getFileName, type SharedFile } from './sharedFile';

/** A browser saves the file as a download. */
export function shareFile(sharedFile: SharedFile): Promise<void> {
  const link = document.createElement('a');
  link.download = getFileName(sharedFile);
  link.href =
    'uri' in sharedFile
      ? sharedFile.uri
      : URL.createObjectURL(new Blob([sharedFile.text], { type: sharedFile.mediaType }));
  link.click();
  return Promise.resolve();
}
