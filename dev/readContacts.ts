import { readFile } from 'node:fs/promises';
import { dirname, resolve } from 'node:path';
import { parseArgs } from 'node:util';
import sharp from 'sharp';
import { z } from 'zod';
import { readCard } from '@/domain/contacts/readCard';
import { readCode } from '@/domain/contacts/readCode';
import { copyTesseractFiles, TESSERACT_DIRECTORY } from '@/scripts/tesseractFiles';
import { MAX_PHOTO_EDGE, PHOTO_JPEG_QUALITY } from '@/services/cardPhotos/format';
import type { RgbaImage } from '@/services/textRecognition/tesseract/contrastMap';
import { recognizeImage } from '@/services/textRecognition/tesseract/recognizeImage';
import { WorkerPool } from '@/services/textRecognition/tesseract/workerPool';

const frameSchema = z.object({ left: z.number(), top: z.number(), width: z.number(), height: z.number() });
const inputSchema = z.union([
  z.object({ payload: z.string() }),
  z.object({ lines: z.array(z.object({ text: z.string(), frame: frameSchema })) }),
  z.object({ file: z.string() }),
]);

const pool = new WorkerPool({ langPath: TESSERACT_DIRECTORY });

/** Shrinks, compresses and decodes a picture with the settings that the app applies through a canvas. */
async function loadPhoto(path: string): Promise<RgbaImage> {
  const jpeg = await sharp(path)
    .autoOrient()
    .resize(MAX_PHOTO_EDGE, MAX_PHOTO_EDGE, { fit: 'inside', withoutEnlargement: true })
    .jpeg({ quality: 100 * PHOTO_JPEG_QUALITY })
    .toBuffer();
  const { data, info } = await sharp(jpeg).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { data, width: info.width, height: info.height };
}

async function readInput(input: z.infer<typeof inputSchema>, baseDirectory: string) {
  if ('payload' in input) {
    const content = readCode(input.payload);
    return content.kind === 'contact' ? { kind: content.kind, ...content.contact } : { kind: content.kind };
  }
  const lines =
    'lines' in input ? input.lines : await recognizeImage(pool, await loadPhoto(resolve(baseDirectory, input.file)));
  const { contact } = readCard(lines);
  return { kind: Object.keys(contact).length > 0 ? 'contact' : 'other', ...contact };
}

async function printContacts(): Promise<void> {
  const [inputPath] = parseArgs({ allowPositionals: true }).positionals;
  if (!inputPath) throw new Error('Usage: npm run -s read-contacts -- FILE');
  const inputs = z.array(inputSchema).parse(JSON.parse(await readFile(inputPath, 'utf8')));
  if (inputs.some((input) => 'file' in input)) copyTesseractFiles();
  const results = [];
  try {
    for (const input of inputs) results.push(await readInput(input, dirname(inputPath)));
  } finally {
    await pool.terminateWorkers();
  }
  console.log(JSON.stringify(results, null, 2));
}

printContacts().catch((error: unknown) => {
  console.error(error instanceof z.ZodError ? z.prettifyError(error) : String(error));
  process.exitCode = 1;
});
