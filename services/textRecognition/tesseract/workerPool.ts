import { createWorker, OEM, PSM, type Page, type Worker, type WorkerOptions } from 'tesseract.js';
import { CORE_LANGUAGES } from './languages';

export interface LineReading {
  text: string;
  /** From 0 to 100. */
  confidence: number;
}

/** A short first word below this confidence is a logo or an icon. */
const MIN_FIRST_WORD_CONFIDENCE = 50;

/** The Italian data names a word list that it does not contain, which Tesseract would log as an error. */
const INITIAL_CONFIG = 'user_words_suffix';

function toLineReading({ blocks, confidence }: Page): LineReading {
  const words = (blocks ?? [])
    .flatMap((block) => block.paragraphs)
    .flatMap((paragraph) => paragraph.lines)
    .flatMap((line) => line.words);
  const [firstWord, secondWord] = words;
  const isUncertainMark = firstWord && firstWord.text.length <= 2 && firstWord.confidence < MIN_FIRST_WORD_CONFIDENCE;
  // Before a number, a single letter is a label such as F for fax.
  if (isUncertainMark && /^\p{L}{3}/u.test(secondWord?.text ?? '')) words.shift();
  return { text: words.map(({ text }) => text).join(' '), confidence };
}

async function startWorker(language: string, options: Partial<WorkerOptions>): Promise<Worker> {
  const worker = await new Promise<Worker>((resolve, reject) => {
    // When language data fails to load, createWorker calls errorHandler and never settles.
    createWorker(
      language,
      OEM.LSTM_ONLY,
      { ...options, cacheMethod: 'none', errorHandler: reject },
      INITIAL_CONFIG,
    ).then(resolve, reject);
  });
  await worker.setParameters({
    tessedit_pageseg_mode: PSM.SINGLE_LINE,
    user_defined_dpi: '300',
    tessedit_do_invert: '0',
  });
  return worker;
}

/** One worker per language, because a worker with several languages favors the first and drops accents. */
export class WorkerPool {
  private readonly coreWorkers = new Map<string, Promise<Worker>>();

  constructor(private readonly options: Partial<WorkerOptions>) {}

  async startCoreWorkers(): Promise<void> {
    for (const language of CORE_LANGUAGES) await this.getCoreWorker(language);
  }

  async readLines(language: string, imageUris: string[]): Promise<LineReading[]> {
    const isCoreLanguage = CORE_LANGUAGES.includes(language);
    const worker = await (isCoreLanguage ? this.getCoreWorker(language) : startWorker(language, this.options));
    try {
      const results = await Promise.all(imageUris.map((uri) => worker.recognize(uri, {}, { blocks: true })));
      return results.map(({ data }) => toLineReading(data));
    } finally {
      if (!isCoreLanguage) await worker.terminate();
    }
  }

  async terminateWorkers(): Promise<void> {
    await Promise.allSettled([...this.coreWorkers.values()].map(async (worker) => (await worker).terminate()));
    this.coreWorkers.clear();
  }

  private getCoreWorker(language: string): Promise<Worker> {
    const worker = this.coreWorkers.get(language) ?? startWorker(language, this.options);
    this.coreWorkers.set(language, worker);
    // A failed download is tried again with the next card.
    worker.catch(() => this.coreWorkers.delete(language));
    return worker;
  }
}
