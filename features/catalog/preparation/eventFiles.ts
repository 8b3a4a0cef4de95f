import type { CatalogFile } from '@/domain/catalogFiles/schema';
import { getCompany } from '@/domain/company/companyRecord';
import { runReading } from '@/domain/records/reading';
import type { ByteCountsByUrl } from '@/services/files/mediaIndex';
import type { LocalReader } from '@/sync/localRecords';
import { selectCatalogFiles } from '../files/catalogFiles';

/** Records do not carry the size of an image, so a missing one counts as a typical card photo. */
const ESTIMATED_IMAGE_BYTES = 200 * 1024;

/** The media files that work at one event needs. */
interface EventFiles {
  catalogFiles: CatalogFile[];
  logoUrls: string[];
  cardImageUrls: string[];
}

export interface FileTotals {
  fileCount: number;
  storedCount: number;
  /** Includes the received part of running downloads. */
  storedBytes: number;
  missingBytes: number;
}

/** `eventId` must be the selected event, because only its people are in `records`. */
export function selectEventFiles(records: LocalReader, eventId: string): EventFiles {
  return {
    catalogFiles: selectCatalogFiles(records, eventId),
    // A saved quotation prints the logo that it was saved with.
    logoUrls: runReading(records, getCompany()).logoHistory,
    cardImageUrls: records.find('people').flatMap((person) => person.cardImageUrl || []),
  };
}

export function computeTotals(
  { catalogFiles = [], logoUrls = [], cardImageUrls = [] }: Partial<EventFiles>,
  storedBytes: ByteCountsByUrl,
  receivedBytes: ByteCountsByUrl,
): FileTotals {
  const expectedBytesByUrl = new Map([...logoUrls, ...cardImageUrls].map((url) => [url, ESTIMATED_IMAGE_BYTES]));
  for (const { fileUrl, sizeBytes } of catalogFiles) expectedBytesByUrl.set(fileUrl, sizeBytes);

  const totals = { fileCount: expectedBytesByUrl.size, storedCount: 0, storedBytes: 0, missingBytes: 0 };
  for (const [url, expectedBytes] of expectedBytesByUrl) {
    const byteCount = storedBytes.get(url) ?? receivedBytes.get(url) ?? 0;
    totals.storedBytes += byteCount;
    if (storedBytes.has(url)) totals.storedCount++;
    else totals.missingBytes += Math.max(0, expectedBytes - byteCount);
  }
  return totals;
}
