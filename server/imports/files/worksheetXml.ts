import { unzipSync, zipSync, type Unzipped } from 'fflate';

/** The parser allocates every cell up to the last filled row and column. This many take about 400 MB. */
const MAX_CELL_COUNT = 50_000_000;
const ALPHABET = 'ABCDEFGHIJKLMNOPQRSTUVWXYZ';
const FILLED_CELL_PATTERN = /<(?:\w+:)?c\s[^<>]*?\br="([A-Z]+)(\d+)"[^<>/]*>(?!<\/)/g;
const ERROR_TYPE_PATTERN = /(<(?:\w+:)?c\s[^<>]*?\bt=)"e"/g;

/** Latin-1 maps each byte to one character, so encoding the result restores the same bytes. */
function decodeBytes(bytes: Uint8Array): string {
  return Buffer.from(bytes.buffer, bytes.byteOffset, bytes.byteLength).toString('latin1');
}

function getColumnNumber(letters: string): number {
  return [...letters].reduce((number, letter) => number * ALPHABET.length + ALPHABET.indexOf(letter) + 1, 0);
}

export function unpackXmlEntries(archive: Uint8Array): Unzipped {
  return unzipSync(archive, { filter: ({ name }) => /\.(xml|rels)$/.test(name) });
}

/** Returns the first used range with more than MAX_CELL_COUNT cells, such as "A1:XFD1048576". */
export function findOversizedRange(entries: Unzipped): string | undefined {
  for (const bytes of Object.values(entries)) {
    let lastColumn = { letters: '', number: 0 };
    let lastRowNumber = 0;
    for (const [, letters = '', digits] of decodeBytes(bytes).matchAll(FILLED_CELL_PATTERN)) {
      const number = getColumnNumber(letters);
      if (number > lastColumn.number) lastColumn = { letters, number };
      lastRowNumber = Math.max(lastRowNumber, Number(digits));
    }
    if (lastColumn.number * lastRowNumber > MAX_CELL_COUNT) return `A1:${lastColumn.letters}${lastRowNumber}`;
  }
  return undefined;
}

/**
 * The parser reads an error cell as empty. Returns an archive in which such a cell holds its code as text, as in a
 * CSV file, or undefined if `entries` has none.
 */
export function convertErrorCellsToText(entries: Unzipped): Uint8Array | undefined {
  const convertedEntries: Unzipped = {};
  for (const [name, bytes] of Object.entries(entries)) {
    const xml = decodeBytes(bytes);
    if (xml.includes('t="e"'))
      convertedEntries[name] = Buffer.from(xml.replace(ERROR_TYPE_PATTERN, '$1"str"'), 'latin1');
  }
  if (Object.keys(convertedEntries).length === 0) return undefined;
  return zipSync({ ...entries, ...convertedEntries }, { level: 0 });
}
