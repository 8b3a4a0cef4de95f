export function removeTemporaryFile(uri: string): void {
  URL.revokeObjectURL(uri);
}
