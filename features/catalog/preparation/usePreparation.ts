import { useIsMutating, useMutation, useQueryClient } from '@tanstack/react-query';
import { COMPANY_SCOPE } from '@/domain/protocol/changeFeed';
import { showErrorToast, useObservable, useObservableSelector, useRecordSelector, useWorkspace } from '@/hooks';
import { isScopeDownloaded } from '../files/offlineCopies';
import { useMediaIndex } from '../files/useFileStatus';
import { downloadEvent } from './downloadEvent';
import { computeTotals, selectEventFiles } from './eventFiles';

export type PreparationStatus = 'notStarted' | 'running' | 'incomplete' | 'offline' | 'ready';

/** The run lives in the mutation cache, so it continues, and can be stopped, after the screen is reopened. */
function useEventDownload(eventId: string) {
  const workspace = useWorkspace();
  const queryClient = useQueryClient();
  const mutationKey = ['downloadEvent', eventId];
  const { mutate, reset, isIdle } = useMutation({
    mutationKey,
    mutationFn: (controller: AbortController) => downloadEvent(workspace, eventId, controller.signal),
    onError: showErrorToast,
  });
  const isRunning = useIsMutating({ mutationKey }) > 0;

  function stopDownload() {
    for (const { state } of queryClient.getMutationCache().findAll({ mutationKey, status: 'pending' }))
      (state.variables as AbortController).abort();
    reset();
  }

  return { isRunning, hasRun: !isIdle, startDownload: () => mutate(new AbortController()), stopDownload };
}

/** Returns null until the device has read its own records and files. */
export function usePreparation(eventId: string) {
  const { engine } = useWorkspace();
  const index = useMediaIndex();
  const storedBytes = useObservable(index.storedBytes);
  const receivedBytes = useObservable(index.receivedBytes);
  const isLoaded = useObservable(engine.confirmed.isLoaded);
  const isOnline = useObservable(engine.connection.state) === 'online';
  const hasRecords = useObservableSelector(engine.confirmed.scopeStates, (states) =>
    [states[COMPANY_SCOPE], states[eventId]].every(isScopeDownloaded),
  );
  const files = useRecordSelector(selectEventFiles, eventId);
  const { isRunning, hasRun, startDownload, stopDownload } = useEventDownload(eventId);
  if (!storedBytes || !isLoaded) return null;

  const totals = computeTotals(files, storedBytes, receivedBytes);

  function getStatus(): PreparationStatus {
    if (isRunning) return 'running';
    if (hasRecords && totals.storedCount === totals.fileCount) return 'ready';
    if (!isOnline) return 'offline';
    return hasRun ? 'incomplete' : 'notStarted';
  }

  return {
    status: getStatus(),
    hasRecords,
    catalogFiles: files.catalogFiles,
    totals,
    logoTotals: computeTotals({ logoUrls: files.logoUrls }, storedBytes, receivedBytes),
    cardImageTotals: computeTotals({ cardImageUrls: files.cardImageUrls }, storedBytes, receivedBytes),
    startDownload,
    stopDownload,
  };
}

export type Preparation = NonNullable<ReturnType<typeof usePreparation>>;
