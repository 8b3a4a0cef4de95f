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
import { recoverFromRestore, retryRecoveringWrites } from './restoreRecovery';

/** How often unselected events are refreshed, and how often an unchanged `syncedAt` is written to disk. */
const BACKGROUND_INTERVAL_MS = 60_000;

/** Reads the change feeds into the replica. */
export class Puller {
  /** From 0 to 1 while a feed of several pages is being read, otherwise null. */
  readonly progress = new Observable<number | null>(null);

  constructor(private readonly context: SyncContext) {}

  async pullChanges(): Promise<void> {
    const { records, storageLock } = this.context;
    const previousPosition = this.getState(COMPANY_SCOPE).position;
    if (!(await this.pullScope(COMPANY_SCOPE))) return;
    // All scopes share one counter, so an event at the company's position has nothing new.
    const { position } = this.getState(COMPANY_SCOPE);
    const { eventIds } = records.getActor();
    await storageLock.runExclusive(async () => {
      await this.removeEventsExcept(eventIds);
      if (position !== previousPosition) await retryRecoveringWrites(this.context);
    });

    const outdatedEventIds = eventIds.filter((eventId) => this.getState(eventId).position < position);
    if (records.eventId !== null && outdatedEventIds.includes(records.eventId)) await this.pullScope(records.eventId);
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

  private async pullPage(scope: string): Promise<ChangePage | undefined> {
    const { connection, acceptedWrites, storageLock } = this.context;
    const commitIds = await storageLock.runExclusive(() => this.listCommitsToVerify(scope));
    const query = { scope, cursor: this.getState(scope).cursor ?? undefined, commits: commitIds.join() || undefined };
    const result = await connection.request({ method: 'GET', path: '/changes', query }, changePageSchema);

    if (result.kind === 'failed') await connection.checkHealth();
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
