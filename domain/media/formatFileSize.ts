import { formatNumber } from '../numbers/formatNumber';
import { BYTES_PER_MEGABYTE } from './mediaTypes';

const BYTES_PER_KILOBYTE = 1024;

export function formatFileSize(sizeBytes: number, language: string): string {
  if (sizeBytes < BYTES_PER_MEGABYTE) return `${formatNumber(Math.ceil(sizeBytes / BYTES_PER_KILOBYTE), language)} KB`;
  return `${formatNumber(sizeBytes / BYTES_PER_MEGABYTE, language, { maximumFractionDigits: 1 })} MB`;
}
