import type { DraftStore } from '@/sync/drafts';
import { SyncEngine } from '@/sync/engine';
import { startScheduler } from '@/sync/scheduler';
import { createAccountStorage, getAccountKey, type Account } from './accountStorage';
import { createRequestSender, getAuthorizationHeaders } from './api/httpClient';
import type { RequestApi } from './api/publicApi';
import { unwrapResult } from './api/requestError';
import { readToken, removeToken } from './credentials';
import { getDatabase } from './database/database';
import { createSqliteAcceptedWriteLog } from './database/sqliteAcceptedWrites';
import {
  belongsToOtherAccount,
  clearReplica,
  createSqliteReplica,
  listImageUrlsOutsideScope,
} from './database/sqliteReplica';
import { startDraftFileCleanup } from './files/draftFileCleanup';
import { clearDownloads, clearExports, clearPersonalDownloads, MediaFiles } from './files/mediaFiles';
import { clearTemporaryFiles } from './files/temporaryFiles';
import { createId } from './ids';
import { subscribeToNetworkEvents } from './networkEvents';

export type SignOutReason = 'requested' | 'expired';

/** The services of the signed-in account. */
export interface Workspace {
  account: Account;
  engine: SyncEngine;
  drafts: DraftStore;
  mediaFiles: MediaFiles;
  /** For operations that need the server. Everything else is submitted to `engine`. */
  requestApi: RequestApi;
  syncNow: () => Promise<void>;
  /** Removes the token and the cached records. The queue, drafts and accepted writes stay for the next sign-in. */
  signOut: () => Promise<void>;
}

/** The user of an expired session signs in again, possibly on a network that is too slow for the catalogs. */
async function clearCachedRecords(reason: SignOutReason = 'requested'): Promise<void> {
  await (reason === 'expired' ? clearPersonalDownloads() : clearDownloads());
  await clearReplica(await getDatabase());
  clearTemporaryFiles();
}

/** Deletes what a killed app left behind. The files are listed at once, before a form can add one. */
async function removeLeftoverFiles(engine: SyncEngine, mediaFiles: MediaFiles): Promise<void> {
  clearTemporaryFiles();
  const mediaIds = await mediaFiles.listAddedMediaIds();
  await clearExports();
  if (mediaIds.length > 0) await engine.removeOrphanedFiles(mediaIds);
}

export async function openWorkspace(
  account: Account,
  onSignedOut: (reason: SignOutReason) => void,
): Promise<Workspace> {
  const [database, token] = await Promise.all([getDatabase(), readToken()]);
  const accountKey = getAccountKey(account);
  if (await belongsToOtherAccount(database, accountKey)) await clearCachedRecords();

  const authorizationHeaders = getAuthorizationHeaders(token ?? '');
  const sendRequest = createRequestSender(account.serverUrl, authorizationHeaders);
  const storage = createAccountStorage(account);
  const mediaFiles = new MediaFiles(account, authorizationHeaders, sendRequest);
  const replica = createSqliteReplica(database, accountKey);

  /** The card photos go first, so the next sync repeats a removal that was interrupted. */
  async function removeScope(scope: string): Promise<void> {
    await mediaFiles.removeImagesExcept(new Set(await listImageUrlsOutsideScope(database, scope)));
    await replica.removeScope(scope);
  }

  const engine = new SyncEngine(account.userId, {
    storage,
    replica: { ...replica, removeScope },
    acceptedWrites: createSqliteAcceptedWriteLog(database, accountKey),
    sendRequest,
    mediaOutbox: mediaFiles,
    clock: { getWallTime: () => Date.now(), getMonotonicTime: () => performance.now() },
    createId,
  });
  await engine.open();
  startDraftFileCleanup(engine.drafts, engine.queue, mediaFiles);
  removeLeftoverFiles(engine, mediaFiles).catch(console.error);

  const { syncNow, stop: stopScheduler } = startScheduler(engine, console.error);
  const unsubscribeFromNetwork = subscribeToNetworkEvents({
    onDisconnect: () => engine.connection.markOffline(),
    onSyncOpportunity: syncNow,
  });
  const unsubscribeFromConnection = engine.connection.state.subscribe(() => {
    if (engine.connection.state.get() === 'unauthorized') closeWorkspace('expired').catch(console.error);
  });

  async function closeWorkspace(reason: SignOutReason): Promise<void> {
    stopScheduler();
    unsubscribeFromNetwork();
    unsubscribeFromConnection();
    mediaFiles.close();
    try {
      await engine.close();
      await removeToken();
      await clearCachedRecords(reason);
    } finally {
      onSignedOut(reason);
    }
  }

  return {
    account,
    engine,
    drafts: engine.drafts,
    mediaFiles,
    syncNow,
    requestApi: async (request, schema) => unwrapResult(await engine.connection.request(request, schema)),
    signOut() {
      void sendRequest({ method: 'POST', path: '/auth/logout', body: {} });
      return closeWorkspace('requested');
    },
  };
}
