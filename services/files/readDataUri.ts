/** For browsers. A phone reads Base64 from its file system. */
export function readDataUri(blob: Blob): Promise<string> {
  return new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.onerror = () => reject(new Error('Cannot read the blob', { cause: reader.error }));
    reader.readAsDataURL(blob);
  });
}
