import { catalogFileSchema, type CatalogFile } from '@/domain/catalogFiles/schema';
import { createAccountStorage } from '@/services/accountStorage';
import { RequestError } from '@/services/api/requestError';
import type { StoredFile } from '@/services/files/types';
import type { Workspace } from '@/services/workspace';
import type { ScopeState } from '@/sync/ports';
import { readDocuments } from '@/sync/storedDocuments';

/** A marker records which `fileUrl` of a catalog file was downloaded last, so that a replacement can be detected. */
const MARKER_KEY_PREFIX = 'offlineCatalogFile/';
const markerSchema = catalogFileSchema.pick({ id: true, fileUrl: true });

export function isScopeDownloaded(state: ScopeState | undefined): boolean {
  return Boolean(state?.syncedAt) && !state?.isResetting;
}

/** For background downloads: the file stays listed as not downloaded, and the next run retries it. */
export function ignoreRequestError(error: unknown): void {
  if (!(error instanceof RequestError)) throw error;
}

/** Returns the device's copy of a catalog file, downloading it first if necessary. */
export async function loadOfflineCopy(
  { account, mediaFiles }: Workspace,
  { id, fileUrl }: CatalogFile,
  signal?: AbortSignal,
): Promise<StoredFile> {
  const storedFile = await mediaFiles.loadDocument(fileUrl, { signal });
  // A full disk must not prevent a stored file from opening.
  await createAccountStorage(account)
    .write(MARKER_KEY_PREFIX + id, JSON.stringify({ id, fileUrl }))
    .catch(console.error);
  return storedFile;
}

export async function removeOfflineCopy({ account, mediaFiles }: Workspace, file: CatalogFile): Promise<void> {
  await mediaFiles.removeDocument(file.fileUrl);
  await createAccountStorage(account).remove(MARKER_KEY_PREFIX + file.id);
}

/** Returns the marker of each of `files` that was replaced after its last download. */
async function listOutdatedMarkers({ account }: Workspace, files: CatalogFile[]) {
  const { documents: markers } = await readDocuments(createAccountStorage(account), MARKER_KEY_PREFIX, markerSchema);
  return markers.filter((marker) => files.some((file) => file.id === marker.id && file.fileUrl !== marker.fileUrl));
}

/** Returns the stored copy of an earlier version of `file`, or null. */
export async function findPreviousCopy(workspace: Workspace, file: CatalogFile): Promise<StoredFile | null> {
  const { mediaFiles } = workspace;
  const [marker] = await listOutdatedMarkers(workspace, [file]);
  return marker && (await mediaFiles.isStored(marker.fileUrl)) ? mediaFiles.loadDocument(marker.fileUrl) : null;
}

/**
 * Deletes the copies that are not among `currentFiles`, and downloads the replacement of each replaced one. A replaced
 * copy stays until its replacement is stored, because a connection that syncs records may be too slow for a PDF.
 */
export async function refreshOfflineCopies(workspace: Workspace, currentFiles: CatalogFile[]): Promise<void> {
  const { mediaFiles } = workspace;
  const outdatedMarkers = await listOutdatedMarkers(workspace, currentFiles);

  async function removeUnusedCopy(url: string): Promise<void> {
    if (!currentFiles.some((file) => file.fileUrl === url)) await mediaFiles.removeDocument(url);
  }

  for (const url of await mediaFiles.listDocumentUrls()) {
    if (!outdatedMarkers.some((marker) => marker.fileUrl === url)) await removeUnusedCopy(url);
  }
  for (const file of currentFiles) {
    const marker = outdatedMarkers.find(({ id }) => id === file.id);
    if (!marker) continue;
    const replacement = await loadOfflineCopy(workspace, file).catch(ignoreRequestError);
    if (replacement) await removeUnusedCopy(marker.fileUrl);
  }
}
