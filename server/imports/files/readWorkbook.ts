import { once } from 'node:events';
import { join } from 'node:path';
import { setImmediate } from 'node:timers/promises';
import { unzipSync } from 'fflate';
import { Refusal } from '@/domain/commands/refusal';
import { MAX_IMPORT_COLUMNS, MAX_UNPACKED_MEGABYTES } from '@/domain/imports/schema';
import { BYTES_PER_MEGABYTE } from '@/domain/media/mediaTypes';
import { startWorker } from '../../startWorker';
import { MAX_READ_ROW_COUNT, type Sheet, type SheetRow } from './sheet';
import type { ParseRequest, ParseResult } from './workbookWorker';

const ZIP_SIGNATURE = Buffer.from('PK\x03\x04');
const WORKER_HEAP_MEGABYTES = 1024;
const WORKER_TIMEOUT_MS = 60_000;
const RESOURCE_ERROR_CODES = ['ERR_WORKER_OUT_OF_MEMORY', 'ABORT_ERR'];

export function isZipArchive(bytes: Buffer): boolean {
  return bytes.subarray(0, ZIP_SIGNATURE.length).equals(ZIP_SIGNATURE);
}

function createSizeRefusal(): Refusal {
  return new Refusal(413, 'import_workbook_too_large', { values: { megabytes: MAX_UNPACKED_MEGABYTES } });
}

/** Reads only the archive's directory. The worker unpacks no entry beyond the size that is declared there. */
function assertUnpackedSize(bytes: Buffer): void {
  let sizeBytes = 0;
  unzipSync(bytes, {
    filter({ size, originalSize }) {
      sizeBytes += Math.max(size, originalSize);
      return false;
    },
  });
  if (sizeBytes > MAX_UNPACKED_MEGABYTES * BYTES_PER_MEGABYTE) throw createSizeRefusal();
}

/** The parser is synchronous and takes seconds on a large workbook, so it runs in a worker thread. */
async function parseInWorker(bytes: Buffer): Promise<ParseResult> {
  assertUnpackedSize(bytes);
  const worker = startWorker(join(__dirname, 'workbookWorker'), {
    workerData: { bytes, maxRowCount: MAX_READ_ROW_COUNT, maxColumnCount: MAX_IMPORT_COLUMNS } satisfies ParseRequest,
    resourceLimits: { maxOldGenerationSizeMb: WORKER_HEAP_MEGABYTES },
  });
  try {
    const signal = AbortSignal.timeout(WORKER_TIMEOUT_MS);
    const [result] = (await once(worker, 'message', { signal })) as [ParseResult];
    return result;
  } finally {
    await worker.terminate();
  }
}

function rethrowAsRefusal(error: NodeJS.ErrnoException): never {
  // A missing module is a fault of the deployment, not of the file.
  if (error instanceof Refusal || error.code === 'MODULE_NOT_FOUND') throw error;
  throw RESOURCE_ERROR_CODES.includes(error.code ?? '') ? createSizeRefusal() : new Refusal(415, 'import_unreadable');
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  const result = await parseInWorker(bytes).catch(rethrowAsRefusal);
  if ('oversizedRange' in result) {
    throw new Refusal(413, 'import_range_too_large', { values: { range: result.oversizedRange } });
  }
  const sheets: Sheet[] = [];
  for (const { name, rowChunks } of result.sheets) {
    const rows: SheetRow[] = [];
    for (const chunk of rowChunks) {
      rows.push(...(JSON.parse(chunk) as SheetRow[]));
      await setImmediate();
    }
    sheets.push({ name, rows });
  }
  return sheets;
}
