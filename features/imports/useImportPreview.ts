import { useQuery } from '@tanstack/react-query';
import { serializeImportOptions, type ImportOptions } from '@/domain/imports/options';
import { importPreviewSchema } from '@/domain/imports/schema';
import { useWorkspace } from '@/hooks';
import { createFormPart } from '@/services/files/formPart';
import type { ImportSource } from './importSource';

const PREVIEW_TIMEOUT_MS = 10 * 60_000;

/** Uploads the file again for each change of `options`, because the server keeps nothing between requests. */
export function useImportPreview({ kind, eventId, file }: ImportSource, options: ImportOptions) {
  const { requestApi } = useWorkspace();
  const query = serializeImportOptions({ ...options, eventId });

  async function fetchPreview() {
    const body = new FormData();
    body.append('file', await createFormPart(file.uri));
    const headers = { 'content-type': 'multipart/form-data' };
    const path = `/imports/${kind}/preview`;
    return requestApi(
      { method: 'POST', path, query, headers, body, timeoutMs: PREVIEW_TIMEOUT_MS },
      importPreviewSchema,
    );
  }

  return useQuery({
    queryKey: ['importPreview', kind, file.uri, query],
    queryFn: fetchPreview,
    staleTime: 'static',
    gcTime: 0,
    structuralSharing: false,
  });
}
