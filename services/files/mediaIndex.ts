import { getMediaUrl } from '@/domain/media/mediaUrl';
import { Observable } from '@/sync/observable';
import { fileStorage } from './fileStorage';

export type ByteCountsByUrl = ReadonlyMap<string, number>;

function replaceEntry(byteCounts: ByteCountsByUrl | null, url: string, byteCount: number | null): ByteCountsByUrl {
  const copy = new Map(byteCounts);
  if (byteCount === null) copy.delete(url);
  else copy.set(url, byteCount);
  return copy;
}

/** Lets screens observe which media files are on the device and which are being downloaded. */
export class MediaIndex {
  /** The size of each stored file. Null until `load` has read the directories. */
  readonly storedBytes = new Observable<ByteCountsByUrl | null>(null);
  /** The progress of each running download. */
  readonly receivedBytes = new Observable<ByteCountsByUrl>(new Map());
  private loading: Promise<void> | undefined;

  constructor(private readonly directories: string[]) {}

  /** Reads the directories once, on first use, so that startup does not depend on the number of files. */
  load(): Promise<void> {
    this.loading ??= this.readDirectories().catch((error: unknown) => {
      this.loading = undefined;
      throw error;
    });
    return this.loading;
  }

  /** A `byteCount` of null removes the entry. */
  async setStoredBytes(url: string, byteCount: number | null): Promise<void> {
    if (!this.loading) return;
    await this.loading;
    this.storedBytes.set(replaceEntry(this.storedBytes.get(), url, byteCount));
  }

  beginDownload(url: string): void {
    this.receivedBytes.set(replaceEntry(this.receivedBytes.get(), url, 0));
  }

  /** Ignores a throttled progress event that arrives after `endDownload`. */
  setReceivedBytes(url: string, byteCount: number): void {
    if (this.receivedBytes.get().has(url))
      this.receivedBytes.set(replaceEntry(this.receivedBytes.get(), url, byteCount));
  }

  endDownload(url: string): void {
    this.receivedBytes.set(replaceEntry(this.receivedBytes.get(), url, null));
  }

  private async readDirectories(): Promise<void> {
    const files = (await Promise.all(this.directories.map((directory) => fileStorage.listFiles(directory)))).flat();
    this.storedBytes.set(new Map(files.map(({ name, sizeBytes }) => [getMediaUrl(name), sizeBytes])));
  }
}
