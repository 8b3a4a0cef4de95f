export function removeTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
}

/** The browser releases the blobs of a page when it closes. */
export function clearTemporaryFiles(): void {}
