import { once } from 'node:events';
import { join } from 'node:path';
import type { EventClock } from '@/domain/overview/eventClock';
import { startWorker } from '../startWorker';
import type { WorkbookLayout, WorkbookMessage } from './exportWorker';
import type { Table } from './table';

/** The library is synchronous and takes seconds on a large event, so it runs in a worker thread. */
export async function writeWorkbook(tables: Table[], clock: EventClock, dateFormat: string): Promise<Buffer> {
  const workerData: WorkbookLayout = { tables: tables.map(({ name, columns }) => ({ name, columns })), dateFormat };
  const worker = startWorker(join(__dirname, 'exportWorker'), { workerData });
  const sendMessage = (message: WorkbookMessage) => worker.postMessage(message);

  async function sendRows(): Promise<void> {
    for (const [tableIndex, table] of tables.entries()) {
      // A date cell has no time zone, so it holds the event's local time.
      for await (const rows of table.iterateRowChunks(clock.getWallTime))
        sendMessage({ kind: 'rows', tableIndex, rows });
    }
    sendMessage({ kind: 'end' });
  }

  try {
    const [[bytes]] = await Promise.all([once(worker, 'message') as Promise<[Uint8Array]>, sendRows()]);
    return Buffer.from(bytes);
  } finally {
    await worker.terminate();
  }
}
