import { detectMediaType, SIGNATURE_BYTE_COUNT } from '@/domain/media/mediaTypes';
import { findMediaId } from '@/domain/media/mediaUrl';
import type { HttpResponse, MediaOutbox, SendRequest } from '@/sync/ports';
import type { Account } from '../accountStorage';
import { RequestError } from '../api/requestError';
import { createId } from '../ids';
import { fileStorage } from './fileStorage';
import type { DownloadOptions } from './types';

export const DOWNLOAD_DIRECTORY = 'downloads';
const UPLOAD_TIMEOUT_MS = 15 * 60_000;

export function clearDownloads(): Promise<void> {
  return fileStorage.removeDirectory(DOWNLOAD_DIRECTORY);
}

async function readMediaType(path: string) {
  return detectMediaType(await fileStorage.readFirstBytes(path, SIGNATURE_BYTE_COUNT));
}

/** Photos and PDFs on the device: those that this account added, and downloaded ones. A URL's content never changes. */
export class MediaFiles implements MediaOutbox {
  constructor(
    private readonly account: Account,
    private readonly authorizationHeaders: Record<string, string>,
    private readonly sendRequest: SendRequest,
  ) {}

  /** Stores a picked file for upload and returns its media id, to be passed in a write's `mediaIds`. */
  async add(sourceUri: string): Promise<string> {
    const mediaId = createId();
    await fileStorage.importFile(this.getPaths(mediaId).outbox, sourceUri);
    return mediaId;
  }

  /** Identifies a file from `add` by its first bytes, as the server will. */
  detectType(mediaId: string) {
    return readMediaType(this.getPaths(mediaId).outbox);
  }

  async upload(mediaId: string): Promise<HttpResponse | null> {
    const path = this.getPaths(mediaId).outbox;
    if ((await fileStorage.findUri(path)) === null) return null;
    const body = new FormData();
    body.append('file', await fileStorage.createFormPart(path));
    const headers = { 'content-type': 'multipart/form-data' };
    return this.sendRequest({
      method: 'POST',
      path: '/media',
      query: { id: mediaId },
      headers,
      body,
      timeoutMs: UPLOAD_TIMEOUT_MS,
    });
  }

  async remove(mediaId: string): Promise<void> {
    for (const path of Object.values(this.getPaths(mediaId))) await fileStorage.removeFile(path);
  }

  async isStored(url: string): Promise<boolean> {
    return (await this.findStoredFile(url)) !== undefined;
  }

  /** Returns a local URI, downloading the file first if necessary. Throws a `RequestError` if that fails. */
  async loadUri(url: string, options: DownloadOptions = {}): Promise<string> {
    return (await this.loadFile(url, options)).uri;
  }

  async loadDataUri(url: string, options: DownloadOptions = {}): Promise<string> {
    const { path } = await this.loadFile(url, options);
    return `data:${await readMediaType(path)};base64,${await fileStorage.readBase64(path)}`;
  }

  private getPaths(mediaId: string) {
    return { outbox: `outbox/${this.account.userId}/${mediaId}`, download: `${DOWNLOAD_DIRECTORY}/${mediaId}` };
  }

  private getUrlPaths(url: string) {
    const mediaId = findMediaId(url);
    if (!mediaId) throw new Error(`"${url}" is not a media URL`);
    return this.getPaths(mediaId);
  }

  private async findStoredFile(url: string) {
    for (const path of Object.values(this.getUrlPaths(url))) {
      const uri = await fileStorage.findUri(path);
      if (uri !== null) return { path, uri };
    }
    return undefined;
  }

  private async loadFile(url: string, options: DownloadOptions) {
    if (!(await this.isStored(url))) await this.download(url, options);
    const file = await this.findStoredFile(url);
    if (!file) throw new RequestError(null);
    return file;
  }

  private async download(url: string, options: DownloadOptions): Promise<void> {
    const path = this.getUrlPaths(url).download;
    await fileStorage.downloadFile(path, this.account.serverUrl + url, this.authorizationHeaders, options).catch(() => {
      throw new RequestError(null);
    });
    // A Wi-Fi login page also answers with status 200.
    if (!(await readMediaType(path))) await fileStorage.removeFile(path);
  }
}
