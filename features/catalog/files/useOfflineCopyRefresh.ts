import { useEffect } from 'react';
import { COMPANY_SCOPE } from '@/domain/protocol/changeFeed';
import { useObservable, useObservableSelector, useRecordSelector, useWorkspace } from '@/hooks';
import { selectAccessibleCatalogFiles } from './catalogFiles';
import { isScopeDownloaded, refreshOfflineCopies } from './offlineCopies';

/** Keeps the downloaded catalog files current, whichever screen is open. */
export function useOfflineCopyRefresh(): void {
  const workspace = useWorkspace();
  const isLoaded = useObservable(workspace.engine.confirmed.isLoaded);
  // After a sign-in the list of files is empty or partial until the company's records have been downloaded.
  const isDownloaded = useObservableSelector(workspace.engine.confirmed.scopeStates, (states) =>
    isScopeDownloaded(states[COMPANY_SCOPE]),
  );
  const isOnline = useObservable(workspace.engine.connection.state) === 'online';
  const files = useRecordSelector(selectAccessibleCatalogFiles);

  useEffect(() => {
    if (!isLoaded || !isDownloaded || !isOnline) return;
    // `files` can lag one render behind `isLoaded`, and an incomplete list would delete current copies.
    refreshOfflineCopies(workspace, selectAccessibleCatalogFiles(workspace.engine.records)).catch(console.error);
  }, [workspace, isLoaded, isDownloaded, isOnline, files]);
}
