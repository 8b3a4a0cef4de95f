import { useEffect } from 'react';
import { useObservable, useRecordSelector, useWorkspace } from '@/hooks';
import { selectAccessibleCatalogFiles } from './catalogFiles';
import { refreshOfflineCopies } from './offlineCopies';

/** Keeps the downloaded catalog files current, whichever screen is open. */
export function useOfflineCopyRefresh(): void {
  const workspace = useWorkspace();
  const isLoaded = useObservable(workspace.engine.confirmed.isLoaded);
  const isOnline = useObservable(workspace.engine.connection.state) === 'online';
  const files = useRecordSelector(selectAccessibleCatalogFiles);

  useEffect(() => {
    if (!isLoaded || !isOnline) return;
    // `files` can lag one render behind `isLoaded`, and an incomplete list would delete current copies.
    refreshOfflineCopies(workspace, selectAccessibleCatalogFiles(workspace.engine.records)).catch(console.error);
  }, [workspace, isLoaded, isOnline, files]);
}
