import type { TextRecognizer } from './types';

const loadTesseract = () => import('./tesseract/browser');

export const textRecognizer: TextRecognizer = {
  isAvailable: () => typeof OffscreenCanvas === 'function',
  prepare: async () => (await loadTesseract()).startWorkers(),
  recognizeLines: async (imageUri) => (await loadTesseract()).recognizeUri(imageUri),
};
