import { openSnapshotClient } from './snapshots';
import { startTestServer } from './testServer';

/** Starts a test server that also has `takeSnapshot` and `restoreSnapshot`. */
export async function startRestorableServer(options) {
  const server = await startTestServer(options);
  const { close: closeSnapshotClient, ...snapshotMethods } = await openSnapshotClient(server.databaseUrl);
  return {
    ...server,
    ...snapshotMethods,
    async stop() {
      await closeSnapshotClient();
      await server.stop();
    },
  };
}
