import {
  changePageSchema,
  COMPANY_SCOPE,
  MAX_VERIFIED_COMMITS_PER_REQUEST,
  type ChangePage,
} from '@/domain/protocol/changeFeed';
import { UNREAD_SCOPE_STATE } from './acceptance';
import type { SyncContext } from './context';
import { Observable } from './observable';
import type { ScopeState } from './ports';
import { recoverFromRestore } from './restoreRecovery';
import { retryResolvedWrites } from './retryPolicy';

/** How often unselected events are refreshed, and how often an unchanged `syncedAt` is written to disk. */
const BACKGROUND_INTERVAL_MS = 60_000;
/** A poll that the network dropped must not delay the next one for long. */
const POLL_TIMEOUT_MS = 3000;
const REPORTED_FAILURE_COUNT = 3;

/** Reads the change feeds into the replica. */
export class Puller {
  /** From 0 to 1 while a feed of several pages is being read, otherwise null. */
  readonly progress = new Observable<number | null>(null);
  /** The API is reachable, but its feed repeatedly fails or cannot be parsed. */
  readonly isFailing = new Observable(false);
  private readonly failureCountsByScope = new Map<string, number>();

  constructor(private readonly context: SyncContext) {}

  async pullChanges(): Promise<void> {
    const { records, connection, storageLock } = this.context;
    if (connection.state.get() === 'offline' && !(await connection.checkHealth())) return;
    const previousPosition = this.getState(COMPANY_SCOPE).position;
    if (!(await this.pullScope(COMPANY_SCOPE))) return;
    // All scopes share one counter, so an event at the company's position has nothing new.
    const { position } = this.getState(COMPANY_SCOPE);
    const { eventIds } = records.getActor();
    await storageLock.runExclusive(() => this.removeEventsExcept(eventIds));

    const outdatedEventIds = eventIds.filter((eventId) => this.getState(eventId).position < position);
    if (records.eventId !== null && outdatedEventIds.includes(records.eventId)) await this.pullScope(records.eventId);
    if (position !== previousPosition) await storageLock.runExclusive(() => retryResolvedWrites(this.context));
    // One page per poll, so downloading other events never delays the selected one.
    const backgroundEventId = outdatedEventIds.find((eventId) => eventId !== records.eventId && this.isDue(eventId));
    if (backgroundEventId) await this.pullPage(backgroundEventId);
  }

  /** Reads the feed of `scope` to its end. Returns false if it was interrupted. */
  async pullScope(scope: string): Promise<boolean> {
    let receivedCount = 0;
    try {
      for (let page = await this.pullPage(scope); page; page = await this.pullPage(scope)) {
        if (page.remainingCount === 0) return true;
        receivedCount += page.changes.length;
        this.progress.set(receivedCount / (receivedCount + page.remainingCount));
      }
      return false;
    } finally {
      this.progress.set(null);
    }
  }

  private getState(scope: string): ScopeState {
    return this.context.confirmed.scopeStates.get()[scope] ?? UNREAD_SCOPE_STATE;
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

  private async listCommitsToVerify(scope: string): Promise<string[]> {
    if (scope !== COMPANY_SCOPE) return [];
    const { acceptedWrites } = this.context;
    // The cursor that covered the verified commits is gone, for example after a sign-out.
    if (this.getState(scope).cursor === null) await acceptedWrites.markAllUnverified();
    return acceptedWrites.listUnverifiedCommitIds(MAX_VERIFIED_COMMITS_PER_REQUEST);
  }

  private trackFailures(scope: string, hasFailed: boolean): void {
    this.failureCountsByScope.set(scope, hasFailed ? (this.failureCountsByScope.get(scope) ?? 0) + 1 : 0);
    this.isFailing.set(Math.max(...this.failureCountsByScope.values()) >= REPORTED_FAILURE_COUNT);
  }

  private async pullPage(scope: string): Promise<ChangePage | undefined> {
    const { connection, acceptedWrites, storageLock } = this.context;
    const commitIds = await storageLock.runExclusive(() => this.listCommitsToVerify(scope));
    const query = { scope, cursor: this.getState(scope).cursor ?? undefined, commits: commitIds.join() || undefined };
    // A download, or a poll that may have failed only for being slow, gets the default timeout.
    const timeoutMs =
      this.getState(scope).isResetting || this.failureCountsByScope.get(scope) ? undefined : POLL_TIMEOUT_MS;
    const result = await connection.request({ method: 'GET', path: '/changes', query, timeoutMs }, changePageSchema);

    this.trackFailures(scope, result.kind === 'failed' && (await connection.checkHealth()));
    if (result.kind === 'refused' && result.refusal.code === 'history_diverged') {
      await storageLock.runExclusive(() => recoverFromRestore(this.context));
    }
    if (result.kind !== 'accepted') return undefined;
    await storageLock.runExclusive(async () => {
      await this.storePage(scope, result.body);
      if (commitIds.length > 0) await acceptedWrites.markVerified(commitIds);
    });
    return result.body;
  }

  private async storePage(
    scope: string,
    { cursor, position, isReset, remainingCount, changes }: ChangePage,
  ): Promise<void> {
    const previous = this.getState(scope);
    if (cursor === previous.cursor && !this.isDue(scope)) return;
    const isResetting = isReset || previous.isResetting;
    const isLastPage = remainingCount === 0;
    await this.context.confirmed.updateScope(scope, {
      markStale: isReset && previous.cursor !== null,
      changes,
      removeStale: isResetting && isLastPage,
      state: {
        cursor,
        position,
        isResetting: isResetting && !isLastPage,
        syncedAt: isLastPage ? this.context.clock.getWallTime() : previous.syncedAt,
      },
    });
  }
}
