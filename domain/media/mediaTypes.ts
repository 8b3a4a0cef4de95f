export const BYTES_PER_MEGABYTE = 1024 * 1024;
export const MAX_IMAGE_MEGABYTES = 15;
export const MAX_PDF_MEGABYTES = 200;
export const SIGNATURE_BYTE_COUNT = 12;

const SIGNATURES = {
  'image/jpeg': /^\xFF\xD8\xFF/,
  'image/png': /^\x89PNG\r\n/,
  'image/webp': /^RIFF.{4}WEBP/s,
  'application/pdf': /^%PDF-/,
};

export type MediaType = keyof typeof SIGNATURES;

/** Identifies a supported file by its first bytes. Names and declared types are not trusted. */
export function detectMediaType(bytes: Uint8Array): MediaType | undefined {
  const header = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  return (Object.keys(SIGNATURES) as MediaType[]).find((mediaType) => SIGNATURES[mediaType].test(header));
}

export function getMaxMegabytes(mediaType: MediaType): number {
  return mediaType === 'application/pdf' ? MAX_PDF_MEGABYTES : MAX_IMAGE_MEGABYTES;
}
