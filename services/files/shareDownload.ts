import { getAuthorizationHeaders } from '../api/httpClient';
import { RequestError } from '../api/requestError';
import { readToken } from '../credentials';
import { createId } from '../ids';
import type { Workspace } from '../workspace';
import { fileStorage } from './fileStorage';
import { EXPORT_DIRECTORY } from './mediaFiles';
import type { SharedFile } from './sharedFile';
import { shareFile } from './shareFile';

/** Downloads `apiPath` as the signed-in user and shares it. Throws a `RequestError` if the download fails. */
export async function shareDownload(
  { account, engine }: Workspace,
  apiPath: string,
  file: Pick<SharedFile, 'baseName' | 'extension' | 'mediaType'>,
): Promise<void> {
  // A Wi-Fi login page would answer the download with status 200.
  if (!(await engine.connection.checkHealth())) throw new RequestError(null);
  const path = `${EXPORT_DIRECTORY}/${createId()}`;
  const headers = getAuthorizationHeaders((await readToken()) ?? '');
  try {
    const uri = await fileStorage.downloadFile(path, account.serverUrl + apiPath, headers, {}).then(
      () => fileStorage.findUri(path),
      () => null,
    );
    if (uri === null) throw new RequestError(null);
    await shareFile({ ...file, uri });
  } finally {
    await fileStorage.removeFile(path);
  }
}
