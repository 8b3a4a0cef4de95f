const MAX_BASE_NAME_LENGTH = 80;

/** The content is a local file or text. */
export type SharedFile = { baseName: string; extension: string; mediaType: string } & (
  { uri: string } | { text: string }
);

/** Replaces everything in the user's text that a file system or a URI could interpret. */
export function getFileName({ baseName, extension }: Pick<SharedFile, 'baseName' | 'extension'>): string {
  const safeName = baseName.replace(/[^\p{L}\p{N}_-]+/gu, ' ');
  return `${[...safeName].slice(0, MAX_BASE_NAME_LENGTH).join('').trim() || 'Standbook'}.${extension}`;
}
