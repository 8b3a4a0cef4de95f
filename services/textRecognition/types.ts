import type { RecognizedLine } from '@/domain/contacts/readCard';

/** On-device text recognition: ML Kit on phones, Tesseract in a browser. */
export interface TextRecognizer {
  isAvailable(): boolean;
  /** Loads the engine ahead of the first picture. Optional. */
  prepare(): Promise<void>;
  recognizeLines(imageUri: string): Promise<RecognizedLine[]>;
}
