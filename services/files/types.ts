export interface DownloadOptions {
  /** Reports the bytes received so far. */
  onProgress?: (byteCount: number) => void;
  signal?: AbortSignal;
}

export interface StoredFile {
  path: string;
  uri: string;
  sizeBytes: number;
}

/** Durable files, addressed by relative paths because iOS moves the app's directory with each update. */
export interface FileStorage {
  /** Copies a file from a picker or the camera, whose own copy may be purged. */
  importFile(path: string, sourceUri: string): Promise<void>;
  /** Leaves no file at `path` unless the download completes. */
  downloadFile(path: string, url: string, headers: Record<string, string>, options: DownloadOptions): Promise<void>;
  /** Returns a URI that images, viewers and the share sheet can open, or null if the file does not exist. */
  findUri(path: string): Promise<string | null>;
  /** Returns an empty list if `directory` does not exist. It must have no subdirectories. */
  listFiles(directory: string): Promise<{ name: string; sizeBytes: number }[]>;
  readSize(path: string): Promise<number>;
  /** Returns fewer than `byteCount` bytes at the end of the file. */
  readBytes(path: string, offset: number, byteCount: number): Promise<Uint8Array>;
  readBase64(path: string): Promise<string>;
  removeFile(path: string): Promise<void>;
  removeDirectory(path: string): Promise<void>;
}
