/** A4 and its margins, in points. */
export const PAGE_SIZE = { width: 595, height: 842 };
export const PAGE_MARGINS = { top: 42, right: 45, bottom: 48, left: 57 };

export interface PrintedDocument {
  /** A complete document that refers to no other file. */
  html: string;
  /** The file name without its extension. */
  baseName: string;
}
