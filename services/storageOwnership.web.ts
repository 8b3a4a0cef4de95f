/** After a reload, the previous page of the same tab can hold the lock for a moment. */
const RELEASE_TIMEOUT_MS = 1000;
const FILE_POLL_INTERVAL_MS = 100;
const MAX_FILE_POLL_COUNT = 100;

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

/** Opening a writable stream fails while a worker has the file open. Aborting the stream leaves the file unchanged. */
async function isInUse(handle: FileSystemHandle): Promise<boolean> {
  if (handle instanceof FileSystemDirectoryHandle) {
    for await (const child of handle.values()) if (await isInUse(child)) return true;
    return false;
  }
  try {
    await (await (handle as FileSystemFileHandle).createWritable()).abort();
    return false;
  } catch (error) {
    return error instanceof DOMException && error.name === 'NoModificationAllowedError';
  }
}

/** A busy database worker outlives its page, and expo-sqlite cannot recover from opening the files too early. */
async function waitForDatabaseFiles(): Promise<void> {
  const rootDirectory = await navigator.storage.getDirectory();
  for (let pollCount = 0; pollCount < MAX_FILE_POLL_COUNT && (await isInUse(rootDirectory)); pollCount++) {
    await new Promise((resolve) => setTimeout(resolve, FILE_POLL_INTERVAL_MS));
  }
}

/** Only one tab at a time can open the database and the queue. */
export async function claimStorage({ takeOver }: { takeOver: boolean }): Promise<boolean> {
  const isOwner = await holdLock(
    'standbook-owner',
    takeOver ? { steal: true } : { signal: AbortSignal.timeout(RELEASE_TIMEOUT_MS) },
  );
  if (!isOwner) return false;
  void navigator.storage.persist();
  await holdLock('standbook-database', {});
  await waitForDatabaseFiles();
  return true;
}
