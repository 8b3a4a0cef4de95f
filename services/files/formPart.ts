/** Returns the value to append to a `FormData`. React Native takes a URI descriptor and reads the file natively. */
export function createFormPart(uri: string): Promise<Blob> {
  return Promise.resolve({ uri, name: 'file', type: 'application/octet-stream' } as unknown as Blob);
}
