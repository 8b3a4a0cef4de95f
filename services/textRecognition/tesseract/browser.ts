import type { RecognizedLine } from '@/domain/contacts/readCard';
import { recognizeImage } from './recognizeImage';
import { WorkerPool } from './workerPool';

/** scripts/tesseractFiles.ts copies the engine and its language data to this directory. */
const VENDOR_PATH = `${process.env.EXPO_BASE_URL ?? ''}/vendor/tesseract`;

const pool = new WorkerPool({
  workerPath: `${VENDOR_PATH}/worker.min.js`,
  corePath: VENDOR_PATH,
  langPath: VENDOR_PATH,
  workerBlobURL: false,
});

export function startWorkers(): Promise<void> {
  return pool.startCoreWorkers();
}

export async function recognizeUri(imageUri: string): Promise<RecognizedLine[]> {
  const bitmap = await createImageBitmap(await (await fetch(imageUri)).blob());
  const context = new OffscreenCanvas(bitmap.width, bitmap.height).getContext('2d');
  if (!context) throw new Error('Cannot create a 2D canvas context');
  context.drawImage(bitmap, 0, 0);
  return recognizeImage(pool, context.getImageData(0, 0, bitmap.width, bitmap.height));
}
