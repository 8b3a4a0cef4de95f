/** After a reload, the previous page of the same tab can hold the lock for a moment. */
const RELEASE_TIMEOUT_MS = 1000;

/** Resolves to whether the lock was acquired. It is then held until the page unloads or another tab steals it. */
function holdLock(name: string, options: LockOptions): Promise<boolean> {
  return new Promise((resolve) => {
    let isAcquired = false;
    const holdForever = () => {
      isAcquired = true;
      resolve(true);
      return new Promise<never>(() => undefined);
    };
    // Reloading closes the database, which the tab that took over is waiting for.
    navigator.locks.request(name, options, holdForever).catch(() => (isAcquired ? location.reload() : resolve(false)));
  });
}

/** Only one tab at a time can open the database and the queue. */
export async function claimStorage({ takeOver }: { takeOver: boolean }): Promise<boolean> {
  const isOwner = await holdLock(
    'standbook-owner',
    takeOver ? { steal: true } : { signal: AbortSignal.timeout(RELEASE_TIMEOUT_MS) },
  );
  if (!isOwner) return false;
  void navigator.storage.persist();
  return holdLock('standbook-database', {});
}
