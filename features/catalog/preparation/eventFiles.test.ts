import { expect, it } from 'vitest';
import { computeTotals } from './eventFiles';

const CATALOG_FILE = { fileUrl: '/media/catalog', sizeBytes: 1000 };
const EMPTY_MAP = new Map();

it('counts the received part of a running download', () => {
  const receivedBytes = new Map([[CATALOG_FILE.fileUrl, 400]]);
  expect(computeTotals({ catalogFiles: [CATALOG_FILE] }, EMPTY_MAP, receivedBytes)).toEqual({
    fileCount: 1,
    storedCount: 0,
    storedBytes: 400,
    missingBytes: 600,
  });
});

it('counts a URL once when two records refer to it', () => {
  expect(computeTotals({ catalogFiles: [CATALOG_FILE, CATALOG_FILE] }, EMPTY_MAP, EMPTY_MAP).fileCount).toBe(1);
});

it('replaces the estimated size of an image with its stored size', () => {
  const storedBytes = new Map([['/media/card', 50]]);
  expect(computeTotals({ cardImageUrls: ['/media/card'] }, storedBytes, EMPTY_MAP)).toMatchObject({
    storedBytes: 50,
    missingBytes: 0,
  });
});

it('ignores the stored files of other events', () => {
  const storedBytes = new Map([['/media/other', 50]]);
  expect(computeTotals({ catalogFiles: [CATALOG_FILE] }, storedBytes, EMPTY_MAP).storedCount).toBe(0);
});
