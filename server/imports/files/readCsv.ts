import { isAscii } from 'node:buffer';
import { Readable } from 'node:stream';
import { setImmediate } from 'node:timers/promises';
import { decode } from 'iconv-lite';
import { detect } from 'jschardet';
import { parse } from 'papaparse';
import { Refusal } from '@/domain/commands/refusal';
import { MAX_IMPORT_COLUMNS, type ImportKind } from '@/domain/imports/schema';
import { findMaximum } from '../findMaximum';
import { countMatchedFields } from '../headings';
import { HEADER_SEARCH_ROW_COUNT, MAX_READ_ROW_COUNT, type Sheet, type SheetRow } from './sheet';

const SLICE_LENGTH = 64 * 1024;
/** Even, so that skipping a block keeps UTF-16 code units aligned. */
const ASCII_BLOCK_LENGTH = 1024;
/** The empty string lets Papa Parse guess. */
const DELIMITERS = ['', ';', ',', '\t', '|'];

/** The detector reads only the start of its input, and leading ASCII fits every candidate encoding. */
function skipAsciiBlocks(bytes: Buffer): Buffer {
  for (let start = 0; start < bytes.length; start += ASCII_BLOCK_LENGTH) {
    // The preceding block stays, because a short remainder is too little for the detector.
    const sampleStart = Math.max(0, start - ASCII_BLOCK_LENGTH);
    if (!isAscii(bytes.subarray(start, start + ASCII_BLOCK_LENGTH))) return bytes.subarray(sampleStart);
  }
  return bytes;
}

function decodeText(bytes: Buffer): string {
  const { encoding } = detect(skipAsciiBlocks(bytes), {
    detectEncodings: ['utf-8', 'utf-16', 'utf-16-le', 'windows-1254'],
  });
  if (!encoding) throw new Refusal(415, 'import_unreadable');
  return decode(bytes, encoding);
}

/** Title rows and decimal commas mislead a guess from field counts, so the recognized headings decide. */
function chooseDelimiter(text: string, kind: ImportKind): string | undefined {
  const sample = text.slice(0, SLICE_LENGTH);
  const results = DELIMITERS.map((delimiter) => parse<string[]>(sample, { delimiter, skipEmptyLines: 'greedy' }));
  const bestResult = findMaximum(results, ({ data }) =>
    Math.max(0, ...data.slice(0, HEADER_SEARCH_ROW_COUNT).map((cells) => countMatchedFields(cells, kind))),
  );
  return bestResult?.meta.delimiter;
}

async function* iterateSlices(text: string): AsyncGenerator<string> {
  for (let start = 0; start < text.length; start += SLICE_LENGTH) {
    yield text.slice(start, start + SLICE_LENGTH);
    await setImmediate();
  }
}

export function readCsv(bytes: Buffer, kind: ImportKind): Promise<Sheet> {
  // Papa Parse expects one kind of line ending, but a file that was appended to has several.
  const text = decodeText(bytes).replace(/\r\n?/g, '\n');
  const source = Readable.from(iterateSlices(text));
  const rows: SheetRow[] = [];
  let rowNumber = 0;

  return new Promise((resolve, reject) => {
    parse<string[]>(source, {
      delimiter: chooseDelimiter(text, kind),
      chunk({ data, errors }, parser) {
        // An error beyond `data` belongs to an incomplete row, which is parsed again with the next slice.
        const quoteError = errors.find(({ type, row = 0 }) => type === 'Quotes' && row < data.length);
        if (quoteError) {
          const values = { rowNumber: rowNumber + (quoteError.row ?? 0) + 1 };
          reject(new Refusal(422, 'import_unbalanced_quote', { values }));
        }
        for (const cells of data) {
          rowNumber++;
          if (cells.some((cell) => cell.trim())) rows.push({ rowNumber, cells: cells.slice(0, MAX_IMPORT_COLUMNS) });
        }
        if (quoteError || rows.length >= MAX_READ_ROW_COUNT) {
          source.destroy();
          parser.abort();
        }
      },
      complete: () => resolve({ name: '', rows }),
      error: reject,
    });
  });
}
