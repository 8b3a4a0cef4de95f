import type { Workspace } from '@/services/workspace';
import { ignoreRequestError, loadOfflineCopy } from '../files/offlineCopies';
import { selectEventFiles } from './eventFiles';

/** Hides the latency of many small photos, and leaves connections free for sync. */
const CONCURRENT_DOWNLOAD_COUNT = 3;

/** Pulls the event's records, then downloads its missing files. A failed file does not stop the others. */
export async function downloadEvent(workspace: Workspace, eventId: string, signal: AbortSignal): Promise<void> {
  const { engine, mediaFiles } = workspace;
  await engine.pullChanges();
  await engine.confirmed.waitUntilLoaded();

  const { catalogFiles, logoUrls, cardImageUrls } = selectEventFiles(engine.records, eventId);
  const createImageTask = (url: string) => () => mediaFiles.loadUri(url, { signal });
  const pendingTasks: (() => Promise<unknown>)[] = [
    ...logoUrls.map(createImageTask),
    ...catalogFiles.map((file) => () => loadOfflineCopy(workspace, file, signal)),
    ...cardImageUrls.map(createImageTask),
  ];

  async function runPendingTasks(): Promise<void> {
    while (!signal.aborted && engine.connection.state.get() === 'online') {
      const runTask = pendingTasks.shift();
      if (!runTask) return;
      await runTask().catch(ignoreRequestError);
    }
  }
  await Promise.all(Array.from({ length: CONCURRENT_DOWNLOAD_COUNT }, runPendingTasks));
}
