import sharp from 'sharp';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { copyTesseractFiles, TESSERACT_DIRECTORY } from '@/scripts/tesseractFiles';
import { layOutLines } from '@/test/fixtures/freshCards';
import { renderCardPicture } from '@/test/support/cardPictures';
import { recognizeImage } from './recognizeImage';
import { repairText } from './repairText';
import { WorkerPool } from './workerPool';

const TEXTS = ['Begoña Muñoz Ortega', 'Directora Comercial', 'Tel. +34 91 555 01 20'];
const pool = new WorkerPool({ langPath: TESSERACT_DIRECTORY });

beforeAll(() => copyTesseractFiles());
afterAll(() => pool.terminateWorkers());

it.each([
  ['tilted', { angle: 20 }],
  ['sideways', { angle: 90 }],
  ['upside down', { angle: 180 }],
  ['light on dark', { paper: '#14283c', ink: '#e8d9a0' }],
])('reads a card that is %s', async (_description, style) => {
  const picture = await renderCardPicture(layOutLines(TEXTS.map((text) => `${text} @32`)), style);
  const { data, info } = await sharp(picture).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  const lines = await recognizeImage(pool, { data, ...info });
  expect(lines.map(({ text }) => text).sort()).toEqual(TEXTS);
});

it('finds no line in a single pixel', async () => {
  expect(await recognizeImage(pool, { data: [0, 0, 0, 255], width: 1, height: 1 })).toEqual([]);
});

it.each([
  ['eva a lund.example', 'eva@lund.example'],
  ['Lund Dental e K.', 'Lund Dental e.K.'],
  ['Lund Dental AS', 'Lund Dental AS'],
  ['eLUNDENT', 'LUNDENT'],
  ['FO(216) 555 01 21', 'F 0(216) 555 01 21'],
])('repairs %s to %s', (text, expected) => {
  expect(repairText(text)).toBe(expected);
});
