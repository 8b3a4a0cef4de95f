import { changePageSchema, COMPANY_SCOPE, type ChangePage } from '@/domain/protocol/changeFeed';
import { pruneAcceptedWrites } from './acceptance';
import type { SyncContext } from './context';
import { Observable } from './observable';
import type { HttpRequest, ScopeState } from './ports';
import { isHistoryDiverged, type RestoreRecovery } from './restoreRecovery';

/** How often unselected events are refreshed, and how often an unchanged `syncedAt` is written to disk. */
const BACKGROUND_INTERVAL_MS = 60_000;
/** A poll that the network dropped must not delay the next one for long. */
const POLL_TIMEOUT_MS = 3000;
/** Storing a page blocks taps, so pages are small unless the user is waiting for the first download. */
const BACKGROUND_PAGE_SIZE = 150;
const DOWNLOAD_PAGE_SIZE = 2000;
const REPORTED_FAILURE_COUNT = 3;
const PRUNE_INTERVAL_MS = 60 * 60_000;

interface FetchedPage {
  page: ChangePage;
  /** The generation of the restore recovery in which the page was requested. */
  generation: number;
}

/** Reads the change feeds into the replica. */
export class Puller {
  /** From 0 to 1 while a feed of several pages is being read, otherwise null. */
  readonly progress = new Observable<number | null>(null);
  /** The API is reachable, but its feed repeatedly fails or cannot be parsed. */
  readonly isFailing = new Observable(false);
  private readonly failureCountsByScope = new Map<string, number>();
  private nextPruneTime = 0;

  constructor(
    private readonly context: SyncContext,
    private readonly recovery: RestoreRecovery,
  ) {}

  async pullChanges(): Promise<void> {
    const { records, connection, storageLock } = this.context;
    if (connection.state.get() === 'offline' && !(await connection.checkHealth())) return;
    if (!(await this.pullScope(COMPANY_SCOPE))) return;
    const eventIds = records.listConfirmedEventIds();
    await storageLock.runExclusive(() => this.removeEventsExcept(eventIds));

    const outdatedEventIds = eventIds.filter((eventId) => this.isOutdated(eventId));
    if (records.eventId !== null && outdatedEventIds.includes(records.eventId)) await this.pullScope(records.eventId);
    // One page per poll, so downloading other events never delays the selected one.
    const backgroundEventId = outdatedEventIds.find((eventId) => eventId !== records.eventId && this.isDue(eventId));
    if (!backgroundEventId) return;
    const fetched = await this.fetchPage(backgroundEventId);
    if (fetched) await this.storeFetchedPage(backgroundEventId, fetched);
  }

  /** Reads the feed of `scope` to its end, fetching each page while the previous one is stored. False if interrupted. */
  private async pullScope(scope: string): Promise<boolean> {
    let receivedCount = 0;
    try {
      let fetched = await this.fetchPage(scope);
      while (fetched) {
        const { cursor, changes, remainingCount } = fetched.page;
        if (remainingCount === 0) return await this.storeFetchedPage(scope, fetched);
        receivedCount += changes.length;
        this.progress.set(receivedCount / (receivedCount + remainingCount));
        const [next, isStored] = await Promise.all([
          this.fetchPage(scope, cursor),
          this.storeFetchedPage(scope, fetched),
        ]);
        fetched = isStored ? next : undefined;
      }
      return false;
    } finally {
      this.progress.set(null);
    }
  }

  private getState(scope: string): ScopeState {
    return this.context.confirmed.getScopeState(scope);
  }

  /** All scopes share one counter. An event that is ahead of the company may hold records that a restore lost. */
  private isOutdated(eventId: string): boolean {
    const [event, company] = [this.getState(eventId), this.getState(COMPANY_SCOPE)];
    return event.position !== company.position || event.commitId !== company.commitId;
  }

  private isDue(scope: string): boolean {
    const { syncedAt, isResetting } = this.getState(scope);
    return isResetting || Math.abs(this.context.clock.getWallTime() - (syncedAt ?? 0)) > BACKGROUND_INTERVAL_MS;
  }

  private async removeEventsExcept(eventIds: string[]): Promise<void> {
    const { confirmed } = this.context;
    for (const scope of Object.keys(confirmed.scopeStates.get())) {
      if (scope !== COMPANY_SCOPE && !eventIds.includes(scope)) await confirmed.removeEvent(scope);
    }
  }

  /** `nextCursor` replaces the stored cursor. The caller holds the storage lock. */
  private async prepareRequest(
    scope: string,
    nextCursor?: string,
  ): Promise<{ request: HttpRequest; generation: number }> {
    await this.recovery.flagWritesWithoutCursor();
    const { cursor, isResetting, syncedAt } = this.getState(scope);
    const isAwaited = syncedAt === null && [COMPANY_SCOPE, this.context.records.eventId].includes(scope);
    const query = {
      scope,
      limit: String(isAwaited ? DOWNLOAD_PAGE_SIZE : BACKGROUND_PAGE_SIZE),
      cursor: nextCursor ?? cursor ?? undefined,
      commits: await this.context.acceptedWrites.readLastCommitId(),
    };
    // A download, or a poll that may have failed only for being slow, gets the default timeout.
    const isDownload = isResetting || nextCursor !== undefined;
    const timeoutMs = isDownload || this.failureCountsByScope.get(scope) ? undefined : POLL_TIMEOUT_MS;
    return { request: { method: 'GET', path: '/changes', query, timeoutMs }, generation: this.recovery.generation };
  }

  private trackFailures(scope: string, hasFailed: boolean): void {
    this.failureCountsByScope.set(scope, hasFailed ? (this.failureCountsByScope.get(scope) ?? 0) + 1 : 0);
    this.isFailing.set(Math.max(...this.failureCountsByScope.values()) >= REPORTED_FAILURE_COUNT);
  }

  private async fetchPage(scope: string, nextCursor?: string): Promise<FetchedPage | undefined> {
    const { connection, storageLock } = this.context;
    const { request, generation } = await storageLock.runExclusive(() => this.prepareRequest(scope, nextCursor));
    const result = await connection.request(request, changePageSchema);

    this.trackFailures(scope, result.kind === 'failed' && (await connection.checkHealth()));
    if (isHistoryDiverged(result)) await this.recovery.recoverWrites(generation);
    return result.kind === 'accepted' ? { page: result.body, generation } : undefined;
  }

  /** Returns false for a page that a restore recovery has made obsolete. */
  private storeFetchedPage(scope: string, { page, generation }: FetchedPage): Promise<boolean> {
    return this.context.storageLock.runExclusive(async () => {
      if (generation !== this.recovery.generation) return false;
      await this.storePage(scope, page);
      await this.pruneIfDue(page.serverTime);
      return true;
    });
  }

  private async pruneIfDue(serverTime: number): Promise<void> {
    if (serverTime < this.nextPruneTime) return;
    this.nextPruneTime = serverTime + PRUNE_INTERVAL_MS;
    await pruneAcceptedWrites(this.context, serverTime);
  }

  private async storePage(
    scope: string,
    { cursor, position, commitId, isReset, remainingCount, changes }: ChangePage,
  ): Promise<void> {
    const previous = this.getState(scope);
    if (cursor === previous.cursor && !this.isDue(scope)) return;
    const isResetting = isReset || previous.isResetting;
    const isLastPage = remainingCount === 0;
    // Before its first page a scope holds only answers to writes. In the company scope those can have become invisible.
    const mayHoldInvisibleRecords = previous.cursor !== null || scope === COMPANY_SCOPE;
    await this.context.confirmed.updateScope(scope, {
      markStale: isReset && mayHoldInvisibleRecords,
      changes,
      removeStale: isResetting && isLastPage,
      state: {
        cursor,
        position,
        commitId,
        isResetting: isResetting && !isLastPage,
        syncedAt: isLastPage ? this.context.clock.getWallTime() : previous.syncedAt,
      },
    });
  }
}
