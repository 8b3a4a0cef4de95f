import { detectMediaType, SIGNATURE_BYTE_COUNT } from '@/domain/media/mediaTypes';
import { findMediaId, getMediaUrl } from '@/domain/media/mediaUrl';
import type { HttpResponse, MediaOutbox, SendRequest } from '@/sync/ports';
import { getAccountKey, type Account } from '../accountStorage';
import { RequestError } from '../api/requestError';
import { createId } from '../ids';
import { fileStorage } from './fileStorage';
import { createFormPart } from './formPart';
import { MediaIndex } from './mediaIndex';
import { SharedDownloads } from './sharedDownloads';
import type { DownloadOptions, StoredFile } from './types';

const DOWNLOAD_DIRECTORY = 'downloads';
export const EXPORT_DIRECTORY = `${DOWNLOAD_DIRECTORY}/exports`;
const IMAGE_DIRECTORY = `${DOWNLOAD_DIRECTORY}/images`;
const DOCUMENT_DIRECTORY = `${DOWNLOAD_DIRECTORY}/documents`;
const UPLOAD_TIMEOUT_MS = 15 * 60_000;

type LoadOptions = Pick<DownloadOptions, 'signal'>;

export function clearDownloads(): Promise<void> {
  return fileStorage.removeDirectory(DOWNLOAD_DIRECTORY);
}

export function clearExports(): Promise<void> {
  return fileStorage.removeDirectory(EXPORT_DIRECTORY);
}

/** Leaves the catalog PDFs, which hold no personal data. */
export async function clearPersonalDownloads(): Promise<void> {
  await fileStorage.removeDirectory(IMAGE_DIRECTORY);
  await clearExports();
}

async function readMediaType(path: string) {
  return detectMediaType(await fileStorage.readBytes(path, 0, SIGNATURE_BYTE_COUNT));
}

function getPath(directory: string, url: string): string {
  const mediaId = findMediaId(url);
  if (!mediaId) throw new Error(`"${url}" is not a media URL`);
  return `${directory}/${mediaId}`;
}

/** Photos and PDFs on the device: those that this account added, and downloaded ones. A URL's content never changes. */
export class MediaFiles implements MediaOutbox {
  readonly index: MediaIndex;
  private readonly downloads = new SharedDownloads<StoredFile>();
  private readonly outboxDirectory: string;
  private readonly directories: string[];

  constructor(
    private readonly account: Account,
    private readonly authorizationHeaders: Record<string, string>,
    private readonly sendRequest: SendRequest,
  ) {
    this.outboxDirectory = `outbox/${getAccountKey(account).replace(/\W/g, '_')}`;
    this.directories = [this.outboxDirectory, IMAGE_DIRECTORY, DOCUMENT_DIRECTORY];
    this.index = new MediaIndex(this.directories);
  }

  /** Stores a picked file for upload and returns its media id, to be passed in a write's `mediaIds`. */
  async add(sourceUri: string): Promise<string> {
    const mediaId = createId();
    await fileStorage.importFile(this.getOutboxPath(mediaId), sourceUri);
    await this.updateIndex(getMediaUrl(mediaId));
    return mediaId;
  }

  async listAddedMediaIds(): Promise<string[]> {
    return (await fileStorage.listFiles(this.outboxDirectory)).map(({ name }) => name);
  }

  /** Identifies a file from `add` by its first bytes, as the server will. */
  detectType(mediaId: string) {
    return readMediaType(this.getOutboxPath(mediaId));
  }

  async upload(mediaId: string): Promise<HttpResponse | null> {
    const uri = await fileStorage.findUri(this.getOutboxPath(mediaId));
    if (uri === null) return null;
    const body = new FormData();
    body.append('file', await createFormPart(uri));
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

  remove(mediaId: string): Promise<void> {
    return this.removeCopies(getMediaUrl(mediaId), this.directories);
  }

  /** Removes the downloaded copy of a PDF. A copy that waits for its upload stays. */
  removeDocument(url: string): Promise<void> {
    return this.removeCopies(url, [DOCUMENT_DIRECTORY]);
  }

  /** Removes the other downloaded images. The copies that this account added stay with its writes. */
  async removeImagesExcept(keptUrls: ReadonlySet<string>): Promise<void> {
    for (const { name } of await fileStorage.listFiles(IMAGE_DIRECTORY)) {
      const url = getMediaUrl(name);
      if (!keptUrls.has(url)) await this.removeCopies(url, [IMAGE_DIRECTORY]);
    }
  }

  async listDocumentUrls(): Promise<string[]> {
    return (await fileStorage.listFiles(DOCUMENT_DIRECTORY)).map(({ name }) => getMediaUrl(name));
  }

  async isStored(url: string): Promise<boolean> {
    return (await this.findStoredFile(url)) !== undefined;
  }

  /** Returns the local URI of an image, downloading it first if necessary. Throws a `RequestError` if that fails. */
  async loadUri(url: string, options: LoadOptions = {}): Promise<string> {
    return (await this.loadFile(url, IMAGE_DIRECTORY, options)).uri;
  }

  async loadDataUri(url: string, options: LoadOptions = {}): Promise<string> {
    const { path } = await this.loadFile(url, IMAGE_DIRECTORY, options);
    return `data:${await readMediaType(path)};base64,${await fileStorage.readBase64(path)}`;
  }

  /** Like `loadUri`, for a PDF. */
  loadDocument(url: string, options: LoadOptions = {}): Promise<StoredFile> {
    return this.loadFile(url, DOCUMENT_DIRECTORY, options);
  }

  cancelDownload(url: string): void {
    this.downloads.cancelDownload(url);
  }

  /** Stops all downloads, so that none stores a file after sign-out. */
  close(): void {
    this.downloads.close();
  }

  private getOutboxPath(mediaId: string): string {
    return `${this.outboxDirectory}/${mediaId}`;
  }

  private async findStoredFile(url: string): Promise<StoredFile | undefined> {
    for (const directory of this.directories) {
      const path = getPath(directory, url);
      const uri = await fileStorage.findUri(path);
      if (uri !== null) return { path, uri, sizeBytes: await fileStorage.readSize(path) };
    }
    return undefined;
  }

  private async updateIndex(url: string): Promise<void> {
    await this.index.setStoredBytes(url, (await this.findStoredFile(url))?.sizeBytes ?? null);
  }

  private async removeCopies(url: string, directories: string[]): Promise<void> {
    for (const directory of directories) await fileStorage.removeFile(getPath(directory, url));
    await this.updateIndex(url);
  }

  private loadFile(url: string, directory: string, options: LoadOptions): Promise<StoredFile> {
    const findOrDownloadFile = async (signal: AbortSignal) => {
      if (!(await this.isStored(url))) await this.downloadFile(url, getPath(directory, url), signal);
      const file = await this.findStoredFile(url);
      if (!file) throw new RequestError(null);
      return file;
    };
    return this.downloads.joinDownload(url, findOrDownloadFile, options.signal);
  }

  private async downloadFile(url: string, path: string, signal: AbortSignal): Promise<void> {
    const onProgress = (byteCount: number) => this.index.setReceivedBytes(url, byteCount);
    this.index.beginDownload(url);
    try {
      await fileStorage.downloadFile(path, this.account.serverUrl + url, this.authorizationHeaders, {
        onProgress,
        signal,
      });
      // A Wi-Fi login page also answers with status 200.
      if (signal.aborted || !(await readMediaType(path))) await fileStorage.removeFile(path);
      await this.updateIndex(url);
    } catch {
      throw new RequestError(null);
    } finally {
      this.index.endDownload(url);
    }
  }
}
