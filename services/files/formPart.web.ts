export async function createFormPart(uri: string): Promise<Blob> {
  return (await fetch(uri)).blob();
}
