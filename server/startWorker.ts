import { extname } from 'node:path';
import { Worker, type WorkerOptions } from 'node:worker_threads';

/** ".js" in the built server, and ".ts" when it runs from source. */
const MODULE_EXTENSION = extname(__filename);
/** A worker thread does not inherit the TypeScript loader of its parent. */
const LOADER_ARGUMENTS = MODULE_EXTENSION === '.ts' ? ['--require', 'tsx/cjs'] : [];

/** `modulePath` has no extension. The module must be an entry point in scripts/build.ts. */
export function startWorker(modulePath: string, options: WorkerOptions): Worker {
  return new Worker(modulePath + MODULE_EXTENSION, { ...options, execArgv: LOADER_ARGUMENTS });
}
