import { useMutation } from '@tanstack/react-query';
import { Refusal } from '@/domain/commands/refusal';
import { BYTES_PER_MEGABYTE } from '@/domain/media/mediaTypes';
import { findMediaId, getMediaUrl } from '@/domain/media/mediaUrl';
import { describeError, formatRefusal, useIsMounted, useWorkspace } from '@/hooks';
import type { MediaFiles } from '@/services/files/mediaFiles';
import { pickFile, type PickedFile } from '@/services/files/pickFile';
import { removeTemporaryFile } from '@/services/files/temporaryFiles';

export interface FileKind {
  mediaTypes: string[];
  maxMegabytes: number;
  /** Adds the file to the outbox and returns its media id, or throws a `Refusal` if its content has another type. */
  storeFile: (mediaFiles: MediaFiles, sourceUri: string) => Promise<string>;
}

interface MediaUrls {
  /** The form's current value. */
  url: string;
  /** The value that editing started from. */
  baseUrl: string;
}

/** Returns the `mediaIds` of a write: the file that was picked in this form, if any. */
export function listPickedMediaIds({ url, baseUrl }: MediaUrls): string[] {
  const mediaId = findMediaId(url);
  return mediaId && url !== baseUrl ? [mediaId] : [];
}

/** Resolves to null when the user cancels. */
async function pickAndStoreFile(kind: FileKind, mediaFiles: MediaFiles) {
  const file = await pickFile(kind.mediaTypes);
  if (!file) return null;
  try {
    if (file.sizeBytes > kind.maxMegabytes * BYTES_PER_MEGABYTE)
      throw new Refusal(413, 'file_too_large', { values: { megabytes: kind.maxMegabytes } });
    return { file, mediaId: await kind.storeFile(mediaFiles, file.uri) };
  } finally {
    removeTemporaryFile(file.uri);
  }
}

/** Picks a file, checks its size and type by the server's limits, and stores it for a queued upload. */
export function useFileImport(kind: FileKind, onImported: (url: string, file: PickedFile) => void) {
  const { mediaFiles } = useWorkspace();
  const isMounted = useIsMounted();
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => pickAndStoreFile(kind, mediaFiles),
    async onSuccess(stored) {
      if (!stored) return;
      // A form that was closed during the copy stores no draft, so nothing would refer to the file.
      if (isMounted()) onImported(getMediaUrl(stored.mediaId), stored.file);
      else await mediaFiles.remove(stored.mediaId);
    },
  });
  return {
    importFile: () => mutate(),
    isImporting: isPending,
    importError: error ? formatRefusal(describeError(error)) : undefined,
  };
}
