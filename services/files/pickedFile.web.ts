import type { PickedFile } from './pickFile';

export async function createPickedFilePart({ uri }: PickedFile): Promise<Blob> {
  return (await fetch(uri)).blob();
}

export function releasePickedFile({ uri }: PickedFile): void {
  URL.revokeObjectURL(uri);
}
