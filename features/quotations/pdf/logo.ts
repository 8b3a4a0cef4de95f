import { useQueries } from '@tanstack/react-query';
import { getCompany } from '@/domain/company/companyRecord';
import { runReading } from '@/domain/records/reading';
import { useObservableSelector, useRecordSelector, useWorkspace } from '@/hooks';
import type { Workspace } from '@/services/workspace';
import type { LocalReader } from '@/sync/localRecords';

const DOWNLOAD_TIMEOUT_MS = 3000;
const PREFETCH_RETRY_COUNT = 5;

const selectLogoUrls = (records: LocalReader) => runReading(records, getCompany()).logoHistory;

/** Downloads the logos while the server is reachable. Earlier logos count too, because saved quotations keep theirs. */
export function useLogoPrefetch(): void {
  const { engine, mediaFiles } = useWorkspace();
  const isOnline = useObservableSelector(engine.connection.state, (state) => state === 'online');
  const logoUrls = useRecordSelector(selectLogoUrls);
  useQueries({
    queries: logoUrls.map((logoUrl) => ({
      queryKey: ['logoPrefetch', logoUrl],
      queryFn: () => mediaFiles.loadUri(logoUrl),
      enabled: isOnline,
      staleTime: Infinity,
      retry: PREFETCH_RETRY_COUNT,
      notifyOnChangeProps: [],
    })),
  });
}

/** Returns the logo as a data URI, or undefined if it cannot be had quickly: the PDF then shows the company's name. */
export async function loadLogo({ engine, mediaFiles }: Workspace, logoUrl: string): Promise<string | undefined> {
  if (logoUrl === '') return undefined;
  if (engine.connection.state.get() !== 'online' && !(await mediaFiles.isStored(logoUrl))) return undefined;
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), DOWNLOAD_TIMEOUT_MS);
  return mediaFiles
    .loadDataUri(logoUrl, { signal: controller.signal })
    .catch(() => undefined)
    .finally(() => clearTimeout(timer));
}
